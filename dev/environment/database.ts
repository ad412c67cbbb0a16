import { type Connection, createConnection } from "mysql2/promise";

import { StartupError } from "../startup-error";

const ACCESS_DENIED_CODES = [
  "ER_ACCESS_DENIED_ERROR",
  "ER_ACCESS_DENIED_NO_PASSWORD_ERROR",
  "ER_DBACCESS_DENIED_ERROR",
];
const URL_FORMAT = "mysql://USER:PASSWORD@HOST:3306/DATABASE";

function parseDatabaseUrl(databaseUrl: string): URL {
  const url = URL.parse(databaseUrl);
  if (url?.protocol !== "mysql:" || url.pathname.length < 2) {
    throw new StartupError(`DATABASE_URL must have the form ${URL_FORMAT}.`);
  }
  return url;
}

function explainFailure(url: URL, error: NodeJS.ErrnoException): StartupError {
  if (ACCESS_DENIED_CODES.includes(error.code ?? "")) {
    return new StartupError(
      `MySQL at ${url.host} refused user "${url.username}": ${error.message}\n` +
        `Set DATABASE_URL to ${URL_FORMAT}, with a user that may create that database.`,
    );
  }
  return new StartupError(
    `Cannot use MySQL at ${url.host} (${error.code}).\nStart MySQL, or set DATABASE_URL to ${URL_FORMAT}.`,
  );
}

/** Connects to the database that `databaseUrl` names, and creates it first if it is missing. */
export async function openDatabase(databaseUrl: string): Promise<Connection> {
  const url = parseDatabaseUrl(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  let connection: Connection | undefined;
  try {
    // Without TLS, MySQL 8 takes a password only encrypted with its public key.
    connection = await createConnection({
      uri: new URL("/", url).href,
      allowPublicKeyRetrieval: true,
    });
    await connection.query("CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4", [
      databaseName,
    ]);
    await connection.query("USE ??", [databaseName]);
    return connection;
  } catch (error) {
    connection?.destroy();
    throw explainFailure(url, error as NodeJS.ErrnoException);
  }
}
