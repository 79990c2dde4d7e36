import { describe, expect, it } from "vitest";
import { createRecognizedPage } from "../../../../test/fixtures/recognized-page";
import { addPage, createCapturedPage, toggleLine } from "./captured-page";
import { findDoubtfulWords, resolveDoubtfulWord } from "./doubtful-words";

const PAGE = createRecognizedPage(["ef milites castra ?muni-", "verunt ?ef manserunt."]);
const TRANSCRIPT = addPage({ pages: [], text: "" }, createCapturedPage(PAGE, "page", "camera"));

const getSpellings = (transcript) => findDoubtfulWords(transcript).map((word) => word.span.text);

describe("findDoubtfulWords", () => {
  it("gives a hyphenated word both of its regions", () => {
    const [{ regions }] = findDoubtfulWords(TRANSCRIPT);
    expect(regions.map(({ word }) => word.text)).toEqual(["muni-", "verunt"]);
  });

  it("omits a word that was changed in the text", () => {
    const text = TRANSCRIPT.text.replace("muniverunt", "muniverant");
    expect(getSpellings({ ...TRANSCRIPT, text })).toEqual(["ef"]);
  });

  it("omits the words of a line that is left out", () => {
    expect(getSpellings(toggleLine(TRANSCRIPT, "page", 0))).toEqual(["ef"]);
  });
});

describe("resolveDoubtfulWord", () => {
  const [, doubtfulWord] = findDoubtfulWords(TRANSCRIPT);

  it("replaces only the doubtful occurrence", () => {
    expect(resolveDoubtfulWord(TRANSCRIPT, doubtfulWord, "et").text).toBe(
      "ef milites castra muniverunt et manserunt.",
    );
  });

  it("clears the doubt of a confirmed word", () => {
    expect(getSpellings(resolveDoubtfulWord(TRANSCRIPT, doubtfulWord, "ef"))).toEqual([
      "muniverunt",
    ]);
  });
});
