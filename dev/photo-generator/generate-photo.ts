import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import type { Browser } from "playwright-core";
import { createCameraScene } from "./camera-scene";
import { PHOTO_SIZE, type PhotoOptions } from "./photo-options";
import { createRandom } from "./random";
import { createTextbookPage } from "./textbook-page";

const LITERATA_PATH = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf",
);

/** The share of the photo that the page fills. */
const PAGE_FRACTIONS = { none: 0.96, "facing-page": 0.8, desk: 0.82 };

/** Renders a JPEG that looks like a phone's photo of a textbook page. */
export async function generatePhoto(browser: Browser, options: PhotoOptions): Promise<Buffer> {
  const random = createRandom(options.seed);
  const fontUrl = `data:font/ttf;base64,${await readFile(LITERATA_PATH, "base64")}`;
  const page = await browser.newPage({ viewport: PHOTO_SIZE });
  await page.setContent(`<!doctype html>
    <style>@font-face { font-family: Literata; src: url(${fontUrl}); }</style>
    ${createCameraScene(createTextbookPage(options, random), options, random)}`);

  // Every length on the page is in em, so the font size scales the page to fit the photo.
  await page.locator(".book").evaluate(async (book: HTMLElement, pageFraction) => {
    await document.fonts.ready;
    const scale = Math.min(innerWidth / book.offsetWidth, innerHeight / book.offsetHeight);
    book.style.fontSize = `${scale * pageFraction}em`;
  }, PAGE_FRACTIONS[options.surroundings]);

  const jpeg = await page.screenshot({ type: "jpeg", quality: 62 });
  await page.close();
  return jpeg;
}
