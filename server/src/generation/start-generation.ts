import { findTextProblem, type Language } from "@chiosa/grammar";
import { eq } from "drizzle-orm";
import type { Transaction } from "../db/database";
import { generationRuns, type PassageRow, type UserRow } from "../db/schema";
import { HttpError } from "../http/http-error";
import { enforceRateLimit } from "../limits/rate-limits";
import { revisePassage } from "../passages/passage-rows";
import { enforceWeeklyQuota } from "../quota/weekly-quota";
import type { JobQueue } from "./job-queue";
import { splitPassage } from "./pipeline/split-passage";
import { replaceSentences } from "./replace-sentences";

const WRONG_SCRIPT_MESSAGES: Record<Language, string> = {
  la: "Il testo non è in alfabeto latino: controlla la lingua scelta",
  grc: "Il testo non è in alfabeto greco: controlla la lingua scelta",
};

function validateSourceText({ language, sourceText }: PassageRow): void {
  const problem = findTextProblem(language, sourceText);
  if (problem === null) return;
  const messages = {
    italian: "Il testo sembra italiano: inserisci la versione in latino o in greco",
    wrong_script: WRONG_SCRIPT_MESSAGES[language],
    no_words: "Il testo non contiene parole da tradurre",
  };
  throw new HttpError("invalid_input", messages[problem]);
}

/** Whether the passage is already counted in the weekly quota or holds a reservation in it. */
export function isRegeneration(passage: PassageRow): boolean {
  return passage.countedWeek !== null || passage.status === "generating";
}

/** Needs the user lock. It replaces a running generation, and throws `HttpError` before any write. */
export async function startGeneration(
  transaction: Transaction,
  jobQueue: JobQueue,
  user: UserRow,
  passage: PassageRow,
): Promise<PassageRow> {
  validateSourceText(passage);
  if (isRegeneration(passage)) {
    await enforceRateLimit(transaction, "regeneration", user.id);
    await jobQueue.removeRuns(transaction, eq(generationRuns.passageId, passage.id));
  } else {
    await enforceWeeklyQuota(transaction, user);
    await enforceRateLimit(transaction, "generation", user.id);
  }

  const sentences = splitPassage(passage.language, passage.sourceText);
  if (passage.countedWeek === null) {
    const untranslated = sentences.map(({ original }) => ({
      original,
      translation: null,
      analysis: null,
    }));
    await replaceSentences(transaction, passage.id, untranslated);
  }
  await jobQueue.enqueueRun(transaction, { passageId: passage.id, userId: user.id, crashCount: 0 });
  return revisePassage(transaction, passage, {
    status: "generating",
    errorMessage: null,
    progress: { sentenceCount: sentences.length, translatedCount: 0, analyzedCount: 0 },
  });
}
