import { spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { openDatabase } from "@chiosa/server/db/database";
import { afterAll, afterEach, expect, onTestFinished, test } from "vitest";
import { createHttpApi } from "../../mobile/lib/services/http-api";
import { serveModel, startModelEndpoint } from "../support/model-endpoint";
import { buildServer, ROOT_DIRECTORY, startServerProcess } from "../support/server-process";
import { startSmtpInbox } from "../support/smtp-inbox";
import { createTestDatabase } from "../support/test-database";
import { createTestModel } from "../support/test-model";
import {
  generateTestPassage,
  insertTestUser,
  submitPassage,
  waitForGeneration,
} from "../support/test-user";
import { waitUntil } from "../support/wait-until";

buildServer();
const model = createTestModel();
const endpoint = await serveModel(model);
const inbox = await startSmtpInbox();
const testDatabase = await createTestDatabase();
const database = openDatabase(testDatabase.url, 1);

afterEach(() => model.reset());
afterAll(async () => {
  await Promise.all([endpoint.close(), inbox.close(), database.$client.end()]);
  await testDatabase.drop();
});

async function startProcess(urls = {}) {
  const server = await startServerProcess({
    database: testDatabase.url,
    smtp: inbox.url,
    model: endpoint.url,
    ...urls,
  });
  onTestFinished(async () => void (await server.stop("SIGKILL")));
  return server;
}

/** Returns once the passage is translated and its analysis is waiting for the model. */
async function startPausedGeneration(serverUrl: string) {
  const { api, token } = await insertTestUser(database, serverUrl);
  model.pause((request) => request.task !== "translation");
  const { id } = await submitPassage(api);
  await waitUntil(
    () => api.getPassage({ params: { id } }),
    ({ sentences }) => sentences.length > 0,
  );
  return { id, token };
}

test("npm start names each missing or invalid setting, without its value", () => {
  const { status, stderr } = spawnSync("npm start", {
    cwd: ROOT_DIRECTORY,
    shell: true,
    encoding: "utf8",
    env: { ...process.env, DATABASE_URL: "hunter2", SMTP_URL: "", MODEL_NAME: "" },
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(
    /DATABASE_URL: Expected a postgresql.*SMTP_URL: Required.*MODEL_NAME: Required/s,
  );
  expect(stderr).not.toContain("hunter2");
});

test("three processes that start together migrate an empty database and report healthy", async () => {
  const emptyDatabase = await createTestDatabase();
  onTestFinished(() => emptyDatabase.drop());
  const servers = await Promise.all(
    [1, 2, 3].map(() => startProcess({ database: emptyDatabase.url })),
  );
  for (const { url } of servers)
    expect(await createHttpApi(url, null).getHealth()).toEqual({ status: "ok" });
});

test("a process that lost its database reports unhealthy", async () => {
  const lostDatabase = await createTestDatabase();
  const { url } = await startProcess({ database: lostDatabase.url }).finally(() =>
    lostDatabase.drop(),
  );
  await expect(createHttpApi(url, null).getHealth()).rejects.toMatchObject({ code: "unavailable" });
});

test("twenty generations started at once on two processes end with four counted", async () => {
  const servers = await Promise.all([startProcess(), startProcess()]);
  const { api, token } = await insertTestUser(database, servers[0].url);
  const results = await Promise.allSettled(
    Array.from({ length: 20 }, (_, index) =>
      generateTestPassage(createHttpApi(servers[index % 2]!.url, token)),
    ),
  );

  const outcomes = results.map((result) =>
    result.status === "fulfilled" ? result.value.status : result.reason.code,
  );
  expect(outcomes.sort()).toEqual([...Array(16).fill("quota_exceeded"), ...Array(4).fill("ready")]);
  expect((await api.getAccount()).usage.count).toBe(4);
});

test("another process finishes the generation of a killed one", async () => {
  const killedServer = await startProcess();
  const { id, token } = await startPausedGeneration(killedServer.url);
  const api = createHttpApi((await startProcess()).url, token);
  await killedServer.stop("SIGKILL");
  model.reset();

  expect(await waitForGeneration(api, id)).toMatchObject({
    status: "ready",
    sentences: [{ index: 0 }, { index: 1 }],
  });
  expect((await api.getAccount()).usage.count).toBe(1);
});

test("SIGTERM exits with 0 and hands a running generation to the next start", async () => {
  const stoppedServer = await startProcess();
  const { id, token } = await startPausedGeneration(stoppedServer.url);
  expect(await stoppedServer.stop("SIGTERM")).toBe(0);
  model.reset();

  const nextServer = await startProcess();
  expect((await waitForGeneration(createHttpApi(nextServer.url, token), id)).status).toBe("ready");
  expect(nextServer.logLines.join()).not.toContain("lease expired");
});

test("SIGTERM lets an open request finish", async () => {
  const server = await startProcess();
  const { api } = await insertTestUser(database, server.url);
  const { id, sentences } = await generateTestPassage(api);
  model.reset();
  model.pause();
  const body = { id: randomUUID(), sentenceId: sentences[0]!.id, userText: "La ragazza" };
  const attempt = api.scoreTranslation({ params: { id }, body });
  await waitUntil(() => model.requests[0]);

  const exitCode = server.stop("SIGTERM");
  await waitUntil(
    () => api.getHealth().catch(() => null),
    (health) => health === null,
  );
  model.reset();
  expect((await attempt).id).toBe(body.id);
  expect(await exitCode).toBe(0);
});

test("a vendor error that quotes the prompt leaves no passage in the process's output", async () => {
  const failingEndpoint = await startModelEndpoint(({ messages }) => ({
    status: 400,
    error: { message: JSON.stringify(messages) },
  }));
  onTestFinished(() => failingEndpoint.close());
  const server = await startProcess({ model: failingEndpoint.url });
  await generateTestPassage((await insertTestUser(database, server.url)).api);
  await server.stop("SIGTERM");

  expect(server.logLines.join()).toContain("Generation failed");
  expect(server.logLines.join()).not.toContain("Puella");
});
