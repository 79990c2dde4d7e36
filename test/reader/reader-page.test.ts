// Runs the page that the phone's WebView loads, from file:// with the network off.
import { readFile } from "node:fs/promises";
import { chromium } from "@playwright/test";
import { afterAll, describe, expect, test } from "vitest";
import { countCharacterErrors } from "../../bench/reader/character-errors";
import { generatePhoto } from "../../dev/photo-generator/generate-photo";
import { SAMPLE_TEXTS } from "../../dev/samples";
import { getChromiumLaunchOptions } from "../../dev/tools/chromium";
import { getPassageText, openReaderPage } from "../../dev/tools/reader-page";

const LATIN_SAMPLE = SAMPLE_TEXTS.find(({ name }) => name === "seneca-friendship");
const GREEK_SAMPLE = SAMPLE_TEXTS.find(({ name }) => name === "aesop-lion-mouse");
/** A JPEG APP1 segment, little-endian, whose one tag is orientation 2: mirrored. */
const MIRRORING_EXIF_SEGMENT = Buffer.from(
  "ffe1002245786966000049492a0008000000010012010300010000000200000000000000",
  "hex",
);

const browser = await chromium.launch(getChromiumLaunchOptions());
const readerPage = await openReaderPage(browser);
afterAll(() => browser.close());

function loadSamplePhoto({ name }) {
  return readFile(new URL(`../../dev/samples/photos/${name}.jpg`, import.meta.url));
}

async function recognizePage(photo, language) {
  return (await readerPage.readPhoto(photo, language)).at(-1).page;
}

/** Returns the photo of `sample` as it looks with the CSS `style`. */
async function transformSamplePhoto(sample, style, deviceScaleFactor = 1) {
  const page = await browser.newPage({
    viewport: { width: 1800, height: 1800 },
    deviceScaleFactor,
  });
  const source = `data:image/jpeg;base64,${(await loadSamplePhoto(sample)).toString("base64")}`;
  await page.setContent(`<body style="margin: 225px 0"><img style="${style}" src="${source}">`);
  const photo = await page.screenshot({ type: "jpeg", quality: 90 });
  await page.close();
  return photo;
}

function getErrorRate(page, { sourceText }) {
  return countCharacterErrors(getPassageText(page), sourceText) / sourceText.length;
}

test.each(SAMPLE_TEXTS)("reads the photo of $name exactly", async (sample) => {
  const page = await recognizePage(await loadSamplePhoto(sample));
  const { language, title, author } = sample;
  expect(getPassageText(page)).toBe(sample.sourceText);
  expect(page).toMatchObject({ language, title, author, isBlurred: false });
});

describe("a recognized page", async () => {
  const messages = await readerPage.readPhoto(await loadSamplePhoto(GREEK_SAMPLE));
  const { page } = messages.at(-1);

  test("keeps the Italian notes among its lines", () => {
    expect(page.lines.at(-1).role).toBe("other");
    expect(page.lines.flatMap(({ words }) => words.map(({ text }) => text))).toContain("soggetto");
  });

  test("has every word's box inside its image", () => {
    for (const { box } of page.lines.flatMap(({ words }) => words)) {
      expect(Math.min(box.left, box.top, box.width)).toBeGreaterThan(0);
      expect(box.left + box.width).toBeLessThanOrEqual(page.image.width);
      expect(box.top + box.height).toBeLessThanOrEqual(page.image.height);
    }
  });

  test("follows progress that rises to 1", () => {
    const fractions = messages.slice(0, -1).map(({ fraction }) => fraction);
    expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
    expect(fractions.at(-1)).toBeCloseTo(1);
  });
});

test.each([
  ["verse", "facing-page", "phone", LATIN_SAMPLE],
  ["exercises", "desk", "phone", GREEK_SAMPLE],
  ["columns", "none", "phone", LATIN_SAMPLE],
  ["justified", "none", "hard", GREEK_SAMPLE],
])(
  "reads the layout %s with surroundings %s at tier %s",
  async (layout, surroundings, tier, sample) => {
    const photo = await generatePhoto(browser, {
      ...sample,
      seed: 5,
      font: "Literata",
      layout,
      surroundings,
      tier,
    });
    expect(getErrorRate(await recognizePage(photo), sample)).toBeLessThan(0.015);
  },
);

test.each([90, 180, 270])("reads a photo rotated by %i degrees", async (degrees) => {
  const photo = await transformSamplePhoto(GREEK_SAMPLE, `rotate: ${degrees}deg`);
  expect(getErrorRate(await recognizePage(photo), GREEK_SAMPLE)).toBeLessThan(0.01);
});

// The reader undoes any rotation by itself, so only a mirrored photo shows that EXIF is applied.
test("applies the EXIF orientation", async () => {
  const mirrored = await transformSamplePhoto(LATIN_SAMPLE, "scale: -1 1");
  const photo = Buffer.concat([
    mirrored.subarray(0, 2),
    MIRRORING_EXIF_SEGMENT,
    mirrored.subarray(2),
  ]);
  expect(getErrorRate(await recognizePage(photo), LATIN_SAMPLE)).toBeLessThan(0.01);
});

test("reads a photo of 52 megapixels", async () => {
  const photo = await transformSamplePhoto(LATIN_SAMPLE, "", 4);
  expect(getErrorRate(await recognizePage(photo), LATIN_SAMPLE)).toBeLessThan(0.01);
});

test("reports a blurred photo", async () => {
  const page = await recognizePage(await transformSamplePhoto(LATIN_SAMPLE, "filter: blur(5px)"));
  expect(page.isBlurred).toBe(true);
});

test("finds no lines in a photo without text", async () => {
  const page = await recognizePage(await transformSamplePhoto(LATIN_SAMPLE, "filter: contrast(0)"));
  expect(page).toMatchObject({ lines: [], title: "", author: "", isBlurred: false });
});

test("reports a file that is no image", async () => {
  expect(await readerPage.readPhoto(Buffer.from("%PDF-1.7"))).toEqual([{ type: "invalid_image" }]);
});
