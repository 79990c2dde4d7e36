// `npm run dev`: the database, the API, the mail inbox and the Expo app.
import { exitWithStartupError } from "@chiosa/server/settings";
import { assertPortIsFree, startDevServer } from "../server/dev-server";
import { loadDevSettings } from "../server/dev-settings";
import { waitForStopSignal } from "../server/stop-signal";
import { printSummary } from "../server/summary";
import { startExpo } from "./expo-process";
import { findLanAddress } from "./lan-address";

async function runDevelopment(): Promise<void> {
  const settings = loadDevSettings();
  const appPort = settings.ports.APP_PORT;
  const host = settings.isLan ? findLanAddress() : "localhost";
  await assertPortIsFree("APP_PORT", appPort);

  const server = await startDevServer(settings);
  const expo = startExpo(settings, host);
  void waitForStopSignal().then(() => expo.stop());
  if (await expo.waitUntilReady()) {
    printSummary(settings, server, [
      ["App", `http://localhost:${appPort}`],
      ["Phone", settings.isLan ? `exp://${host}:${appPort}` : "off (npm run dev -- --lan)"],
    ]);
  }
  // In a terminal Expo reads Ctrl-C itself, so its exit is what ends the session.
  process.exitCode = await expo.exitCode;
  await server.stop();
}

await runDevelopment().catch(exitWithStartupError);
