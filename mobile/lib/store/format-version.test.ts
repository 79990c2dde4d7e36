import { expect, test, vi } from "vitest";
import { createMemoryStorage } from "../../../test/support/memory-storage";
import { upgradeFormat } from "./format-version";

test("only the steps after the stored version run, in order", async () => {
  const storage = createMemoryStorage();
  storage.values.set("format-version", "1");
  const versionsSeen: unknown[] = [];
  const recordVersion = async () => void versionsSeen.push(storage.values.get("format-version"));
  await upgradeFormat(storage, [recordVersion, recordVersion, recordVersion]);

  expect(versionsSeen).toEqual(["1", "2"]);
  expect(storage.values.get("format-version")).toBe("3");
});

test("a failed step leaves the version at the last completed one", async () => {
  const storage = createMemoryStorage();
  const upgrades = [vi.fn(), vi.fn().mockRejectedValue(new Error("disk full"))];

  await expect(upgradeFormat(storage, upgrades)).rejects.toMatchObject({ problem: "unwritable" });
  expect(storage.values.get("format-version")).toBe("1");
});
