import { applyCorrections, LIMITS, type QuizItem, type QuizRun } from "@chiosa/contract";
import { getElement } from "@chiosa/grammar/collections";
import { and, eq } from "drizzle-orm";
import { requirePlus } from "../../billing/require-plus";
import type { ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import { passages, quizRuns, sentences, type PassageRow } from "../../db/schema";
import { withUserLock } from "../../db/user-lock";
import { HttpError } from "../../http/http-error";
import type { Router } from "../../http/router";
import { enforceRateLimit } from "../../limits/rate-limits";
import { toHistoryEntry, toSentence } from "../../passages/passage-responses";
import { getOwnedPassage, revisePassage } from "../../passages/passage-rows";
import { NOT_ANALYZED_MESSAGE } from "../practice-sentence";
import { createRequestSignal } from "../request-signal";
import { markAnswer } from "./mark-answer";
import { chooseQuizTopics, type QuizTopic } from "./quiz-topics";
import { writeQuestions } from "./write-questions";

type StoredQuiz = { run: QuizRun; answerKey: string[] };

async function findOwnedQuiz(
  database: Queryable,
  userId: string,
  runId: string,
): Promise<StoredQuiz | undefined> {
  const [row] = await database
    .select({ quiz: quizRuns })
    .from(quizRuns)
    .innerJoin(passages, eq(passages.id, quizRuns.passageId))
    .where(and(eq(quizRuns.id, runId), eq(passages.userId, userId)));
  if (!row) return undefined;
  const { answerKey, ...run } = row.quiz;
  return { run: toHistoryEntry(run), answerKey };
}

async function getOwnedQuiz(
  database: Queryable,
  userId: string,
  runId: string,
): Promise<StoredQuiz> {
  const quiz = await findOwnedQuiz(database, userId, runId);
  if (!quiz) throw new HttpError("not_found");
  return quiz;
}

async function loadQuizTopics(database: Queryable, passage: PassageRow): Promise<QuizTopic[]> {
  if (passage.countedWeek === null) throw new HttpError("conflict", NOT_ANALYZED_MESSAGE);
  const rows = await database.select().from(sentences).where(eq(sentences.passageId, passage.id));
  const topics = chooseQuizTopics(passage.language, rows.map(toSentence).map(applyCorrections));
  if (topics.length < LIMITS.quizQuestionCount) {
    throw new HttpError("conflict", "Questa versione è troppo breve per un'interrogazione");
  }
  return topics;
}

function computeScore(items: QuizItem[]): number | null {
  if (items.some(({ correct }) => correct === null)) return null;
  return items.filter(({ correct }) => correct).length;
}

export function addQuizRoutes(router: Router, { database, modelScheduler }: ServerContext): void {
  router.addRoute("startQuiz", async ({ user, params, body, reply }) => {
    const passage = await getOwnedPassage(database, user.id, params.id);
    requirePlus(user);
    const repeatedQuiz = await findOwnedQuiz(database, user.id, body.id);
    if (repeatedQuiz) return repeatedQuiz.run;

    const topics = await loadQuizTopics(database, passage);
    await enforceRateLimit(database, "quiz", user.id);
    const items = await writeQuestions(
      modelScheduler.forUser(user.id),
      topics,
      createRequestSignal(reply),
    );
    const answerKey = topics.map(({ expectedAnswer }) => expectedAnswer);
    return withUserLock(database, user.id, async (transaction) => {
      await revisePassage(transaction, await getOwnedPassage(transaction, user.id, passage.id));
      await transaction
        .insert(quizRuns)
        .values({ id: body.id, passageId: passage.id, items, answerKey })
        .onConflictDoNothing();
      return (await getOwnedQuiz(transaction, user.id, body.id)).run;
    });
  });

  router.addRoute("answerQuiz", async ({ user, params, body: { itemIndex, answer }, reply }) => {
    const quiz = await getOwnedQuiz(database, user.id, params.id);
    requirePlus(user);
    const item = getElement(quiz.run.items, itemIndex);
    if (item.userAnswer !== null) return quiz.run;

    await enforceRateLimit(database, "scoring", user.id);
    const submission = {
      item,
      expectedAnswer: getElement(quiz.answerKey, itemIndex),
      userAnswer: answer,
    };
    const markedItem = await markAnswer(
      modelScheduler.forUser(user.id),
      submission,
      createRequestSignal(reply),
    );
    return withUserLock(database, user.id, async (transaction) => {
      // Read again under the lock: another answer may have been stored during the model call.
      const { run } = await getOwnedQuiz(transaction, user.id, params.id);
      if (getElement(run.items, itemIndex).userAnswer !== null) return run;
      const items = run.items.with(itemIndex, markedItem);
      const changes = { items, score: computeScore(items) };
      await transaction.update(quizRuns).set(changes).where(eq(quizRuns.id, run.id));
      await revisePassage(transaction, { id: run.passageId, userId: user.id });
      return { ...run, ...changes };
    });
  });
}
