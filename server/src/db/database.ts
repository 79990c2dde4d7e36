import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { PgTransactionConfig } from "drizzle-orm/pg-core";
import pg from "pg";
import * as relations from "./relations";
import * as tables from "./schema";

const DRIZZLE_CONFIG = { schema: { ...tables, ...relations }, casing: "snake_case" } as const;
const CONNECTION_TIMEOUT_MS = 10_000;
/** Frees the locks of a process that lost its network in the middle of a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export type Queryable = NodePgDatabase<typeof DRIZZLE_CONFIG.schema>;
export type Database = Queryable & { $client: pg.Pool };
export type Transaction = Queryable & { $client: pg.PoolClient };

export function openDatabase(url: string, poolSize: number): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // A dropped connection rejects its queries and is discarded by the pool. It also emits "error",
  // which would end the process if nothing listened.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return drizzle(pool, DRIZZLE_CONFIG);
}

const transactionsByClient = new WeakMap<pg.PoolClient, Transaction>();

/**
 * Use this instead of `database.transaction`: it exposes the connection, so that pg-boss can write
 * in the same transaction, and it releases the connection even when BEGIN fails.
 */
export async function runTransaction<Result>(
  database: Database,
  execute: (transaction: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const transaction = transactionsByClient.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
    transactionsByClient.set(client, transaction);
    return await transaction.transaction(() => execute(transaction), config);
  } finally {
    client.release();
  }
}

/** For statements that always return a row, such as an INSERT with RETURNING. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("The statement returned no rows");
  return row;
}
