import { randomUUID } from "node:crypto";
import type { Database } from "@chiosa/server/db/database";
import {
  ensureDatabase,
  getDefaultDatabaseUrl,
  queryOnce,
  replaceDatabaseName,
} from "../../dev/server/local-database";

export type TestDatabase = { url: string; drop(): Promise<void> };

/** Creates an empty database on the PostgreSQL server of DATABASE_URL, or on the local one. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.DATABASE_URL || getDefaultDatabaseUrl();
  const name = `chiosa_test_${randomUUID().replaceAll("-", "")}`;
  const url = replaceDatabaseName(serverUrl, name);
  await ensureDatabase(url);
  return {
    url,
    async drop() {
      await queryOnce(
        replaceDatabaseName(serverUrl, "postgres"),
        `drop database ${name} with (force)`,
      );
    },
  };
}

/** Returns the tables, pg-boss's included, in which any column of any row contains `text`. */
export async function findTablesContaining({ $client }: Database, text: string): Promise<string[]> {
  const tables = await $client.query(
    "select relid::regclass::text as name from pg_stat_user_tables",
  );
  const names: string[] = [];
  for (const { name } of tables.rows) {
    const matches = await $client.query(
      `select from ${name} as entry where strpos(entry::text, $1) > 0`,
      [text],
    );
    if (matches.rowCount) names.push(name);
  }
  return names;
}
