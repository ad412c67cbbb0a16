import { useEffect, useMemo, type ReactElement } from "react";

import type { Adapters } from "./adapters/types";
import { ServicesProvider } from "./components/services-provider";
import { AppShell } from "./navigation/app-shell";
import { createServices } from "./services/create-services";

/** The whole app. An entry point hands it the platform's adapters. */
export function App({ adapters }: { adapters: Adapters }): ReactElement {
  const services = useMemo(() => createServices(adapters), [adapters]);

  useEffect(() => {
    void services.startAll();
    return () => services.stopAll();
  }, [services]);

  return (
    <ServicesProvider services={services}>
      <AppShell />
    </ServicesProvider>
  );
}
