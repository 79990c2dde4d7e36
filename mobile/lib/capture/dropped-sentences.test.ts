import { describe, expect, it } from "vitest";
import { LONG_SENTENCE_PASSAGE } from "../../../test/fixtures/long-sentence";
import { findDroppedSentences } from "./dropped-sentences";

function createPassage({ sentence = {}, ...overrides }) {
  const createSentence = (id, original) => ({
    id,
    original,
    translationCorrection: null,
    wordCorrections: [],
  });
  return {
    language: "la",
    sentences: [
      createSentence("first", "Caesar venit."),
      { ...createSentence("second", "Galli fugiunt."), ...sentence },
    ],
    studyAttempts: [],
    tutorMessages: [],
    ...overrides,
  };
}

const findDroppedIds = (passage, sourceText) =>
  findDroppedSentences(passage, { language: "la", sourceText }).map(({ id }) => id);

describe("findDroppedSentences", () => {
  it.each([
    ["an attempt", { studyAttempts: [{ sentenceId: "second" }] }],
    ["a chat", { tutorMessages: [{ sentenceId: "second" }] }],
    ["a corrected translation", { sentence: { translationCorrection: "I Galli scappano." } }],
    ["a corrected word", { sentence: { wordCorrections: [{ tokenIndex: 0 }] } }],
  ])("reports a changed sentence with %s", (_, work) => {
    expect(findDroppedIds(createPassage(work), "Caesar venit. Galli manent.")).toEqual(["second"]);
  });

  it("ignores a changed sentence without work", () => {
    expect(findDroppedIds(createPassage({}), "Caesar venit. Galli manent.")).toEqual([]);
  });

  it("ignores a sentence that only moved", () => {
    const passage = createPassage({ studyAttempts: [{ sentenceId: "second" }] });
    expect(findDroppedIds(passage, "Galli fugiunt. Nox est.")).toEqual([]);
  });

  it("ignores the parts of an unchanged sentence that the server cut", () => {
    const passage = { ...LONG_SENTENCE_PASSAGE, studyAttempts: [{ sentenceId: "sentence-0" }] };
    expect(findDroppedIds(passage, `${passage.sourceText} Dies venit.`)).toEqual([]);
  });
});
