import { createContext, useContext } from "react";

import type { Adapters } from "../adapters/types";
import type { Services } from "../services/create-services";

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices was called outside a ServicesProvider");
  return services;
}

export function useAdapters(): Adapters {
  return useServices().adapters;
}
