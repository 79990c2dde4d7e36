import { describe, expect, test } from "vitest";
import {
  CAESAR_SENTENCE,
  createConstruction,
  createSentence,
} from "../../../test/fixtures/sentences";
import { findAdjacentConstructions, findAdjacentWords, getHighlights } from "./selection";

describe("getHighlights", () => {
  test("highlights a word, its head and its dependents", () => {
    const highlights = getHighlights(CAESAR_SENTENCE, { sentenceIndex: 0, tokenIndex: 5 });
    expect(Object.fromEntries(highlights)).toEqual({
      3: "related",
      4: "related",
      5: "selected",
      6: "head",
      7: "head",
    });
  });

  test("highlights the tokens of a construction", () => {
    const selection = { sentenceIndex: 0, constructionId: "ablativo_assoluto" };
    expect([...getHighlights(CAESAR_SENTENCE, selection).keys()]).toEqual([1, 2]);
  });
});

describe("findAdjacentWords", () => {
  const sentences = [CAESAR_SENTENCE, createSentence("Vicit.", ["Vicit"], { index: 1 })];

  test("skips the other token of a compound form and crosses into the next sentence", () => {
    expect(findAdjacentWords(sentences, { sentenceIndex: 0, tokenIndex: 6 })).toEqual({
      previous: { sentenceIndex: 0, tokenIndex: 5 },
      next: { sentenceIndex: 1, tokenIndex: 0 },
    });
  });

  test("the first word has no previous word", () => {
    const { previous } = findAdjacentWords(sentences, { sentenceIndex: 0, tokenIndex: 0 });
    expect(previous).toBeUndefined();
  });

  test("the last word has no next word", () => {
    const { next } = findAdjacentWords(sentences, { sentenceIndex: 1, tokenIndex: 0 });
    expect(next).toBeUndefined();
  });
});

test("the next construction may lie in the next sentence", () => {
  const constructions = [createConstruction("finale", [0, 1])];
  const sentences = [
    CAESAR_SENTENCE,
    createSentence("ut vincat", ["ut", "vincat"], { index: 1, constructions }),
  ];
  const selection = { sentenceIndex: 0, constructionId: "ablativo_assoluto" };
  expect(findAdjacentConstructions(sentences, selection)).toEqual({
    next: { sentenceIndex: 1, constructionId: "finale" },
  });
});
