import { eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Transaction } from "../db/database";
import { generationRuns, sentences, type PassageRow, type RunRow } from "../db/schema";
import { getOwnedPassage, revisePassage } from "../passages/passage-rows";
import { incrementUsage } from "../quota/weekly-quota";
import type { JobQueue } from "./job-queue";
import { storeOutput, type PassageOutput } from "./passage-output";
import { writeIfRunExists } from "./run-leases";

const GENERATION_FAILED_MESSAGE = "Analisi non riuscita, riprova";

/** Stores the output and counts the passage in one transaction. */
export function completeRun(
  { database, jobQueue }: ServerContext,
  run: RunRow,
  output: PassageOutput,
): Promise<void> {
  return writeIfRunExists(database, run, async (transaction) => {
    const passage = await getOwnedPassage(transaction, run.userId, run.passageId);
    await jobQueue.removeRuns(transaction, eq(generationRuns.id, run.id));
    await storeOutput(transaction, passage.id, output);
    const countedWeek = passage.countedWeek ?? (await incrementUsage(transaction, run.userId));
    await revisePassage(transaction, passage, { status: "ready", progress: null, countedWeek });
  });
}

export function failRun({ database, jobQueue }: ServerContext, run: RunRow): Promise<void> {
  return writeIfRunExists(database, run, async (transaction) => {
    const passage = await getOwnedPassage(transaction, run.userId, run.passageId);
    await failGeneration(transaction, jobQueue, passage, GENERATION_FAILED_MESSAGE);
  });
}

/** Needs the user lock. The last complete analysis, if any, stays readable. */
export async function failGeneration(
  transaction: Transaction,
  jobQueue: JobQueue,
  passage: PassageRow,
  errorMessage: string,
): Promise<PassageRow> {
  await jobQueue.removeRuns(transaction, eq(generationRuns.passageId, passage.id));
  if (passage.countedWeek === null) {
    // The rows stay, so that what the student already wrote on them is back after a retry.
    await transaction
      .update(sentences)
      .set({ translation: null, analysis: null })
      .where(eq(sentences.passageId, passage.id));
  }
  return revisePassage(transaction, passage, { status: "failed", progress: null, errorMessage });
}
