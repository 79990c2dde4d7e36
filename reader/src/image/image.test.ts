import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { createLetters, createRectangle, drawImage } from "../../../test/reader/drawing";
import { eraseBackgroundTexture } from "./background";
import { findComponents } from "./components";
import { cropImage } from "./gray-image";
import { flattenLighting } from "./lighting";

describe("findComponents", () => {
  test("joins the two arms of a U", () => {
    const image = drawImage(10, 10, [
      createRectangle(1, 1, 2, 8),
      createRectangle(7, 1, 2, 8),
      createRectangle(1, 7, 8, 2),
    ]);
    expect(findComponents(image, 128)).toMatchObject([
      { left: 1, top: 1, right: 9, bottom: 9, area: 40 },
    ]);
  });

  test("assigns each dark pixel to exactly one component", () => {
    const property = fc.property(
      fc.uint8ClampedArray({ minLength: 144, maxLength: 144 }),
      (pixels) => {
        const components = findComponents({ width: 12, height: 12, pixels }, 128);
        const totalArea = components.reduce((sum, { area }) => sum + area, 0);
        expect(totalArea).toBe(pixels.filter((value) => value < 128).length);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

test("cropImage is white outside the image", () => {
  const image = drawImage(1, 1, [createRectangle(0, 0, 1, 1)]);
  expect([...cropImage(image, createRectangle(-1, 0, 3, 2)).pixels]).toEqual([
    255, 0, 255, 255, 255, 255,
  ]);
});

test("flattenLighting removes a shadow and keeps the letters in it", () => {
  const shadow = { ...createRectangle(300, 0, 300, 90), brightness: 90 };
  const image = drawImage(600, 90, [shadow, ...createLetters(40, 50, 25)]);
  expect(findComponents(flattenLighting(image), 128)).toHaveLength(25);
});

test("eraseBackgroundTexture erases wood grain and keeps the letters beside it", () => {
  const grain = Array.from({ length: 300 }, (_, y) => ({
    ...createRectangle(0, y, 900, 1),
    brightness: 100 + ((y * 5) % 150),
  }));
  const image = drawImage(1920, 300, [...grain, ...createLetters(1000, 150, 40)]);
  eraseBackgroundTexture(image);
  expect(findComponents(image, 200)).toHaveLength(40);
});
