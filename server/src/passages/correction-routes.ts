import { replaceWordCorrection, type PassageSummary } from "@chiosa/contract";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../db/database";
import { sentences, type SentenceRow } from "../db/schema";
import { withUserLock } from "../db/user-lock";
import { HttpError } from "../http/http-error";
import type { RouteInput, Router } from "../http/router";
import { toPassageSummary } from "./passage-responses";
import { getOwnedSentence, recordMutation, revisePassage } from "./passage-rows";

type Corrections = Pick<SentenceRow, "translationCorrection" | "wordCorrections">;

function correctSentence(
  database: Database,
  { user, params, body }: RouteInput<"correctTranslation" | "correctWord">,
  getChanges: (sentence: SentenceRow) => Partial<Corrections>,
): Promise<PassageSummary> {
  return withUserLock(database, user.id, async (transaction) => {
    const { passage, sentence } = await getOwnedSentence(transaction, user.id, params.id);
    const isNew = await recordMutation(transaction, passage.id, body.mutationId);
    if (!isNew) return toPassageSummary(passage);
    await transaction
      .update(sentences)
      .set(getChanges(sentence))
      .where(eq(sentences.id, sentence.id));
    return toPassageSummary(await revisePassage(transaction, passage));
  });
}

export function addCorrectionRoutes(router: Router, { database }: ServerContext): void {
  router.addRoute("correctTranslation", (input) =>
    correctSentence(database, input, () => ({ translationCorrection: input.body.translation })),
  );

  router.addRoute("correctWord", (input) =>
    correctSentence(database, input, ({ analysis, wordCorrections }) => {
      const { tokenIndex, correction } = input.body;
      if (correction && !analysis?.tokens[tokenIndex]) throw new HttpError("not_found");
      return { wordCorrections: replaceWordCorrection(wordCorrections, tokenIndex, correction) };
    }),
  );
}
