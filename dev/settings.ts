import path from "node:path";

import { CACHE_DIRECTORY } from "./paths";
import { StartupError } from "./startup-error";

export const LOOPBACK_HOST = "127.0.0.1";
export const AUTHORITY_NAME = "Lakeshore Mobility Authority";
export const LOGIN_CLIENT_ID = "gantry";
export const PHONE_REDIRECT_URI = "org.gantry.app:/sign-in";
export const PROFILE_CLAIM = "gantry_profile";
export const LOGO_PATH = path.join(CACHE_DIRECTORY, "authority-logo.png");

const BASE_PORTS = {
  server: 8000,
  login: 9000,
  smtp: 1025,
  inbox: 1080,
  metro: 8081,
  preview: 8082,
};

export type PortName = keyof typeof BASE_PORTS;

export interface DevSettings {
  host: string;
  ports: Record<PortName, number>;
  serverUrl: string;
  loginUrl: string;
  inboxUrl: string;
  previewUrl: string;
  databaseUrl: string;
  mediaDirectory: string;
  centreApiKey: string;
  isSimulatorOn: boolean;
  /** Every setting that `python -m gantry` reads. */
  serverEnvironment: Record<string, string>;
}

type Environment = Record<string, string | undefined>;

function readPorts({ DEV_PORT_OFFSET = "0" }: Environment): Record<PortName, number> {
  if (!/^\d{1,4}$/.test(DEV_PORT_OFFSET)) {
    throw new StartupError(
      `DEV_PORT_OFFSET must be an integer from 0 to 9999, got "${DEV_PORT_OFFSET}".`,
    );
  }
  const entries = Object.entries(BASE_PORTS).map(([name, port]) => [
    name,
    port + Number(DEV_PORT_OFFSET),
  ]);
  return Object.fromEntries(entries) as Record<PortName, number>;
}

function applyOverrides<Defaults extends Record<string, string>>(
  defaults: Defaults,
  environment: Environment,
): Defaults {
  const entries = Object.entries(defaults).map(([name, value]) => [
    name,
    environment[name] ?? value,
  ]);
  return Object.fromEntries(entries) as Defaults;
}

/** Returns the development defaults, each overridden by the environment variable of the same name. */
export function readDevSettings(environment: Environment = process.env): DevSettings {
  const host = environment.DEV_HOST ?? LOOPBACK_HOST;
  const ports = readPorts(environment);
  const loginUrl = `http://${host}:${ports.login}`;

  // The unshifted port lets one running preview use any backend, through `?server=URL`.
  const previewOrigins = [...new Set([ports.preview, BASE_PORTS.preview])].flatMap((port) => [
    `http://localhost:${port}`,
    `http://${LOOPBACK_HOST}:${port}`,
  ]);

  const serverEnvironment = applyOverrides(
    {
      DATABASE_URL: "mysql://root@127.0.0.1:3306/gantry_dev",
      MEDIA_DIRECTORY: path.join(CACHE_DIRECTORY, "media"),
      TOKEN_SECRET: "development-only-token-secret-0123456789",
      CENTRE_API_KEY: "development-only-centre-key-0123456789",
      AUTHORITY_NAME,
      AUTHORITY_LOGO_FILE: LOGO_PATH,
      MAP_REGION: "-87.70,41.83,-87.60,41.94",
      TIME_ZONE: "America/Chicago",
      LOG_LEVEL: "warning",
      OIDC_ISSUER: loginUrl,
      OIDC_CLIENT_ID: LOGIN_CLIENT_ID,
      OIDC_PROFILE_CLAIM: PROFILE_CLAIM,
      CORS_ORIGINS: previewOrigins.join(","),
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: String(ports.smtp),
      SMTP_SECURITY: "none",
      MAIL_FROM: "gantry@lakeshore.example",
    },
    environment,
  );
  // The server runs in its own directory, where a relative path would mean something else.
  serverEnvironment.MEDIA_DIRECTORY = path.resolve(serverEnvironment.MEDIA_DIRECTORY);

  return {
    host,
    ports,
    loginUrl,
    serverUrl: `http://${host}:${ports.server}`,
    inboxUrl: `http://${LOOPBACK_HOST}:${ports.inbox}`,
    previewUrl: `http://localhost:${ports.preview}`,
    databaseUrl: serverEnvironment.DATABASE_URL,
    mediaDirectory: serverEnvironment.MEDIA_DIRECTORY,
    centreApiKey: serverEnvironment.CENTRE_API_KEY.split(",")[0].trim(),
    isSimulatorOn: environment.DEV_SIMULATOR !== "off",
    serverEnvironment,
  };
}
