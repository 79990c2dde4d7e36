import { randomUUID } from "node:crypto";
import { LIMITS, type Passage } from "@chiosa/contract";
import { beforeEach, expect, test } from "vitest";
import { getSearchIndex } from "@/lib/library/search/search-index";
import { getLargestRecordBytes } from "../support/memory-storage";
import { generateTestPassage, type TestUser } from "../support/test-user";
import { createUser, startSyncedDevice, type SyncDevice } from "./sync-fixture";

const MAX_RECORD_BYTES = 1_000_000;
const CORRUPT_VALUE = '{"truncated';
const LONGEST_TRANSLATION = "ὦ".repeat(LIMITS.translationMaxLength);

let user: TestUser;
let passage: Passage;
let device: SyncDevice;

beforeEach(async () => {
  user = await createUser();
  passage = await generateTestPassage(user.api);
  device = await startSyncedDevice(user);
  await device.actions.updatePassage(passage.id, { title: "In attesa" });
});

function corruptRecords(keyPattern: RegExp) {
  const keys = [...device.storage.values.keys()].filter((key) => keyPattern.test(key));
  expect(keys).not.toEqual([]);
  keys.forEach((key) => device.storage.values.set(key, CORRUPT_VALUE));
}

async function expectBlockedStart(storageProblem: string) {
  const valuesBefore = new Map(device.storage.values);
  await device.restart();
  expect(device.getSessionState()).toMatchObject({ status: "storage_error", storageProblem });
  await device.manager.close();
  for (const [key, value] of valuesBefore) expect(device.storage.values.get(key)).toBe(value);
}

test.each([/outbox/, /catalog/, /form-drafts/, /format-version/])(
  "a failed read of %s blocks the start and overwrites nothing",
  async (keyPattern) => {
    device.storage.unreadableKeys = keyPattern;
    await expectBlockedStart("unreadable");
  },
);

test("a corrupt outbox blocks the start and is not overwritten", async () => {
  corruptRecords(/outbox/);
  await expectBlockedStart("unreadable");
});

test("corrupt settings neither block the start nor are overwritten", async () => {
  device.storage.values.set("device/settings", CORRUPT_VALUE);
  await device.restart();
  expect(device.getSessionState().status).toBe("signed_in");

  await device.manager.close();
  expect(device.storage.values.get("device/settings")).toBe(CORRUPT_VALUE);
});

test("a store of a newer format is refused and left untouched", async () => {
  device.storage.values.set("format-version", "2");
  await expectBlockedStart("newer_format");
});

test("retrying after a failed read finds everything", async () => {
  device.storage.unreadableKeys = /outbox/;
  await device.restart();
  device.storage.unreadableKeys = null;
  await device.manager.open();

  expect(await device.readPassages()).toMatchObject([{ title: "In attesa" }]);
});

test("with full storage an edit is rejected and undone", async () => {
  device.storage.isFull = true;

  const renaming = device.actions.updatePassage(passage.id, { title: "Perso" });
  await expect(renaming).rejects.toMatchObject({ problem: "unwritable" });
  expect(await device.readPassages()).toMatchObject([{ title: "In attesa" }]);
});

test("with full storage the library still opens", async () => {
  device.storage.isFull = true;
  await device.restart();

  expect(await device.readPassages()).toMatchObject([{ title: "In attesa" }]);
});

test("sync reports full storage and catches up once there is room", async () => {
  await generateTestPassage(user.api);
  device.storage.isFull = true;
  await device.synchronize();
  expect(device.getState().syncStatus.failure).toBe("storage");

  device.storage.isFull = false;
  await device.synchronize();
  expect(await device.readPassages()).toHaveLength(2);
});

test("a corrupt passage is replaced by the server's copy", async () => {
  corruptRecords(/passage\//);
  await device.actions.refreshPassage(passage.id);

  expect(await device.session.repository.readStoredPassage(passage.id)).toEqual(passage);
});

test("a corrupt search shard is rebuilt", async () => {
  const expectedDocuments = await getSearchIndex(device.session).updateDocuments();
  corruptRecords(/index\/search/);
  await device.restart();

  expect(await getSearchIndex(device.session).updateDocuments()).toEqual(expectedDocuments);
});

test("a long outbox is stored whole in records under 1 MB", async () => {
  for (let count = 0; count < 60; count++) {
    await device.actions.correctTranslation(passage.id, randomUUID(), LONGEST_TRANSLATION);
  }
  await device.restart();

  expect(device.getState().outbox.pending).toHaveLength(61);
  expect(getLargestRecordBytes(device.storage)).toBeLessThan(MAX_RECORD_BYTES);
});

test("a long practice history is stored whole in records under 1 MB", async () => {
  const studyAttempts = Array.from({ length: 200 }, () => ({
    id: randomUUID(),
    sentenceId: passage.sentences[0]!.id,
    userText: LONGEST_TRANSLATION,
    score: 70,
    issues: [],
    createdAt: passage.createdAt,
  }));
  await device.session.repository.savePassages([{ ...passage, studyAttempts }]);
  await device.restart();

  expect((await device.readPassages())[0]!.studyAttempts).toEqual(studyAttempts);
  expect(getLargestRecordBytes(device.storage)).toBeLessThan(MAX_RECORD_BYTES);
});
