import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import { sentences, type PassageRow, type RunRow } from "../db/schema";
import { revisePassage } from "../passages/passage-rows";
import { toSentenceContent } from "./passage-output";
import type { GeneratedSentence } from "./pipeline/generate-passage";
import { writeIfRunExists } from "./run-leases";
import { createSerialTask } from "./serial-task";

/**
 * Returns the callback that stores each sentence as it arrives. A regeneration stores only the
 * counts, because its old analysis stays readable until the new one is complete.
 */
export function createProgressWriter(
  { database, logger }: ServerContext,
  run: RunRow,
  passage: PassageRow,
): (sentence: GeneratedSentence) => void {
  const latestByIndex = new Map<number, GeneratedSentence>();
  let storedSentences = new Set<GeneratedSentence>();

  async function writeProgress(): Promise<void> {
    const latestSentences = [...latestByIndex.values()];
    const unstoredSentences =
      passage.countedWeek === null
        ? latestSentences.filter((sentence) => !storedSentences.has(sentence))
        : [];
    const progress = {
      sentenceCount: passage.progress?.sentenceCount ?? latestSentences.length,
      translatedCount: latestSentences.length,
      analyzedCount: latestSentences.filter((sentence) => sentence.analysis).length,
    };
    await writeIfRunExists(database, run, async (transaction) => {
      for (const sentence of unstoredSentences) {
        await transaction
          .update(sentences)
          .set(toSentenceContent(sentence))
          .where(and(eq(sentences.passageId, passage.id), eq(sentences.index, sentence.index)));
      }
      await revisePassage(transaction, passage, { progress });
    });
    storedSentences = new Set(latestSentences);
  }

  // A failed write is covered by the next one, or by the final one that stores the whole output.
  const task = createSerialTask(writeProgress, (error) => {
    logger.warn({ err: error, runId: run.id }, "Storing generation progress failed");
  });
  return (sentence) => {
    latestByIndex.set(sentence.index, sentence);
    task.schedule();
  };
}
