import { applyCorrections, type Sentence } from "@chiosa/contract";
import type { Language } from "@chiosa/grammar";
import type { Database, Transaction } from "../db/database";
import { withUserLock } from "../db/user-lock";
import { HttpError } from "../http/http-error";
import { toSentence } from "../passages/passage-responses";
import { getOwnedSentence, revisePassage } from "../passages/passage-rows";

export const NOT_ANALYZED_MESSAGE = "L’analisi non è ancora pronta";

export type PracticeSentence = { passageId: string; language: Language; sentence: Sentence };

/** The user's analyzed sentence, with their corrections applied. */
export async function loadPracticeSentence(
  database: Database,
  userId: string,
  sentenceId: string,
): Promise<PracticeSentence> {
  const { passage, sentence } = await getOwnedSentence(database, userId, sentenceId);
  if (!sentence.analysis) throw new HttpError("conflict", NOT_ANALYZED_MESSAGE);
  return {
    passageId: passage.id,
    language: passage.language,
    sentence: applyCorrections(toSentence(sentence)),
  };
}

/** Runs `write` and revises the passage. The sentence may have been deleted during the model call. */
export function writeSentenceHistory<Result>(
  database: Database,
  userId: string,
  sentenceId: string,
  write: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return withUserLock(database, userId, async (transaction) => {
    const { passage } = await getOwnedSentence(transaction, userId, sentenceId);
    await revisePassage(transaction, passage);
    return write(transaction);
  });
}
