import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { parseSettings, serverSettingsSchema } from "@chiosa/server/settings";
import { afterAll, afterEach, expect, onTestFinished, test } from "vitest";
import { createHttpApi } from "../../mobile/lib/services/http-api";
import { createTestDatabase } from "../../test/support/test-database";
import { TEST_ENVIRONMENT } from "../../test/support/test-server";
import { generateTestPassage, submitPassage } from "../../test/support/test-user";
import { SAMPLE_TEXTS } from "../samples";
import { startDevServer } from "./dev-server";
import { claimDatabaseIfEmpty, ensureDatabase, queryOnce } from "./local-database";
import { DEFAULT_SERVER_SWITCHES } from "./switches";
import { TEST_LOGINS } from "./test-logins";

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

const database = await createTestDatabase();
const [PORT, APP_PORT, INBOX_PORT, SMTP_PORT] = await Promise.all([
  findFreePort(),
  findFreePort(),
  findFreePort(),
  findFreePort(),
]);
const url = `http://127.0.0.1:${PORT}`;
const devServer = await startDevServer({
  isLan: false,
  ports: { PORT, APP_PORT, INBOX_PORT, SMTP_PORT },
  server: parseSettings(serverSettingsSchema, {
    ...TEST_ENVIRONMENT,
    DATABASE_URL: database.url,
    SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
    LOG_LEVEL: "silent",
  }),
  model: null,
});

function setSwitches(switches: object) {
  return fetch(`${url}/dev/switches`, {
    method: "PUT",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(switches),
  });
}

async function signIn(name: string) {
  const body = TEST_LOGINS.find((login) => login.name === name)!;
  return createHttpApi(url, (await createHttpApi(url, null).signIn({ body })).token);
}

afterEach(() => setSwitches(DEFAULT_SERVER_SWITCHES));
afterAll(async () => {
  await devServer.stop();
  await database.drop();
});

test.each([
  ["empty", "free", 0, 0],
  ["samples", "free", 0, SAMPLE_TEXTS.length],
  ["quota", "free", 4, 0],
  ["plus", "plus", 0, SAMPLE_TEXTS.length],
])("the %s login has plan %s, %i used and %i passages", async (name, plan, count, passageCount) => {
  const api = await signIn(name);
  expect(await api.getAccount()).toMatchObject({ plan, usage: { count } });
  expect((await api.listChanges({ query: { since: 0 } })).passages).toHaveLength(passageCount);
});

test.each(["timeout", "invalidOutput"])(
  "the %s switch fails a text that is already ready",
  async (name) => {
    const api = await signIn("plus");
    const { language, sourceText } = SAMPLE_TEXTS[0]!;
    expect((await generateTestPassage(api, { language, sourceText })).status).toBe("ready");
    await setSwitches({ [name]: true });
    expect((await generateTestPassage(api, { language, sourceText })).status).toBe("failed");
  },
);

test.each([
  ["quotaExceeded", "quota_exceeded"],
  ["unauthorized", "unauthorized"],
])("the %s switch refuses a generation", async (name, code) => {
  const api = await signIn("plus");
  await setSwitches({ [name]: true });
  await expect(submitPassage(api)).rejects.toMatchObject({ code });
});

test("a database that dev found empty is still its own after migration", async () => {
  expect(await claimDatabaseIfEmpty(database.url)).toBe(true);
});

test("a database that already has tables is not claimed for test logins", async () => {
  const otherDatabase = await createTestDatabase();
  onTestFinished(() => otherDatabase.drop());
  await queryOnce(otherDatabase.url, "create table users (id integer)");
  expect(await claimDatabaseIfEmpty(otherDatabase.url)).toBe(false);
});

test("a missing PostgreSQL is reported in one line", async () => {
  const address = `127.0.0.1:${await findFreePort()}`;
  await expect(ensureDatabase(`postgresql://user:secret@${address}/chiosa`)).rejects.toMatchObject({
    message: `PostgreSQL is not running at ${address}: start it, or set DATABASE_URL.`,
  });
});
