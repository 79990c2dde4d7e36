import type { KeyValueStorage } from "../services/services";
import { StorageError } from "./storage-error";
import { FORMAT_VERSION_KEY } from "./storage-keys";

/** A step must be idempotent: it runs again if the app stops before the version is written. */
export type FormatUpgrade = (storage: KeyValueStorage) => Promise<void>;

/** The step at index n upgrades version n to n + 1. Version 0 is an empty store. */
const FORMAT_UPGRADES: FormatUpgrade[] = [() => Promise.resolve()];

/** Brings the store to the current format. Refuses, without writing, a newer or unknown one. */
export async function upgradeFormat(
  storage: KeyValueStorage,
  upgrades: FormatUpgrade[] = FORMAT_UPGRADES,
): Promise<void> {
  const storedValue = (await storage.getItem(FORMAT_VERSION_KEY)) ?? "0";
  if (!/^\d+$/.test(storedValue)) {
    throw new StorageError("unreadable", `Invalid format version "${storedValue}"`);
  }
  let version = Number(storedValue);
  if (version > upgrades.length) {
    throw new StorageError("newer_format", `Format version ${version} exceeds ${upgrades.length}`);
  }
  try {
    for (const upgrade of upgrades.slice(version)) {
      await upgrade(storage);
      await storage.setItem(FORMAT_VERSION_KEY, String(version + 1));
      version += 1;
    }
  } catch (cause) {
    throw new StorageError("unwritable", `Cannot upgrade format version ${version}`, { cause });
  }
}
