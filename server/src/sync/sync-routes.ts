import type { ChangePage } from "@chiosa/contract";
import { and, eq, gt } from "drizzle-orm";
import type { ServerContext } from "../context";
import { runTransaction, type Transaction } from "../db/database";
import { passages, passageTombstones } from "../db/schema";
import type { Router } from "../http/router";
import { toPassageSummary } from "../passages/passage-responses";

export const CHANGE_PAGE_SIZE = 200;

async function readChangePage(
  transaction: Transaction,
  userId: string,
  since: number,
): Promise<ChangePage> {
  const changed = await transaction
    .select()
    .from(passages)
    .where(and(eq(passages.userId, userId), gt(passages.revision, since)))
    .orderBy(passages.revision)
    .limit(CHANGE_PAGE_SIZE + 1);
  const deleted = await transaction
    .select()
    .from(passageTombstones)
    .where(and(eq(passageTombstones.userId, userId), gt(passageTombstones.revision, since)))
    .orderBy(passageTombstones.revision)
    .limit(CHANGE_PAGE_SIZE + 1);

  const revisions = [...changed, ...deleted].map((row) => row.revision).sort((a, b) => a - b);
  const revision = revisions.slice(0, CHANGE_PAGE_SIZE).at(-1) ?? since;
  return {
    passages: changed.filter((row) => row.revision <= revision).map(toPassageSummary),
    deletedIds: deleted.filter((row) => row.revision <= revision).map((row) => row.passageId),
    revision,
    hasMore: revisions.length > CHANGE_PAGE_SIZE,
  };
}

export function addSyncRoutes(router: Router, { database }: ServerContext): void {
  router.addRoute("listChanges", async ({ user, query }) => {
    if (query.since === user.revision) {
      return { passages: [], deletedIds: [], revision: user.revision, hasMore: false };
    }
    // A device is ahead only after the database was restored from a backup. It then starts over.
    const since = query.since > user.revision ? 0 : query.since;
    // With two snapshots, a later tombstone could move the cursor past an unread passage.
    return runTransaction(database, (transaction) => readChangePage(transaction, user.id, since), {
      isolationLevel: "repeatable read",
      accessMode: "read only",
    });
  });
}
