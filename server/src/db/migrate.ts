import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { JobQueue } from "../generation/job-queue";
import { MIGRATIONS_DIRECTORY } from "../migrations-directory";
import type { Database } from "./database";

/** An advisory lock serializes processes that start together. */
export async function migrateDatabase(database: Database, jobQueue: JobQueue): Promise<void> {
  const lockClient = await database.$client.connect();
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('chiosa.migrations'))");
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await jobQueue.install();
  } finally {
    // Destroying the connection releases the lock.
    lockClient.release(true);
  }
}
