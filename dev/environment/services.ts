import {
  MOBILE_DIRECTORY,
  PREVIEW_DIRECTORY,
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from "../paths";
import { type DevSettings, LOOPBACK_HOST } from "../settings";

/** Expo then needs no account or internet connection, and opens no window of its own. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

export interface Service {
  name: string;
  command: string;
  cwd: string;
  env?: Record<string, string>;
  /** The addresses that the service listens on. */
  addresses: { host: string; port: number }[];
  /** What the start-up summary prints for the service. */
  link?: { label: string; url: string };
}

export function listBackendServices(settings: DevSettings): Service[] {
  const { host, ports, serverEnvironment } = settings;
  const services: Service[] = [
    {
      name: "server",
      command: `"${PYTHON_PATH}" -m gantry serve --host ${host} --port ${ports.server}`,
      cwd: SERVER_DIRECTORY,
      env: serverEnvironment,
      addresses: [{ host, port: ports.server }],
      link: { label: "Server", url: settings.serverUrl },
    },
    {
      name: "worker",
      command: `"${PYTHON_PATH}" -m gantry worker`,
      cwd: SERVER_DIRECTORY,
      env: serverEnvironment,
      addresses: [],
    },
    {
      name: "login",
      command: "node --import tsx dev/login/main.ts",
      cwd: ROOT_DIRECTORY,
      addresses: [{ host, port: ports.login }],
      link: { label: "Login service", url: settings.loginUrl },
    },
    {
      name: "mail",
      command: `maildev --silent --ip ${LOOPBACK_HOST} --smtp ${ports.smtp} --web ${ports.inbox}`,
      cwd: ROOT_DIRECTORY,
      addresses: [ports.smtp, ports.inbox].map((port) => ({ host: LOOPBACK_HOST, port })),
      link: { label: "Mail inbox", url: settings.inboxUrl },
    },
  ];
  if (!settings.isSimulatorOn) return services;
  return [
    ...services,
    {
      name: "centre",
      command: "node --import tsx dev/centre/main.ts",
      cwd: ROOT_DIRECTORY,
      addresses: [],
    },
  ];
}

export function listAppServices({ host, ports, serverUrl, previewUrl }: DevSettings): Service[] {
  const env = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: serverUrl };
  return [
    {
      name: "metro",
      command: `expo start --dev-client --host ${host === LOOPBACK_HOST ? "localhost" : "lan"} --port ${ports.metro}`,
      cwd: MOBILE_DIRECTORY,
      env: { ...env, REACT_NATIVE_PACKAGER_HOSTNAME: host },
      addresses: [{ host, port: ports.metro }],
      link: { label: "Metro, for the phone", url: `http://${host}:${ports.metro}` },
    },
    {
      // Sign-in needs Web Crypto, which a browser offers over HTTP only on localhost.
      name: "preview",
      command: `expo start --host localhost --port ${ports.preview}`,
      cwd: PREVIEW_DIRECTORY,
      env,
      addresses: [{ host: LOOPBACK_HOST, port: ports.preview }],
      link: { label: "Browser preview", url: previewUrl },
    },
  ];
}
