import type { Passage } from "@chiosa/contract";
import { and, eq, isNotNull, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { passages, sentences } from "../db/schema";
import {
  toHistoryEntry,
  toPassageSummary,
  toSentence,
  type HistoryEntry,
} from "./passage-responses";

function toHistory<Row extends { createdAt: Date }>(rows: Row[]): HistoryEntry<Row>[] {
  return rows.toSorted((a, b) => a.createdAt.getTime() - b.createdAt.getTime()).map(toHistoryEntry);
}

export function createPassageLoader(
  database: Database,
): (userId: string, passageIds: string[]) => Promise<Passage[]> {
  // One statement reads one snapshot, so a passage's content always matches its revision.
  const passageQuery = database.query.passages
    .findMany({
      where: and(
        eq(passages.userId, sql.placeholder("userId")),
        sql`${passages.id} = any(${sql.placeholder("passageIds")})`,
      ),
      with: {
        output: { columns: { vocabulary: true } },
        sentences: {
          where: isNotNull(sentences.translation),
          orderBy: (sentence) => sentence.index,
          with: {
            studyAttempts: true,
            tutorMessages: { orderBy: (message) => message.createdAt },
          },
        },
        quizRuns: { columns: { answerKey: false } },
      },
    })
    .prepare("load_passages");

  return async (userId, passageIds) => {
    const rows = await passageQuery.execute({ userId, passageIds });
    return rows.map((row) => ({
      ...toPassageSummary(row),
      wholeTranslation: row.output
        ? row.sentences.map((sentence) => sentence.translation).join(" ")
        : null,
      sentences: row.sentences.map(toSentence),
      vocabulary: row.output?.vocabulary ?? [],
      studyAttempts: toHistory(row.sentences.flatMap((sentence) => sentence.studyAttempts)),
      tutorMessages: toHistory(row.sentences.flatMap((sentence) => sentence.tutorMessages)),
      quizRuns: toHistory(row.quizRuns),
    }));
  };
}
