import { expect, test } from "vitest";
import { createSentence } from "../../../test/fixtures/sentences";
import {
  buildReadingRows,
  countSkippedSentences,
  findRowIndex,
  type ReadingRow,
} from "./reading-rows";

const SENTENCES = [0, 1, 2].map((index) => createSentence("a".repeat(250), [], { index }));
const PASSAGE = {
  sentences: SENTENCES,
  sourceText: SENTENCES.map(({ original }) => original).join(" "),
};

function summarizeRows(rows: ReadingRow[]) {
  return rows.map((row) => `${row.kind} ${row.sentences.map(({ index }) => index).join(",")}`);
}

test("a narrow whole-text view lists the original before the translation", () => {
  expect(summarizeRows(buildReadingRows(PASSAGE, "whole", false))).toEqual([
    "original 0,1",
    "original 2",
    "translation 0,1",
    "translation 2",
  ]);
});

test("a wide whole-text view has one row a paragraph", () => {
  expect(summarizeRows(buildReadingRows(PASSAGE, "whole", true))).toEqual([
    "parallel 0,1",
    "parallel 2",
  ]);
});

test("a sentence is found in the row of its original", () => {
  expect(findRowIndex(buildReadingRows(PASSAGE, "whole", false), 2)).toBe(1);
});

test("a sentence index out of range falls back to the first row", () => {
  expect(findRowIndex(buildReadingRows(PASSAGE, "sentences", false), 9)).toBe(0);
});

test("a sentence that starts a line of the source starts a paragraph", () => {
  const sentences = ["Veni.", "Vidi.", "Vici."].map((text, index) =>
    createSentence(text, [], { index }),
  );
  const rows = buildReadingRows({ sentences, sourceText: "Veni. Vidi.\nVici." }, "whole", true);
  expect(summarizeRows(rows)).toEqual(["parallel 0,1", "parallel 2"]);
});

test.each([
  ["sentences", 3, 0],
  ["sentences", 15, 15],
  ["sentences", 20, 0],
  ["whole", 15, 0],
] as const)(
  "the %s view of 20 sentences opened at index %i skips %i",
  (view, initialIndex, expected) => {
    const sentences = Array.from({ length: 20 }, (_, index) =>
      createSentence("Veni.", [], { index }),
    );
    expect(countSkippedSentences(sentences, view, initialIndex)).toBe(expected);
  },
);
