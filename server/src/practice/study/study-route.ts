import type { StudyAttempt } from "@chiosa/contract";
import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import { studyAttempts } from "../../db/schema";
import { HttpError } from "../../http/http-error";
import type { Router } from "../../http/router";
import { enforceRateLimit } from "../../limits/rate-limits";
import { toHistoryEntry } from "../../passages/passage-responses";
import { loadPracticeSentence, writeSentenceHistory } from "../practice-sentence";
import { createRequestSignal } from "../request-signal";
import { scoreTranslation } from "./score-translation";

async function findAttempt(
  database: Queryable,
  { id, sentenceId }: Pick<StudyAttempt, "id" | "sentenceId">,
): Promise<StudyAttempt | undefined> {
  const [row] = await database
    .select()
    .from(studyAttempts)
    .where(and(eq(studyAttempts.id, id), eq(studyAttempts.sentenceId, sentenceId)));
  return row && toHistoryEntry(row);
}

export function addStudyRoute(router: Router, { database, modelScheduler }: ServerContext): void {
  router.addRoute("scoreTranslation", async ({ user, params, body, reply }) => {
    const subject = await loadPracticeSentence(database, user.id, body.sentenceId);
    if (subject.passageId !== params.id) throw new HttpError("not_found");
    const repeatedAttempt = await findAttempt(database, body);
    if (repeatedAttempt) return repeatedAttempt;

    await enforceRateLimit(database, "scoring", user.id);
    const result = await scoreTranslation(
      modelScheduler.forUser(user.id),
      subject,
      body.userText,
      createRequestSignal(reply),
    );
    return writeSentenceHistory(database, user.id, body.sentenceId, async (transaction) => {
      await transaction
        .insert(studyAttempts)
        .values({ ...body, ...result })
        .onConflictDoNothing();
      const attempt = await findAttempt(transaction, body);
      if (!attempt) throw new HttpError("not_found");
      return attempt;
    });
  });
}
