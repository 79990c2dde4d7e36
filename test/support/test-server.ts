import type { ServerContext } from "@chiosa/server/context";
import { createServer, type ServerOptions } from "@chiosa/server/server";
import { parseSettings, serverSettingsSchema } from "@chiosa/server/settings";
import { localReceiptVerifier } from "../../dev/server/local-receipt-verifier";
import type { Api } from "../../mobile/lib/services/api";
import { createHttpApi } from "../../mobile/lib/services/http-api";
import { startSmtpInbox, type SmtpInbox } from "./smtp-inbox";
import { createTestDatabase } from "./test-database";
import { createTestModel } from "./test-model";
import { insertTestUser, type TestUser } from "./test-user";

export type TestServerOptions = Partial<
  Pick<ServerOptions, "model" | "maxModelConcurrency" | "receiptVerifier">
> & {
  /** Overrides server settings. */
  environment?: Record<string, string>;
};

export type TestServer = {
  url: string;
  context: ServerContext;
  inbox: SmtpInbox;
  logLines: string[];
  /** A client without a token. */
  publicApi: Api;
  createApi(token: string): Api;
  createUser(options?: { isPlus?: boolean; email?: string }): Promise<TestUser>;
  close(): Promise<void>;
};

export const TEST_ENVIRONMENT = {
  // Test files run in parallel and share PostgreSQL's default of 100 connections.
  DATABASE_POOL_SIZE: "3",
  MAIL_FROM: "Chiosa <accesso@chiosa.test>",
  PUBLIC_URL: "https://api.chiosa.test",
  HOST: "127.0.0.1",
  PORT: "0",
};

/** Starts the real server in this process, with a throwaway database and SMTP inbox. */
export async function startTestServer({
  environment,
  ...options
}: TestServerOptions = {}): Promise<TestServer> {
  const database = await createTestDatabase();
  const inbox = await startSmtpInbox();
  const logLines: string[] = [];
  const settings = parseSettings(serverSettingsSchema, {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    ...environment,
  });
  const { app, context } = await createServer({
    settings,
    model: createTestModel(),
    maxModelConcurrency: 64,
    receiptVerifier: localReceiptVerifier,
    logStream: { write: (line) => logLines.push(line) },
    ...options,
  });
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });

  return {
    url,
    context,
    inbox,
    logLines,
    publicApi: createHttpApi(url, null),
    createApi: (token) => createHttpApi(url, token),
    createUser: (userOptions) => insertTestUser(context.database, url, userOptions),
    async close() {
      await app.close();
      await inbox.close();
      await database.drop();
    },
  };
}
