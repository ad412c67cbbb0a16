import type { components } from "../../apps/mobile/src/api/generated/schema";

export type Schemas = components["schemas"];
