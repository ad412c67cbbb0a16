import type { QueryClient } from "@tanstack/react-query";
import { z } from "zod";

import type { KeyValueStorage } from "../adapters/types";
import type { HttpClient } from "../api/http-client";
import type { Config } from "../api/types";
import { ignoreFailure } from "../utils/ignore-failure";
import { readStoredValue } from "./stored-value";

export const CONFIG_QUERY_KEY = ["config"];
export const CONFIG_STORAGE_KEY = "config";

const configShape = z.object({
  authority: z.object({ name: z.string() }),
  login: z.object({ authorizationEndpoint: z.string() }),
  eventCategories: z.array(z.unknown()),
});

/** The authority's public settings. They belong to no user, so they outlive a sign-out. */
export class ConfigService {
  private isCurrent = false;

  constructor(
    private readonly http: HttpClient,
    private readonly storage: KeyValueStorage,
    private readonly queryClient: QueryClient,
  ) {
    queryClient.setQueryDefaults(CONFIG_QUERY_KEY, { gcTime: Infinity, structuralSharing: true });
  }

  getConfig(): Config | undefined {
    return this.queryClient.getQueryData(CONFIG_QUERY_KEY);
  }

  async restoreConfig(): Promise<void> {
    const config = await readStoredValue<Config>(
      this.storage.getItem(CONFIG_STORAGE_KEY),
      configShape,
    );
    if (config) this.queryClient.setQueryData(CONFIG_QUERY_KEY, config);
  }

  async reloadConfig(): Promise<Config> {
    const config = await this.http.sendRequest<Config>({
      url: "/config",
      isExpectedBody: (body) => configShape.safeParse(body).success,
    });
    this.isCurrent = true;
    this.queryClient.setQueryData(CONFIG_QUERY_KEY, config);
    await ignoreFailure(this.storage.setItem(CONFIG_STORAGE_KEY, JSON.stringify(config)));
    return config;
  }

  /** Returns the config only once the server has confirmed it since the app started. */
  async getCurrentConfig(): Promise<Config> {
    const config = this.getConfig();
    return config && this.isCurrent ? config : this.reloadConfig();
  }
}
