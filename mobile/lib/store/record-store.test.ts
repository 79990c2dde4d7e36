import { expect, test } from "vitest";
import { createMemoryStorage } from "../../../test/support/memory-storage";
import { openRecordStore } from "./record-store";

const LARGE_TEXT = "🦉".repeat(400_000);

async function openStoreWithLargeRecord() {
  const storage = createMemoryStorage();
  await (await openRecordStore(storage, "test/")).writeRecords([["record", LARGE_TEXT]]);
  return { storage, records: await openRecordStore(storage, "test/") };
}

test("chunk boundaries keep surrogate pairs whole", async () => {
  const { records } = await openStoreWithLargeRecord();
  expect((await records.readRecord("record")) === LARGE_TEXT).toBe(true);
});

test("a record that shrinks leaves no surplus chunk", async () => {
  const { storage, records } = await openStoreWithLargeRecord();
  await records.writeRecords([["record", "breve"]]);

  expect(await records.readRecord("record")).toBe("breve");
  expect(await storage.getAllKeys()).toEqual(["test/record", "test/chunk-counts"]);
});

test("removing a record removes every chunk", async () => {
  const { storage, records } = await openStoreWithLargeRecord();
  await records.removeRecords(["record"]);

  expect(await storage.getAllKeys()).toEqual(["test/chunk-counts"]);
});

test("a record with a missing chunk is unreadable", async () => {
  const { storage, records } = await openStoreWithLargeRecord();
  storage.values.delete("test/record#1");

  await expect(records.readRecord("record")).rejects.toMatchObject({ problem: "unreadable" });
});
