export * from "./metrics";
export * from "./tokens";
export * from "./use-theme";
