// The production entry point.
import { Worker } from "node:worker_threads";
import closeWithGrace from "close-with-grace";
import { createRemoteModel } from "./model/model-channel";
import { modelSettingsSchema } from "./model/model-settings";
import { createServer } from "./server";
import { exitWithStartupError, parseSettings, serverSettingsSchema } from "./settings";

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startServer(): Promise<void> {
  const settings = parseSettings(serverSettingsSchema.and(modelSettingsSchema), process.env);
  const modelThread = new Worker(new URL("model-thread.js", import.meta.url), {
    workerData: settings,
  });
  const { app } = await createServer({
    settings,
    model: createRemoteModel(settings.MODEL_NAME, modelThread),
    maxModelConcurrency: settings.MODEL_MAX_CONCURRENCY,
    receiptVerifier: null,
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err }) => {
    if (err) app.log.error({ err }, "Uncaught error");
    await app.close();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

await startServer().catch(exitWithStartupError);
