// Regenerates dev/samples/photos.
import { writeFile } from "node:fs/promises";
import { chromium } from "playwright-core";
import { SAMPLE_TEXTS } from "../samples";
import { getChromiumLaunchOptions } from "../tools/chromium";
import { generatePhoto } from "./generate-photo";

async function writeSamplePhotos(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const [index, sample] of SAMPLE_TEXTS.entries()) {
    const jpeg = await generatePhoto(browser, {
      ...sample,
      seed: index + 11,
      font: "Literata",
      layout: index % 3 === 2 ? "ragged" : "justified",
      surroundings: "none",
      tier: "phone",
    });
    await writeFile(new URL(`../samples/photos/${sample.name}.jpg`, import.meta.url), jpeg);
  }
  await browser.close();
}

void writeSamplePhotos();
