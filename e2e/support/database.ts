import type { Connection, RowDataPacket } from "mysql2/promise";

/** The schema's version, the sync clocks and the job broker's tables hold no test data. */
const KEPT_TABLES = /^(alembic_version|sync_clocks|kombu_.*)$/;

/** Empties the database under the running server. */
export async function deleteAllRecords(connection: Connection): Promise<void> {
  const [rows] = await connection.query<RowDataPacket[]>("SHOW TABLES");
  const tableNames = rows
    .flatMap((row) => Object.values<string>(row))
    .filter((name) => !KEPT_TABLES.test(name));

  await connection.query("SET foreign_key_checks = 0");
  await connection.beginTransaction();
  // The server caches a response until its clock moves. Like any writer, this locks the clocks first.
  await connection.query("UPDATE sync_clocks SET microseconds = microseconds + 1 ORDER BY name");
  for (const tableName of tableNames) await connection.query("DELETE FROM ??", [tableName]);
  await connection.commit();
}

/** Makes every comment as old as if it had been sent `minutes` earlier. */
export async function ageComments(connection: Connection, minutes: number): Promise<void> {
  await connection.query(
    "UPDATE comments SET created_at = created_at - INTERVAL ? MINUTE, received_at = received_at - INTERVAL ? MINUTE",
    [minutes, minutes],
  );
}
