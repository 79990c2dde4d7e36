import { expect, test } from "vitest";
import { createLetters, createRectangle } from "../../../test/reader/drawing";
import { sortInReadingOrder } from "./reading-order";
import { findTextLines } from "./text-lines";

function findLineStarts(glyphs) {
  return sortInReadingOrder(findTextLines(glyphs)).map(({ left, bottom }) => [left, bottom]);
}

test("a row of accents is not a line", () => {
  const accents = [0, 12, 24, 36].map((left) => createRectangle(left, 68, 8, 9));
  expect(findLineStarts([...createLetters(0, 100, 20), ...accents])).toEqual([[0, 100]]);
});

test("a stretched word space does not split a line", () => {
  const glyphs = [
    ...createLetters(0, 100, 8),
    ...createLetters(260, 100, 7),
    ...createLetters(0, 160, 20),
  ];
  expect(findLineStarts(glyphs)).toEqual([
    [0, 100],
    [0, 160],
  ]);
});

test("a last line of two letters is kept", () => {
  expect(findLineStarts([...createLetters(0, 100, 20), ...createLetters(0, 160, 2)])).toHaveLength(
    2,
  );
});

test("the left column is read before the right one", () => {
  const starts = [0, 460].flatMap((left) =>
    [100, 160, 220, 280].map((baseline) => [left, baseline]),
  );
  const glyphs = starts.flatMap(([left, baseline]) => createLetters(left, baseline, 20));
  expect(findLineStarts(glyphs)).toEqual(starts);
});
