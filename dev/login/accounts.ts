import type { Schemas } from "../api/schemas";

export interface Account {
  name: string;
  role: string;
  profile: Schemas["Profile"] | null;
}

export const ACCOUNTS = {
  supervisor: { name: "Sofia Marquez", role: "Control-room supervisor", profile: "supervisor" },
  "traffic-manager": {
    name: "Tom Okafor",
    role: "Traffic manager",
    profile: "trafficManager",
  },
  "field-agent": { name: "Dana Kowalski", role: "Field agent", profile: "fieldAgent" },
  "field-agent-2": { name: "Luis Herrera", role: "Field agent", profile: "fieldAgent" },
  "on-call": { name: "Priya Nair", role: "On-call manager", profile: "onCall" },
  maintainer: { name: "Marcus Bell", role: "Equipment maintainer", profile: "maintainer" },
  external: { name: "Erin Walsh", role: "Fire service liaison, external", profile: "external" },
  "no-profile": { name: "Noah Fischer", role: "Accountant, no Gantry profile", profile: null },
} satisfies Record<string, Account>;

export type AccountId = keyof typeof ACCOUNTS;

export function isAccountId(value: string): value is AccountId {
  return Object.hasOwn(ACCOUNTS, value);
}

export function getEmailAddress(accountId: AccountId): string {
  return `${accountId}@lakeshore.example`;
}
