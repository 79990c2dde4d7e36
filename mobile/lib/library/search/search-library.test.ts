import { expect, test } from "vitest";
import { buildDocuments, LIBRARY_ENTRIES } from "../../../../test/fixtures/library";
import { LONG_SENTENCE_PASSAGE } from "../../../../test/fixtures/long-sentence";
import { createExcerpt } from "./excerpt";
import { buildSearchDocument } from "./search-index";
import { findLineMatch, searchLibrary, splitQuery } from "./search-library";

const documents = buildDocuments(buildSearchDocument);

function findResults(query: string, entries = LIBRARY_ENTRIES) {
  const terms = splitQuery(query);
  return searchLibrary(entries, documents, terms).map((entry) => {
    const match = findLineMatch(entry, documents.get(entry.id), terms);
    const excerpt = match && createExcerpt(entry.language, match, terms);
    const words = excerpt?.highlights.map(({ start, end }) => excerpt.text.slice(start, end));
    return { title: entry.title, sentenceIndex: match?.sentenceIndex, words, text: excerpt?.text };
  });
}

test.each([
  ["a form", "auxilium", ["auxilium"]],
  ["the start of a form", "auxi", ["auxilium"]],
  ["a lemma", "conficio", ["confecto"]],
  ["any case, j for i, no length mark", "JULIUS", ["Iūlius"]],
  ["v for u", "avxilivm", ["auxilium"]],
  ["Greek without accents", "λογος", ["λόγος"]],
  ["Greek in Latin letters", "logos", ["λόγος"]],
  ["the translation without accents", "citta", ["città"]],
  ["several words in any order", "tulit bello", ["Bello", "tulit"]],
  ["the text of a draft", "catilina", ["Catilina"]],
])("%s is found and highlighted", (_, query, expectedWords) => {
  expect(findResults(query)).toMatchObject([{ words: expectedWords }]);
});

test.each(["inatteso", "cesare"])("%s matches the title or author, with no line", (query) => {
  expect(findResults(query)).toEqual([{ title: "Un aiuto inatteso" }]);
});

test("a result names the sentence that matches", () => {
  expect(findResults("tulit")).toMatchObject([{ sentenceIndex: 1 }]);
});

test("a whole word ranks above the start of a word", () => {
  expect(findResults("fero", [...LIBRARY_ENTRIES].reverse())).toMatchObject([
    { words: ["tulit"] },
    { words: ["ferox"] },
  ]);
});

test("every word of the query must match, in any field", () => {
  expect(findResults("fedro venio")).toMatchObject([{ title: "Il lupo" }]);
});

test("the middle of a word does not match", () => {
  expect(findResults("xilium")).toEqual([]);
});

test("an excerpt starts shortly before a late match", () => {
  expect(findResults("eludet")).toMatchObject([
    { text: "…nostra, quam diu etiam furor iste tuus nos eludet?" },
  ]);
});

test("a sentence that the server cut is indexed only by its parts", () => {
  const { lines } = buildSearchDocument(LONG_SENTENCE_PASSAGE);
  expect(lines).toHaveLength(LONG_SENTENCE_PASSAGE.sentences.length);
});
