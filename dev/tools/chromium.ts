import which from "which";

/** Playwright launch options for the installed Chromium: `CHROMIUM_PATH`, or the one on PATH. */
export function getChromiumLaunchOptions(): { executablePath: string } {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync("chromium", { nothrow: true });
  if (!executablePath) throw new Error('"chromium" is not on PATH and CHROMIUM_PATH is not set');
  return { executablePath };
}
