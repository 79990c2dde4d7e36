import type { Construction } from "@chiosa/contract";
import { expect, test } from "vitest";
import { createConstruction, createSentence } from "../../../../test/fixtures/sentences";
import { assignUnderlineLanes } from "./underline-lanes";
import { splitWrittenWords } from "./written-words";

const WORDS = splitWrittenWords(createSentence("a b c d e", ["a", "b", "c", "d", "e"]));

/** One string a word, one character a lane: the type's initial, "." for a gap, " " if unused. */
function drawLanes(...constructions: Construction[]) {
  return assignUnderlineLanes(WORDS, constructions).map((lanes) =>
    lanes
      .map((segment) => {
        if (segment === null) return " ";
        return segment.isGap ? "." : segment.construction.type[0];
      })
      .join(""),
  );
}

test("disjoint constructions share the first lane", () => {
  expect(
    drawLanes(createConstruction("relativa", [0, 1]), createConstruction("finale", [3, 4])),
  ).toEqual(["r", "r", "", "f", "f"]);
});

test("a nested construction is drawn above the one that contains it", () => {
  expect(
    drawLanes(createConstruction("finale", [0, 1, 2, 3]), createConstruction("relativa", [1, 2])),
  ).toEqual([" f", "rf", "rf", " f", ""]);
});

test("an interrupted construction has gaps under the words that interrupt it", () => {
  expect(drawLanes(createConstruction("infinitiva", [0, 3]))).toEqual(["i", ".", ".", "i", ""]);
});

test("overlapping constructions get different lanes", () => {
  expect(
    drawLanes(createConstruction("relativa", [0, 1]), createConstruction("finale", [1, 2, 3])),
  ).toEqual(["r", "rf", " f", " f", ""]);
});
