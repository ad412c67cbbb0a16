import { useCallback } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Permission } from "../api/types";
import { hasPermission, type SessionState } from "../services/session";
import { useServices } from "./use-services";

interface SessionResult extends Omit<SessionState, "accessToken"> {
  signIn: () => Promise<void>;
  signOut: () => Promise<void>;
}

export function useSession(): SessionResult {
  const { session } = useServices();
  const state = useStore(
    session.store,
    useShallow(({ status, user, signInIssue, expiredUserId }) => ({
      status,
      user,
      signInIssue,
      expiredUserId,
    })),
  );
  const signIn = useCallback(() => session.signIn(), [session]);
  const signOut = useCallback(() => session.signOut(), [session]);
  return { ...state, signIn, signOut };
}

export function usePermission(permission: Permission): boolean {
  return useStore(useServices().session.store, ({ user }) => hasPermission(user, permission));
}
