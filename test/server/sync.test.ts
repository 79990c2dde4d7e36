import { randomUUID } from "node:crypto";
import { CHANGE_PAGE_SIZE } from "@chiosa/server/sync/sync-routes";
import { beforeEach, expect, test } from "vitest";
import { submitPassage, type TestUser } from "../support/test-user";
import { setUpTestServer } from "../support/vitest-server";

const { server } = await setUpTestServer();

let api: TestUser["api"];
beforeEach(async () => {
  ({ api } = await server.createUser());
});

function createDraft(fields = {}) {
  return submitPassage(api, { generate: false, ...fields });
}

function renamePassage(id: string, title: string, mutationId = randomUUID()) {
  return api.updatePassage({ params: { id }, body: { mutationId, title } });
}

/** A device's copy of the titles, kept up to date from the change feed. */
function createReplica() {
  const titles = new Map<string, string>();
  let since = 0;
  async function pullChanges() {
    const page = await api.listChanges({ query: { since } });
    for (const { id, title } of page.passages) titles.set(id, title);
    for (const id of page.deletedIds) titles.delete(id);
    since = page.revision;
    if (page.hasMore) await pullChanges();
  }
  return { titles, pullChanges };
}

test("the feed lists only what changed after the revision", async () => {
  const [renamed, deleted, untouched] = [
    await createDraft(),
    await createDraft(),
    await createDraft(),
  ];
  await renamePassage(renamed.id, "Nuovo");
  await api.deletePassage({ params: { id: deleted.id } });
  expect(await api.listChanges({ query: { since: untouched.revision } })).toMatchObject({
    passages: [{ id: renamed.id, title: "Nuovo" }],
    deletedIds: [deleted.id],
    hasMore: false,
  });
});

test("a repeated create returns the existing passage", async () => {
  const draft = await createDraft({ title: "Primo" });
  expect(await createDraft({ id: draft.id, title: "Secondo" })).toEqual(draft);
});

test("a repeated rename does not undo a later one", async () => {
  const { id } = await createDraft();
  const mutationId = randomUUID();
  await renamePassage(id, "Primo", mutationId);
  await renamePassage(id, "Secondo");
  expect((await renamePassage(id, "Primo", mutationId)).title).toBe("Secondo");
});

test("a repeated create does not resurrect a deleted passage", async () => {
  const { id } = await createDraft();
  await api.deletePassage({ params: { id } });
  await expect(createDraft({ id })).rejects.toMatchObject({ code: "not_found" });
});

test("a delete that arrives before its create still applies", async () => {
  const id = randomUUID();
  await api.deletePassage({ params: { id } });
  await expect(createDraft({ id })).rejects.toMatchObject({ code: "not_found" });
});

test("an offline draft keeps its creation time", async () => {
  const createdAt = "2025-10-01T08:00:00.000Z";
  expect(await createDraft({ createdAt })).toMatchObject({ createdAt });
});

test.each(["0000-01-01T00:00:00Z", "9999-01-01T00:00:00Z"])(
  "the creation time %s is replaced",
  async (createdAt) => {
    const startTime = Date.now();
    const storedTime = Date.parse((await createDraft({ createdAt })).createdAt);
    expect(storedTime).toBeGreaterThanOrEqual(startTime);
    expect(storedTime).toBeLessThanOrEqual(Date.now());
  },
);

test("a device ahead of a restored database gets the feed from the start", async () => {
  const draft = await createDraft();
  expect(await api.listChanges({ query: { since: 2 ** 40 } })).toMatchObject({
    passages: [draft],
    revision: draft.revision,
  });
});

test("paging delivers every passage", async () => {
  const drafts = await Promise.all(
    Array.from({ length: CHANGE_PAGE_SIZE + 5 }, () => createDraft()),
  );
  await api.deletePassage({ params: { id: drafts[0]!.id } });
  const replica = createReplica();
  await replica.pullChanges();
  expect(replica.titles.size).toBe(drafts.length - 1);
});

test("a device that polls during concurrent writes misses no change", async () => {
  const replica = createReplica();
  const expectedTitles = new Map<string, string>();
  async function writePassages() {
    for (let index = 0; index < 30; index++) {
      const { id } = await createDraft();
      if (index % 2 === 0) await api.deletePassage({ params: { id } });
      else expectedTitles.set(id, (await renamePassage(id, `Versione ${index}`)).title);
    }
  }

  let isWriting = true;
  const writes = Promise.all([writePassages(), writePassages(), writePassages()]).finally(
    () => (isWriting = false),
  );
  while (isWriting) await replica.pullChanges();
  await writes;
  await replica.pullChanges();
  expect(replica.titles).toEqual(expectedTitles);
});
