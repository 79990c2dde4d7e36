import type { FastifyInstance } from "fastify";
import { addAccountRoutes } from "./account/account-routes";
import { addAuthRoutes } from "./auth/auth-routes";
import { addSignInLinkPage } from "./auth/sign-in-link-page";
import { addBillingRoutes } from "./billing/billing-routes";
import type { ReceiptVerifier } from "./billing/receipt-verifier";
import type { ServerContext } from "./context";
import { startCleanup } from "./db/cleanup";
import { openDatabase } from "./db/database";
import { migrateDatabase } from "./db/migrate";
import { createJobQueue } from "./generation/job-queue";
import { startWorker } from "./generation/worker";
import { createApp, type LogStream } from "./http/app";
import { addHealthRoute } from "./http/health-route";
import { createRouter } from "./http/router";
import { createSmtpMailer } from "./mail/mailer";
import type { Model } from "./model/model";
import { createModelScheduler } from "./model/model-scheduler";
import { addCorrectionRoutes } from "./passages/correction-routes";
import { addPassageRoutes } from "./passages/passage-routes";
import { addQuizRoutes } from "./practice/quiz/quiz-routes";
import { addStudyRoute } from "./practice/study/study-route";
import { addTutorRoute } from "./practice/tutor/tutor-route";
import type { ServerSettings } from "./settings";
import { addSyncRoutes } from "./sync/sync-routes";

export type ServerOptions = {
  settings: ServerSettings;
  model: Model;
  maxModelConcurrency: number;
  /** With null, no purchase is accepted. */
  receiptVerifier: ReceiptVerifier | null;
  /** Defaults to standard output. */
  logStream?: LogStream;
};

export type Server = { app: FastifyInstance; context: ServerContext };

/** Migrates the database and starts the worker. The caller listens; `app.close()` stops everything. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { settings } = options;
  const database = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const jobQueue = createJobQueue(database);
  await migrateDatabase(database, jobQueue);

  const app = await createApp(settings, options.logStream);
  const context: ServerContext = {
    settings,
    database,
    jobQueue,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    modelScheduler: createModelScheduler(options.model, options.maxModelConcurrency),
    receiptVerifier: options.receiptVerifier,
    logger: app.log,
  };
  const worker = startWorker(context);
  const stopCleanup = startCleanup(context);
  app.addHook("preClose", () => worker.stop());
  app.addHook("onClose", async () => {
    stopCleanup();
    await database.$client.end();
  });

  const router = createRouter(app, database);
  addHealthRoute(router, context);
  addAuthRoutes(router, context);
  addAccountRoutes(router, context);
  addBillingRoutes(router, context);
  addSyncRoutes(router, context);
  addPassageRoutes(router, context, worker);
  addCorrectionRoutes(router, context);
  addStudyRoute(router, context);
  addTutorRoute(router, context);
  addQuizRoutes(router, context);
  addSignInLinkPage(app, settings.APP_VERIFY_URL);
  return { app, context };
}
