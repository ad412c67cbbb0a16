import { QueryClient } from "@tanstack/react-query";

import type { Adapters, Unsubscribe } from "../adapters/types";
import { Api } from "../api/endpoints";
import { HttpClient } from "../api/http-client";
import { ignoreFailure } from "../utils/ignore-failure";
import { ConfigService } from "./config-service";
import { Connectivity } from "./connectivity";
import { Drafts } from "./drafts";
import { Outbox } from "./outbox/outbox";
import { ServerClock } from "./server-clock";
import { Session } from "./session";
import { SubmissionStorage } from "./submission-storage";
import { SyncService } from "./sync/sync-service";

export interface Services {
  adapters: Adapters;
  api: Api;
  config: ConfigService;
  connectivity: Connectivity;
  drafts: Drafts;
  outbox: Outbox;
  queryClient: QueryClient;
  serverClock: ServerClock;
  session: Session;
  sync: SyncService;
  /** Restores what is stored on the device, then connects. Resolves without waiting for a sync. */
  startAll(): Promise<void>;
  /** Ends every timer and subscription, and leaves storage as it is. */
  stopAll(): void;
}

/** Builds everything that the app shares. Nothing runs until `startAll` is called. */
export function createServices(adapters: Adapters): Services {
  const queryClient = createQueryClient();
  const serverClock = new ServerClock(adapters.storage);
  const connectivity = new Connectivity(adapters.network);
  const http = new HttpClient(adapters, {
    onApiResponse: (dateHeader, sentAtMs) => {
      serverClock.updateOffset(dateHeader, sentAtMs);
      connectivity.setServerReachable(true);
    },
    onUnreachable: () => connectivity.setServerReachable(false),
  });
  const config = new ConfigService(http, adapters.storage, queryClient);
  const session = new Session(adapters, http, config);
  const api = new Api(session);
  const core = { adapters, api, config, connectivity, queryClient, serverClock, session };
  const sync = new SyncService(core);
  const submissionStorage = new SubmissionStorage(adapters);
  const drafts = new Drafts(submissionStorage, adapters.mediaPicker);
  const outbox = new Outbox(submissionStorage, { ...core, sync, files: adapters.files });

  let unsubscribeFromResume: Unsubscribe | null = null;

  function reloadConfig(): void {
    void ignoreFailure(config.reloadConfig());
  }

  async function startAll(): Promise<void> {
    connectivity.startMonitoring();
    unsubscribeFromResume = connectivity.subscribeToResume(reloadConfig);
    sync.startSync();
    await Promise.all([
      serverClock.restoreOffset(),
      config.restoreConfig(),
      ignoreFailure(submissionStorage.removeLeftovers()),
      outbox.startSending(),
    ]);
    reloadConfig();
    await session.restoreSession();
  }

  function stopAll(): void {
    unsubscribeFromResume?.();
    outbox.stopSending();
    sync.stopSync();
    session.closeAuthSession();
    connectivity.stopMonitoring();
    queryClient.clear();
  }

  return { ...core, drafts, outbox, sync, startAll, stopAll };
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The sync service decides when to fetch again, and a paused call would hang its screen.
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: Infinity,
        // It compares arrays by index, so one inserted row would copy every row after it.
        structuralSharing: false,
      },
      mutations: { networkMode: "always" },
    },
  });
}
