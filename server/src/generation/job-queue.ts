// A run is a pg-boss job and a `generation_runs` row with the same id, always written together.
// The row adds what pg-boss 10 lacks: a renewable lease, which reveals a dead process in seconds.
import { randomUUID } from "node:crypto";
import { inArray, type SQL } from "drizzle-orm";
import PgBoss from "pg-boss";
import { runTransaction, type Database, type Transaction } from "../db/database";
import { generationRuns, type RunRow } from "../db/schema";
import { addSecondsToNow, LEASE_SECONDS } from "./run-leases";

const QUEUE_NAME = "generation";

export type JobQueue = {
  /** Creates or upgrades pg-boss's tables. */
  install(): Promise<void>;
  enqueueRun(
    transaction: Transaction,
    run: Pick<RunRow, "passageId" | "userId" | "crashCount">,
  ): Promise<void>;
  claimRuns(maxCount: number, timeoutSeconds: number): Promise<RunRow[]>;
  /** Needs the lock of the user whose runs `condition` selects. */
  removeRuns(transaction: Transaction, condition: SQL): Promise<void>;
};

function toBossDatabase({ $client }: Database | Transaction): PgBoss.Db {
  return { executeSql: (text, values) => $client.query(text, values) };
}

export function createJobQueue(database: Database): JobQueue {
  // Finished jobs are deleted at once, so pg-boss has nothing to expire, archive or schedule.
  const boss = new PgBoss({ db: toBossDatabase(database), supervise: false, schedule: false });

  return {
    async install() {
      await boss.start();
      await boss.createQueue(QUEUE_NAME);
    },

    async enqueueRun(transaction, { passageId, userId, crashCount }) {
      const id = randomUUID();
      await transaction.insert(generationRuns).values({ id, passageId, userId, crashCount });
      await boss.send(QUEUE_NAME, {}, { id, db: toBossDatabase(transaction) });
    },

    claimRuns(maxCount, timeoutSeconds) {
      return runTransaction(database, async (transaction) => {
        const jobs = await boss.fetch(QUEUE_NAME, {
          batchSize: maxCount,
          db: toBossDatabase(transaction),
        });
        const ids = jobs.map((job) => job.id);
        if (ids.length === 0) return [];
        return transaction
          .update(generationRuns)
          .set({
            deadlineAt: addSecondsToNow(timeoutSeconds),
            leaseExpiresAt: addSecondsToNow(LEASE_SECONDS),
          })
          .where(inArray(generationRuns.id, ids))
          .returning();
      });
    },

    async removeRuns(transaction, condition) {
      const runs = await transaction
        .select({ id: generationRuns.id })
        .from(generationRuns)
        .where(condition);
      const ids = runs.map((run) => run.id);
      if (ids.length === 0) return;
      // Jobs are locked before rows, as in `claimRuns`, so the two cannot deadlock.
      await boss.deleteJob(QUEUE_NAME, ids, { db: toBossDatabase(transaction) });
      await transaction.delete(generationRuns).where(inArray(generationRuns.id, ids));
    },
  };
}
