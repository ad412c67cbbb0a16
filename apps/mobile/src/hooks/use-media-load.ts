import { skipToken, useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import type { MediaItem } from "../types/media-item";
import { useConnectionStatus } from "./use-connection";
import { useMediaSource, type MediaVariant } from "./use-media-source";
import { useAdapters } from "./use-services";

interface LoadableSource {
  uri: string;
  headers?: Record<string, string>;
  cacheKey?: string;
}

interface LoadOutcome {
  status: "ready" | "failed";
  source: LoadableSource | null;
  wasOffline: boolean;
}

export interface MediaLoad {
  /** Null while there is nothing to load, and after a failure, so that a retry remounts the view. */
  source: LoadableSource | null;
  status: "loading" | "ready" | "failed" | "offline";
  onLoad: () => void;
  onError: () => void;
  retry: () => void;
}

/** Prefers the local file, which the outbox removes once the server has the item. */
function useMediaItemSource(item: MediaItem, variant: MediaVariant): LoadableSource | null {
  const { files } = useAdapters();
  const serverSource = useMediaSource(item.id, variant);
  const isPoster = item.kind === "video" && variant === "thumbnail";
  const fileName = isPoster ? item.localPosterName : item.localFileName;

  const { data: localUri, isLoading } = useQuery({
    queryKey: ["localMediaUri", fileName],
    queryFn: fileName
      ? async () => ((await files.getSizeBytes(fileName)) === null ? null : files.getUri(fileName))
      : skipToken,
    gcTime: 0,
  });
  const localSource = useMemo(() => (localUri ? { uri: localUri } : null), [localUri]);

  const hasNoPoster = item.localFileName !== undefined && fileName === undefined;
  return isLoading || hasNoPoster ? null : (localSource ?? serverSource);
}

/**
 * Tracks the loading of one item; key the calling component by `item.id`. A failed load is repeated
 * when the access token changes or the connection returns.
 */
export function useMediaLoad(item: MediaItem, variant: MediaVariant): MediaLoad {
  const latestSource = useMediaItemSource(item, variant);
  const isOffline = useConnectionStatus() === "offline";
  const [outcome, setOutcome] = useState<LoadOutcome | null>(null);

  // A loaded source is kept, because a new authorization header would restart a playing video.
  const isReady = outcome?.status === "ready";
  const source = isReady ? outcome.source : latestSource;
  const hasReconnected = outcome?.wasOffline === true && !isOffline;
  const hasFailed = outcome?.status === "failed" && outcome.source === source && !hasReconnected;

  const handlers = {
    onLoad: () => setOutcome({ status: "ready", source, wasOffline: isOffline }),
    onError: () => setOutcome({ status: "failed", source, wasOffline: isOffline }),
    retry: () => setOutcome(null),
  };

  if (hasFailed) {
    return { source: null, status: isOffline ? "offline" : "failed", ...handlers };
  }
  return { source, status: isReady ? "ready" : "loading", ...handlers };
}
