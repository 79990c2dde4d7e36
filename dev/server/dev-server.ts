import { once } from "node:events";
import { createServer as createTcpServer } from "node:net";
import { createVendorModel } from "@chiosa/server/model/vendor-model";
import { createServer } from "@chiosa/server/server";
import { SettingsError } from "@chiosa/server/settings";
import cors from "@fastify/cors";
import { addSwitchRoutes, createSwitchableModel } from "./apply-switches";
import { LOOPBACK_ADDRESS, type DevSettings } from "./dev-settings";
import { startInbox } from "./inbox";
import { claimDatabaseIfEmpty, ensureDatabase } from "./local-database";
import { localReceiptVerifier } from "./local-receipt-verifier";
import { seedTestLogins } from "./seed-test-logins";
import { DEFAULT_SERVER_SWITCHES } from "./switches";

const STAND_IN_CONCURRENCY = 64;
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export type DevServer = { hasTestLogins: boolean; stop(): Promise<void> };

export async function assertPortIsFree(variable: string, port: number): Promise<void> {
  const server = createTcpServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, "listening").catch(() => {
    throw new SettingsError(`Port ${port} is not available: set ${variable} to a free port.`);
  });
  await once(server.close(), "close");
}

/** Starts the mail inbox and the real API server, with the stand-ins handed in. */
export async function startDevServer(settings: DevSettings): Promise<DevServer> {
  const { ports } = settings;
  for (const variable of ["PORT", "INBOX_PORT", "SMTP_PORT"] as const)
    await assertPortIsFree(variable, ports[variable]);
  await ensureDatabase(settings.server.DATABASE_URL);
  const hasTestLogins = await claimDatabaseIfEmpty(settings.server.DATABASE_URL);

  const switches = { ...DEFAULT_SERVER_SWITCHES };
  const { app, context } = await createServer({
    settings: settings.server,
    model: createSwitchableModel(settings.model && createVendorModel(settings.model), switches),
    maxModelConcurrency: settings.model?.MODEL_MAX_CONCURRENCY ?? STAND_IN_CONCURRENCY,
    receiptVerifier: localReceiptVerifier,
  });
  await app.register(cors, { origin: LOOPBACK_ORIGIN, methods: "*", maxAge: 3600 });
  addSwitchRoutes(app, switches);
  if (hasTestLogins) await seedTestLogins(context.database);

  const stopInbox = await startInbox(ports);
  await app.listen({ host: settings.server.HOST, port: ports.PORT });

  return {
    hasTestLogins,
    async stop() {
      await app.close();
      await stopInbox();
    },
  };
}
