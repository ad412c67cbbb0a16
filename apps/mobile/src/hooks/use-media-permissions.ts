import { useEffect, useState } from "react";

import type { MediaSource, PermissionState } from "../adapters/types";
import { useForegroundCount } from "./use-foreground-count";
import { useAdapters } from "./use-services";

const SOURCES: MediaSource[] = ["camera", "library"];

interface MediaPermissions {
  permissions: Record<MediaSource, PermissionState>;
  /** Prompts if necessary, and resolves to whether `source` may be opened. */
  requestAccess: (source: MediaSource) => Promise<boolean>;
}

export function useMediaPermissions(): MediaPermissions {
  const { mediaPicker } = useAdapters();
  const foregroundCount = useForegroundCount();
  const [permissions, setPermissions] = useState<MediaPermissions["permissions"]>({
    camera: "undetermined",
    library: "undetermined",
  });

  useEffect(() => {
    for (const source of SOURCES) {
      mediaPicker.getPermission(source).then(
        (state) => setPermissions((current) => ({ ...current, [source]: state })),
        () => undefined,
      );
    }
  }, [mediaPicker, foregroundCount]);

  async function requestAccess(source: MediaSource): Promise<boolean> {
    if (permissions[source] === "granted") return true;
    const state = await mediaPicker.requestPermission(source);
    setPermissions((current) => ({ ...current, [source]: state }));
    return state === "granted";
  }

  return { permissions, requestAccess };
}
