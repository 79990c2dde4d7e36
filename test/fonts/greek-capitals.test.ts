import { readFile } from "node:fs/promises";
import { chromium } from "@playwright/test";
import { afterAll, expect, test } from "vitest";
import { getChromiumLaunchOptions } from "../../dev/tools/chromium";
import { ANCIENT_FONTS } from "../../mobile/lib/theme/theme";

const CAPITALS = [..."ἈἌἎἘἙἜἩἮἸἽὉὍὙὝὩὯᾯῬΈΏ"];

const browser = await chromium.launch(getChromiumLaunchOptions());
afterAll(() => browser.close());

// A phone clips what a glyph draws left of the start of its line; a browser does not.
test.each(Object.values(ANCIENT_FONTS))("no Greek capital overhangs in %s", async (fontName) => {
  const base64 = await readFile(`mobile/assets/fonts/${fontName}.ttf`, "base64");
  const page = await browser.newPage();
  const overhangingCapitals = await page.evaluate(
    async ({ base64, capitals }) => {
      document.fonts.add(
        await new FontFace("Tested", `url(data:font/ttf;base64,${base64})`).load(),
      );
      const context = new OffscreenCanvas(1, 1).getContext("2d");
      context.font = "1000px Tested";
      return capitals.filter((capital) => context.measureText(capital).actualBoundingBoxLeft > 0);
    },
    { base64, capitals: CAPITALS },
  );
  expect(overhangingCapitals).toEqual([]);
});
