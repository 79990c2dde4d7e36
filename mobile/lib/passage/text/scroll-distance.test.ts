import { expect, test } from "vitest";
import { getScrollDistance } from "./scroll-distance";

const VIEWPORT = { top: 100, bottom: 400 };

test("does not scroll when every highlighted word is visible", () => {
  expect(getScrollDistance({ top: 200, bottom: 240 }, { top: 150, bottom: 300 }, VIEWPORT)).toBe(0);
});

test("scrolls down until the last highlighted word is visible", () => {
  expect(getScrollDistance({ top: 500, bottom: 540 }, { top: 450, bottom: 600 }, VIEWPORT)).toBe(
    200,
  );
});

test("scrolls up until the first highlighted word is visible", () => {
  expect(getScrollDistance({ top: 100, bottom: 140 }, { top: 20, bottom: 140 }, VIEWPORT)).toBe(
    -80,
  );
});

test("keeps the selected word visible when the highlighted words do not fit", () => {
  expect(getScrollDistance({ top: 700, bottom: 740 }, { top: 100, bottom: 740 }, VIEWPORT)).toBe(
    340,
  );
});
