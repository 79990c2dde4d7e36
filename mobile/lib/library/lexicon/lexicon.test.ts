import { expect, test } from "vitest";
import {
  buildDocuments,
  LATIN_PASSAGE,
  LIBRARY_ENTRIES,
  OLDER_PASSAGE,
} from "../../../../test/fixtures/library";
import { buildLearningDocument } from "../learning-index";
import { splitQuery } from "../search/search-library";
import { buildLexicon, listConstructions, searchLexicon, sortLexicon } from "./lexicon";
import { findOccurrences } from "./occurrences";

const documents = buildDocuments(buildLearningDocument);
const latinItems = buildLexicon(LIBRARY_ENTRIES, documents, "la");
const greekItems = buildLexicon(LIBRARY_ENTRIES, documents, "grc");

test("a lemma is counted across passages, newest first", () => {
  expect(sortLexicon(latinItems, "frequency")[0]).toMatchObject({
    lemma: "venio",
    count: 2,
    passageIds: [LATIN_PASSAGE.id, OLDER_PASSAGE.id],
    senses: [{ partsOfSpeech: ["verb"], meanings: ["significato di venio"] }],
  });
});

test("Greek lemmas sort in the order of their own alphabet", () => {
  expect(sortLexicon(greekItems, "alphabetical").map(({ lemma }) => lemma)).toEqual([
    "δηλόω",
    "λόγος",
    "ὁ",
  ]);
});

test("a Greek lemma is found in Latin letters", () => {
  expect(searchLexicon(greekItems, splitQuery("logos"))).toMatchObject([{ lemma: "λόγος" }]);
});

test("constructions are listed with their passages", () => {
  expect(listConstructions(LIBRARY_ENTRIES, documents)).toEqual([
    { type: "ablativo_assoluto", count: 1, passageIds: [LATIN_PASSAGE.id] },
  ]);
});

test.each([
  [{ lookupKey: "fero" }, "tulit"],
  [{ type: "ablativo_assoluto" }, "Bello confecto"],
] as const)("the occurrence of %o is %s", (target, expectedText) => {
  const texts = findOccurrences(LATIN_PASSAGE, target).flatMap(({ sentence, highlights }) =>
    highlights.map(({ start, end }) => sentence.original.slice(start, end)),
  );
  expect(texts).toEqual([expectedText]);
});
