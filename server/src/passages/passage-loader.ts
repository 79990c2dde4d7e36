import type { Passage, SentenceAnalysis, VocabularyEntry } from "@chiosa/contract";
import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { passages } from "../db/schema";
import {
  joinJsonArray,
  mergeJsonObjects,
  toJsonText,
  wrapJsonField,
  JsonText,
} from "../http/json-text";
import {
  EMPTY_ANALYSIS,
  toHistoryEntry,
  toPassageSummary,
  toSentenceFields,
  type HistoryEntry,
} from "./passage-responses";

// Analyses and vocabulary are nine tenths of a passage, so they are selected as text and never parsed.
const JSON_TEXT_COLUMNS = {
  /** One line for each sentence index, empty for a sentence without an analysis. */
  analysisLines: sql<string | null>`(
    select string_agg(coalesce(analysis::text, ''), chr(10) order by index)
    from sentences where passage_id = ${passages.id}
  )`.as("analysis_lines"),
  vocabulary: sql<string | null>`(
    select vocabulary::text from passage_outputs where passage_id = ${passages.id}
  )`.as("vocabulary"),
};

function toHistory<Row extends { createdAt: Date }>(rows: Row[]): HistoryEntry<Row>[] {
  return rows.toSorted((a, b) => a.createdAt.getTime() - b.createdAt.getTime()).map(toHistoryEntry);
}

export function createPassageLoader(
  database: Database,
): (userId: string, passageIds: string[]) => Promise<JsonText<Passage>[]> {
  // One statement reads one snapshot, so a passage's content always matches its revision.
  const passageQuery = database.query.passages
    .findMany({
      where: and(
        eq(passages.userId, sql.placeholder("userId")),
        sql`${passages.id} = any(${sql.placeholder("passageIds")})`,
      ),
      extras: JSON_TEXT_COLUMNS,
      with: {
        sentences: {
          columns: { analysis: false },
          where: (sentence, { isNotNull }) => isNotNull(sentence.translation),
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
    return rows.map(({ sentences, quizRuns, analysisLines, vocabulary, ...row }) => {
      const fields = toJsonText({
        ...toPassageSummary(row),
        wholeTranslation:
          vocabulary === null ? null : sentences.map((sentence) => sentence.translation).join(" "),
        studyAttempts: toHistory(sentences.flatMap((sentence) => sentence.studyAttempts)),
        tutorMessages: toHistory(sentences.flatMap((sentence) => sentence.tutorMessages)),
        quizRuns: toHistory(quizRuns),
      });
      const analyses = (analysisLines ?? "").split("\n");
      const sentenceTexts = sentences.map((sentence) =>
        mergeJsonObjects(
          toJsonText(toSentenceFields(sentence)),
          new JsonText<SentenceAnalysis>([
            analyses[sentence.index] || JSON.stringify(EMPTY_ANALYSIS),
          ]),
        ),
      );
      const storedFields = mergeJsonObjects(
        wrapJsonField("sentences", joinJsonArray(sentenceTexts)),
        wrapJsonField("vocabulary", new JsonText<VocabularyEntry[]>([vocabulary ?? "[]"])),
      );
      return mergeJsonObjects(fields, storedFields);
    });
  };
}
