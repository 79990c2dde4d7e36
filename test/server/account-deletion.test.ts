import { randomUUID } from "node:crypto";
import { generationRuns } from "@chiosa/server/db/schema";
import { computeSha256 } from "@chiosa/server/sha256";
import { expect, test } from "vitest";
import { insertPracticeRows } from "../support/practice-rows";
import { findTablesContaining } from "../support/test-database";
import { generateTestPassage, submitPassage } from "../support/test-user";
import { setUpTestServer } from "../support/vitest-server";
import { waitUntil } from "../support/wait-until";

const { server, model } = await setUpTestServer();
const { database } = server.context;

test("deleting an account mid-generation leaves no row or job of it", async () => {
  const { id, email, api } = await server.createUser();
  const receipt = JSON.stringify({ transactionId: "first", expiresAt: "2100-01-01T00:00:00Z" });
  await api.syncBilling({ body: { receipt } });
  await api.sendMagicLink({ body: { email } });
  await api.deletePassage({ params: { id: (await submitPassage(api, { generate: false })).id } });
  const ready = await generateTestPassage(api);
  await insertPracticeRows(database, ready);
  await api.updatePassage({
    params: { id: ready.id },
    body: { mutationId: randomUUID(), title: "Rosa" },
  });
  model.reset();
  model.pause();
  const generating = await submitPassage(api);
  const modelRequest = await waitUntil(() => model.requests[0]);
  const [run] = await database.select().from(generationRuns);

  await api.deleteAccount();
  await waitUntil(() => modelRequest!.signal.aborted);

  const identifiers = [
    id,
    email,
    computeSha256(id),
    computeSha256(email),
    ready.id,
    ready.sentences[0]!.id,
    generating.id,
    run!.id,
  ];
  for (const identifier of identifiers)
    expect(await findTablesContaining(database, identifier)).toEqual([]);
});

test("a token of a deleted account gets account_deleted, even after a new sign-up", async () => {
  const { email, api } = await server.createUser();
  await api.deleteAccount();
  await server.createUser({ email });
  await expect(api.getAccount()).rejects.toMatchObject({ code: "account_deleted" });
});

test("writes that race with the deletion succeed or get account_deleted", async () => {
  const { id, api } = await server.createUser({ isPlus: true });
  const results = await Promise.allSettled(
    Array.from({ length: 12 }, (_, index) =>
      index === 6 ? api.deleteAccount() : submitPassage(api),
    ),
  );
  for (const result of results) {
    if (result.status === "rejected") expect(result.reason.code).toBe("account_deleted");
  }
  expect(await findTablesContaining(database, id)).toEqual([]);
});

test("a classmate's copy of a passage survives the deletion", async () => {
  const [user, classmate] = [await server.createUser(), await server.createUser()];
  const { sourceText } = await generateTestPassage(user.api);
  const copy = await generateTestPassage(classmate.api, { sourceText });
  await user.api.deleteAccount();
  expect(await classmate.api.getPassage({ params: { id: copy.id } })).toEqual(copy);
});
