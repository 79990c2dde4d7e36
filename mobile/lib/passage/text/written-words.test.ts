import { describe, expect, test } from "vitest";
import { CAESAR_SENTENCE, createSentence } from "../../../../test/fixtures/sentences";
import { quoteTokens, splitWrittenWords } from "./written-words";

function splitIntoParts(original: string, surfaces: string[]) {
  const words = splitWrittenWords(createSentence(original, surfaces));
  return words.map(({ prefix, text, suffix }) => [prefix, text, suffix]);
}

describe("splitWrittenWords", () => {
  test("attaches punctuation to the word that it touches", () => {
    expect(splitIntoParts("Dixit: «Veni!»", ["Dixit", "Veni"])).toEqual([
      ["", "Dixit", ":"],
      ["«", "Veni", "!»"],
    ]);
  });

  test("keeps numbers and detached marks as words without tokens", () => {
    const words = splitWrittenWords(createSentence("[2] Veni — vidi", ["Veni", "vidi"]));
    expect(words.map(({ text, tokenIndexes }) => [text, tokenIndexes])).toEqual([
      ["[2]", []],
      ["Veni", [0]],
      ["—", []],
      ["vidi", [1]],
    ]);
  });

  test("shows a word and its enclitic as one written word", () => {
    const words = splitWrittenWords(createSentence("populusque", ["populus", "+que"]));
    expect(words).toMatchObject([{ text: "populusque", tokenIndexes: [0, 1] }]);
  });

  test("starts a line where the source has a line break", () => {
    const words = splitWrittenWords(createSentence("ab oris\nItaliam", ["ab", "oris", "Italiam"]));
    expect(words.map((word) => word.startsLine)).toEqual([false, false, true]);
  });

  test("splits a sentence without tokens at whitespace", () => {
    expect(splitIntoParts("Veni, vidi.", [])).toEqual([
      ["", "Veni,", ""],
      ["", "vidi.", ""],
    ]);
  });
});

describe("quoteTokens", () => {
  test("keeps the punctuation between consecutive words", () => {
    expect(quoteTokens(CAESAR_SENTENCE, [0, 1, 2])).toBe("Caesar, hostibus victis");
  });

  test("marks an interruption with an ellipsis", () => {
    expect(quoteTokens(CAESAR_SENTENCE, [0, 6, 7])).toBe("Caesar … profectus est");
  });

  test("omits an enclitic that is not among the tokens", () => {
    expect(quoteTokens(createSentence("populusque", ["populus", "+que"]), [0])).toBe("populus");
  });
});
