import { expect, test } from "vitest";
import { createLetters, createRectangle, drawImage } from "../../../test/reader/drawing";
import { findGlyphs } from "../layout/glyph-chains";
import { findTextLines } from "../layout/text-lines";
import { straightenPage } from "./straighten-page";
import { findTextAngle } from "./text-angle";

const LETTERS = [200, 260, 320, 380, 440].flatMap((baseline) => createLetters(100, baseline, 60));

test.each([0, 7, -20, 90])("findTextAngle finds lines that run at %i degrees", (degrees) => {
  const angle = (degrees * Math.PI) / 180;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const glyphs = LETTERS.map(({ left, top }) =>
    createRectangle(left * cosine - top * sine, left * sine + top * cosine, 18, 18),
  );
  expect(findTextAngle(glyphs)).toBeCloseTo(angle);
});

test.each([
  ["curl", (x) => 60 * (x / 1300) ** 4],
  ["perspective", (x, y) => ((y - 300) * x) / 8000],
])("straightenPage levels the baselines of a page with %s", (_, getShift) => {
  const warpedLetters = LETTERS.map(({ left, top }) =>
    createRectangle(left, top + Math.round(getShift(left, top)), 16, 20),
  );
  const lines = findTextLines(findGlyphs(straightenPage(drawImage(1400, 600, warpedLetters))));

  expect(lines).toHaveLength(5);
  const deviations = lines.flatMap((line) =>
    line.glyphs.map(({ bottom }) => Math.abs(bottom - line.bottom)),
  );
  expect(Math.max(...deviations)).toBeLessThanOrEqual(2);
});

test("straightenPage returns null for blank paper", () => {
  expect(straightenPage(drawImage(400, 300, []))).toBeNull();
});
