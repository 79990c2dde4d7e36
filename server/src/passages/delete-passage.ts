import { eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import { generationRuns, passages, passageTombstones } from "../db/schema";
import { withUserLock } from "../db/user-lock";
import { HttpError } from "../http/http-error";
import { allocateRevision } from "../sync/revisions";

/** An unknown id gets a tombstone too: the request that creates it may still be in transit. */
export function deletePassage(
  { database, jobQueue }: ServerContext,
  userId: string,
  passageId: string,
): Promise<void> {
  return withUserLock(database, userId, async (transaction) => {
    const [passage] = await transaction
      .select({ userId: passages.userId })
      .from(passages)
      .where(eq(passages.id, passageId));
    if (passage) {
      if (passage.userId !== userId) throw new HttpError("not_found");
      await jobQueue.removeRuns(transaction, eq(generationRuns.passageId, passageId));
      await transaction.delete(passages).where(eq(passages.id, passageId));
    }
    const revision = await allocateRevision(transaction, userId);
    await transaction
      .insert(passageTombstones)
      .values({ userId, passageId, revision })
      .onConflictDoUpdate({
        target: [passageTombstones.userId, passageTombstones.passageId],
        set: { revision },
      });
  });
}
