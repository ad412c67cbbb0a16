import { useMemo } from "react";
import { useStore } from "zustand";

import { buildAuthorizationHeader } from "../api/auth-session";
import { buildPath } from "../api/endpoints";
import { useServices } from "./use-services";

export type MediaVariant = "thumbnail" | "original";

interface AuthorizedSource {
  uri: string;
  headers: Record<string, string>;
  cacheKey: string;
}

/** A source for expo-image or the video player. It changes when the access token is refreshed. */
export function useMediaSource(mediaId: string, variant: MediaVariant): AuthorizedSource {
  const { adapters, session } = useServices();
  const accessToken = useStore(session.store, (state) => state.accessToken);
  return useMemo(() => {
    const query = variant === "thumbnail" ? "?variant=thumbnail" : "";
    return {
      uri: `${adapters.serverUrl}${buildPath("media", mediaId)}${query}`,
      headers: accessToken ? buildAuthorizationHeader(accessToken) : {},
      cacheKey: `${mediaId}.${variant}`,
    };
  }, [accessToken, adapters.serverUrl, mediaId, variant]);
}
