import { skipToken, useQuery } from "@tanstack/react-query";

import type { Config } from "../api/types";
import { CONFIG_QUERY_KEY } from "../services/config-service";
import { useAdapters } from "./use-services";

/** Undefined until the server has been reached once. */
export function useOptionalConfig(): Config | undefined {
  return useQuery<Config>({ queryKey: CONFIG_QUERY_KEY, queryFn: skipToken }).data;
}

/** For signed-in screens: a session does not start without the config. */
export function useConfig(): Config {
  const config = useOptionalConfig();
  if (!config) throw new Error("useConfig was called before the config was loaded");
  return config;
}

export function useAuthorityLogoUri(): string | null {
  const { serverUrl } = useAdapters();
  const logoPath = useOptionalConfig()?.authority.logoUrl;
  return logoPath ? `${serverUrl}${logoPath}` : null;
}
