import type { PermissionResponse } from "expo";

import type { PermissionState } from "../types";

/** Android reports a first refusal as denied but still shows its prompt again. */
export function toPermissionState(response: PermissionResponse): PermissionState {
  if (response.granted) {
    return "granted";
  }
  return response.canAskAgain ? "undetermined" : "denied";
}
