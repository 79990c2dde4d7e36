import { randomUUID } from "node:crypto";
import { and, eq, notInArray, sql } from "drizzle-orm";
import type { Transaction } from "../db/database";
import { sentences, type SentenceRow } from "../db/schema";

export type SentenceContent = Pick<SentenceRow, "original" | "translation" | "analysis">;

/** A passage can repeat a sentence, so each text maps to its ids in reading order. */
async function loadIdsByOriginal(
  transaction: Transaction,
  passageId: string,
): Promise<Map<string, string[]>> {
  const rows = await transaction
    .select({
      original: sentences.original,
      ids: sql<string[]>`array_agg(${sentences.id} order by ${sentences.index})`,
    })
    .from(sentences)
    .where(eq(sentences.passageId, passageId))
    .groupBy(sentences.original);
  return new Map(rows.map(({ original, ids }) => [original, ids]));
}

/** A sentence whose text is unchanged keeps its row, and with it its attempts, chat and corrections. */
export async function replaceSentences(
  transaction: Transaction,
  passageId: string,
  contents: SentenceContent[],
): Promise<void> {
  const idsByOriginal = await loadIdsByOriginal(transaction, passageId);
  const rows = contents.map((content, index) => ({
    ...content,
    id: idsByOriginal.get(content.original)?.shift() ?? randomUUID(),
    passageId,
    index,
  }));
  const ids = rows.map((row) => row.id);
  await transaction
    .delete(sentences)
    .where(and(eq(sentences.passageId, passageId), notInArray(sentences.id, ids)));
  await transaction
    .insert(sentences)
    .values(rows)
    .onConflictDoUpdate({
      target: sentences.id,
      set: {
        index: sql`excluded.index`,
        translation: sql`excluded.translation`,
        analysis: sql`excluded.analysis`,
      },
    });
}
