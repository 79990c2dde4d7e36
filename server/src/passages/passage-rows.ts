import { and, eq } from "drizzle-orm";
import { getFirstRow, type Queryable, type Transaction } from "../db/database";
import {
  appliedMutations,
  passages,
  sentences,
  type PassageRow,
  type SentenceRow,
} from "../db/schema";
import { HttpError } from "../http/http-error";
import { allocateRevision } from "../sync/revisions";

export type PassageKey = Pick<PassageRow, "id" | "userId">;
type NewPassage = Omit<typeof passages.$inferInsert, "revision">;

/** Another user's passage is reported like one that does not exist. */
export async function getOwnedPassage(
  database: Queryable,
  userId: string,
  passageId: string,
): Promise<PassageRow> {
  const passage = await findOwnedPassage(database, userId, passageId);
  if (!passage) throw new HttpError("not_found");
  return passage;
}

export async function findOwnedPassage(
  database: Queryable,
  userId: string,
  passageId: string,
): Promise<PassageRow | undefined> {
  const [passage] = await database
    .select()
    .from(passages)
    .where(and(eq(passages.id, passageId), eq(passages.userId, userId)));
  return passage;
}

export async function getOwnedSentence(
  database: Queryable,
  userId: string,
  sentenceId: string,
): Promise<{ passage: PassageRow; sentence: SentenceRow }> {
  const [row] = await database
    .select({ passage: passages, sentence: sentences })
    .from(sentences)
    .innerJoin(passages, eq(passages.id, sentences.passageId))
    .where(and(eq(sentences.id, sentenceId), eq(passages.userId, userId)));
  if (!row) throw new HttpError("not_found");
  return row;
}

/** Throws `not_found` if the id is taken. */
export async function insertPassage(
  transaction: Transaction,
  values: NewPassage,
): Promise<PassageRow> {
  const revision = await allocateRevision(transaction, values.userId);
  const [passage] = await transaction
    .insert(passages)
    .values({ ...values, revision })
    .onConflictDoNothing()
    .returning();
  if (!passage) throw new HttpError("not_found");
  return passage;
}

/**
 * Applies `changes` and gives the passage a new revision. Call it, even without `changes`, after
 * writing any row under the passage, so that the user's other devices download it again.
 */
export async function revisePassage(
  transaction: Transaction,
  { id, userId }: PassageKey,
  changes: Partial<Omit<NewPassage, keyof PassageKey>> = {},
): Promise<PassageRow> {
  const revision = await allocateRevision(transaction, userId);
  const rows = await transaction
    .update(passages)
    .set({ ...changes, revision, updatedAt: new Date() })
    .where(eq(passages.id, id))
    .returning();
  return getFirstRow(rows);
}

/** Returns false if `mutationId` was already applied. */
export async function recordMutation(
  transaction: Transaction,
  passageId: string,
  mutationId: string,
): Promise<boolean> {
  const { rowCount } = await transaction
    .insert(appliedMutations)
    .values({ passageId, mutationId })
    .onConflictDoNothing();
  return rowCount === 1;
}
