import type { ReactNode } from "react";

import type { Permission } from "../../api/types";
import { usePermission } from "../../hooks/use-session";

interface PermissionGateProps {
  permission: Permission;
  children: ReactNode;
}

/** Hides what the user cannot do. The server is what enforces the permission. */
export function PermissionGate({ permission, children }: PermissionGateProps) {
  return usePermission(permission) ? children : null;
}
