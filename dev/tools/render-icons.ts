// Renders the app icon and the splash image from the owl's drawing.
import { join } from "node:path";
import { chromium } from "playwright-core";
import { drawOwl } from "@/lib/components/owl-drawing";
import { LIGHT_PALETTE } from "@/lib/theme/palettes";
import { getChromiumLaunchOptions } from "./chromium";

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = join(import.meta.dirname, "../../mobile/assets/images");
const IMAGES = [
  { fileName: "icon.png", padding: 120, background: LIGHT_PALETTE.accentSoft },
  // Android masks everything outside the central two thirds.
  { fileName: "adaptive-icon.png", padding: 262, background: "transparent" },
  { fileName: "splash-icon.png", padding: 60, background: "transparent" },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, padding, background } of IMAGES) {
    await page.setContent(
      `<body style="margin: ${padding - 20}px ${padding}px 0; background: ${background}">${drawOwl("attentive")}</body>`,
    );
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, fileName),
      omitBackground: background === "transparent",
    });
  }
  await browser.close();
}

void renderIcons();
