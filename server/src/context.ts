import type { FastifyBaseLogger } from "fastify";
import type { ReceiptVerifier } from "./billing/receipt-verifier";
import type { Database } from "./db/database";
import type { JobQueue } from "./generation/job-queue";
import type { Mailer } from "./mail/mailer";
import type { ModelScheduler } from "./model/model-scheduler";
import type { ServerSettings } from "./settings";

/** The services that routes and the generation worker share. */
export type ServerContext = {
  settings: ServerSettings;
  database: Database;
  jobQueue: JobQueue;
  mailer: Mailer;
  modelScheduler: ModelScheduler;
  receiptVerifier: ReceiptVerifier | null;
  logger: FastifyBaseLogger;
};
