import { randomUUID } from "node:crypto";
import type { Passage } from "@chiosa/contract";
import type { Queryable } from "@chiosa/server/db/database";
import { quizRuns, studyAttempts, tutorMessages } from "@chiosa/server/db/schema";

export const QUIZ_ANSWER_KEY = "expected quiz answer";

/** Inserts one attempt and one tutor message for each sentence, and one quiz run. */
export async function insertPracticeRows(database: Queryable, passage: Passage): Promise<void> {
  for (const { id: sentenceId } of passage.sentences) {
    await database
      .insert(studyAttempts)
      .values({ id: randomUUID(), sentenceId, userText: "La ragazza", score: 40, issues: [] });
    await database
      .insert(tutorMessages)
      .values({ id: randomUUID(), sentenceId, role: "user", text: "Perché?" });
  }
  await database
    .insert(quizRuns)
    .values({ id: randomUUID(), passageId: passage.id, items: [], answerKey: [QUIZ_ANSWER_KEY] });
}
