import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { SettingsError } from "@chiosa/server/settings";
import pg from "pg";

const SOCKET_DIRECTORIES = ["/var/run/postgresql", "/tmp"];
const UNDEFINED_DATABASE_SQLSTATE = "3D000";

/** Prefers the Unix socket: Linux packages let the OS user in there, but ask for a password on TCP. */
export function getDefaultDatabaseUrl(): string {
  const url = `postgresql://${encodeURIComponent(userInfo().username)}@localhost:5432/chiosa_dev`;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.5432`),
  );
  return socketDirectory ? `${url}?host=${socketDirectory}` : url;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function queryOnce(databaseUrl: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await queryOnce(databaseUrl, "select 1");
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNDEFINED_DATABASE_SQLSTATE)
      throw error;
    const name = pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
    await queryOnce(
      replaceDatabaseName(databaseUrl, "postgres"),
      `create database ${name} encoding 'UTF8' template template0`,
    );
  }
}

function describeFailure(databaseUrl: string, error: Error): string {
  const address = new URL(databaseUrl).host || "localhost";
  // node-postgres reports a missing password itself, as a SASL error.
  const isRefusal = error instanceof pg.DatabaseError || error.message.startsWith("SASL");
  return isRefusal
    ? `PostgreSQL at ${address} refused access (${error.message}): run \`sudo -u postgres createuser --createdb $USER\`, or set DATABASE_URL to a login that can create databases.`
    : `PostgreSQL is not running at ${address}: start it, or set DATABASE_URL.`;
}

/** Creates the database if it is missing. A failure is a one-line `SettingsError`. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl).catch((error: Error) => {
    throw new SettingsError(describeFailure(databaseUrl, error));
  });
}

/** Marks a database without tables as dev's own, and returns whether the database has that mark. */
export async function claimDatabaseIfEmpty(databaseUrl: string): Promise<boolean> {
  const tables = await queryOnce(databaseUrl, "select from pg_stat_user_tables limit 1");
  if (tables.rowCount === 0) await queryOnce(databaseUrl, "create schema if not exists chiosa_dev");
  const marks = await queryOnce(
    databaseUrl,
    "select from pg_namespace where nspname = 'chiosa_dev'",
  );
  return marks.rowCount === 1;
}
