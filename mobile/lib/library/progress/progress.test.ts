import { expect, test } from "vitest";
import { buildDocuments, LATIN_PASSAGE, LIBRARY_ENTRIES } from "../../../../test/fixtures/library";
import { createPassageEntry } from "../../store/catalog-entry";
import { buildLearningDocument } from "../learning-index";
import { computeProgress, measureMonths } from "./progress";

const [OCTOBER, NOVEMBER] = [1, 2];
const progress = computeProgress(LIBRARY_ENTRIES, buildDocuments(buildLearningDocument));

const studiedPassage = {
  ...LATIN_PASSAGE,
  studyAttempts: [
    { sentenceId: "first", score: 30 },
    { sentenceId: "first", score: 90 },
    { sentenceId: "second", score: 60 },
  ].map((attempt) => ({
    ...attempt,
    id: "",
    userText: "",
    issues: [],
    createdAt: "2026-11-15T10:00:00.000Z",
  })),
};

test("totals leave out drafts", () => {
  expect(progress.totals).toEqual({
    la: 2,
    grc: 1,
    wordCount: 12,
    lemmaCount: 11,
    attemptCount: 0,
  });
});

test("a lemma is new only in the month in which it is first met", () => {
  expect(progress.years.at(-1)!.months[OCTOBER]).toMatchObject({
    passageCount: 1,
    newLemmaCount: 5,
  });
});

test("a score counts in the month of its attempt", () => {
  const documents = buildDocuments(buildLearningDocument, [studiedPassage]);
  const { months } = computeProgress(LIBRARY_ENTRIES, documents).years[0]!;

  expect(measureMonths([months[OCTOBER]!], "averageScore")).toBeNull();
  expect(measureMonths([months[NOVEMBER]!], "averageScore")).toBe(60);
});

test("a passage's last score averages each sentence's latest attempt", () => {
  expect(createPassageEntry(studiedPassage).lastScore).toBe(75);
});
