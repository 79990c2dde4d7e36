// Starts the dev API and the mail inbox without the app.
import { exitWithStartupError } from "@chiosa/server/settings";
import { startDevServer } from "./dev-server";
import { loadDevSettings } from "./dev-settings";
import { waitForStopSignal } from "./stop-signal";
import { printSummary } from "./summary";

async function runServer(): Promise<void> {
  const settings = loadDevSettings();
  const server = await startDevServer(settings);
  const stopSignal = waitForStopSignal();
  printSummary(settings, server);
  await stopSignal;
  await server.stop();
}

await runServer().catch(exitWithStartupError);
