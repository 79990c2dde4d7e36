import type { ServerContext } from "../context";
import { isConnectionError } from "../db/connection-error";
import type { PassageRow, RunRow } from "../db/schema";
import { findOwnedPassage } from "../passages/passage-rows";
import { completeRun, failRun } from "./finish-generation";
import {
  buildOutput,
  computeInputHash,
  copyExistingOutput,
  type PassageOutput,
} from "./passage-output";
import { generatePassage } from "./pipeline/generate-passage";
import { createProgressWriter } from "./progress-writer";

async function produceOutput(
  context: ServerContext,
  run: RunRow,
  passage: PassageRow,
  signal: AbortSignal,
): Promise<PassageOutput> {
  const model = context.modelScheduler.forUser(run.userId);
  const inputHash = computeInputHash(model.name, passage);
  // A student who regenerates wants a new answer, so only a first generation is copied.
  if (passage.countedWeek === null) {
    const copy = await copyExistingOutput(context.database, inputHash);
    if (copy) return copy;
  }
  const { language, sourceText } = passage;
  const onSentence = createProgressWriter(context, run, passage);
  return buildOutput(
    inputHash,
    await generatePassage({ model, language, sourceText, signal, onSentence }),
  );
}

/** Rejects only if the database is unreachable. The run's lease then expires and it is requeued. */
export async function executeRun(
  context: ServerContext,
  run: RunRow,
  signal: AbortSignal,
): Promise<void> {
  try {
    const passage = await findOwnedPassage(context.database, run.userId, run.passageId);
    if (!passage) return;
    await completeRun(context, run, await produceOutput(context, run, passage, signal));
  } catch (error) {
    if (signal.aborted) return;
    if (isConnectionError(error)) throw error;
    context.logger.error({ err: error, runId: run.id }, "Generation failed");
    await failRun(context, run);
  }
}
