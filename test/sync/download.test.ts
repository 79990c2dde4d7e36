import { LIMITS } from "@chiosa/contract";
import { expect, onTestFinished, test } from "vitest";
import { selectMissingCount } from "@/lib/store/selectors";
import { generateTestPassage, submitPassage } from "../support/test-user";
import { createDraftInput, createUser, startDevice, startSyncedDevice } from "./sync-fixture";

async function startPartlyFilledDevice() {
  const user = await createUser();
  const newestFirstIds: string[] = [];
  for (let day = 1; day <= LIMITS.passageBatchSize + 5; day++) {
    const createdAt = new Date(Date.UTC(2025, 0, 30 - day)).toISOString();
    newestFirstIds.push((await submitPassage(user.api, { generate: false, createdAt })).id);
  }
  const device = await startDevice(user);
  await device.session.engine.runCycle();
  return { device, newestFirstIds };
}

test("a new device stores whole passages that were never opened on it", async () => {
  const user = await createUser();
  const passage = await generateTestPassage(user.api);
  const device = await startSyncedDevice(user);
  await device.restart();

  expect(await device.readPassages()).toEqual([passage]);
});

test("a new device downloads the newest passages first", async () => {
  const { device, newestFirstIds } = await startPartlyFilledDevice();

  const storedIds = (await device.readPassages()).map(({ id }) => id);
  expect(storedIds).toEqual(newestFirstIds.slice(0, LIMITS.passageBatchSize));
});

test("an interrupted download resumes after a restart", async () => {
  const { device } = await startPartlyFilledDevice();
  await device.restart();
  expect(selectMissingCount(device.getState())).toBe(5);

  await device.session.engine.runCycle();
  expect(selectMissingCount(device.getState())).toBe(0);
});

test("in the foreground a generation arrives by itself and updates the usage", async () => {
  const device = await startDevice(await createUser({ isPlus: false }));
  onTestFinished(() => device.manager.close());
  device.manager.setConditions({ isForeground: true });
  await device.actions.createAndGenerate(createDraftInput());

  await expect
    .poll(() => device.getState().account.value?.usage.count, { timeout: 20_000 })
    .toBe(1);
  await expect.poll(device.readPassages, { timeout: 20_000 }).toMatchObject([{ status: "ready" }]);
});

test("a download that arrives after a deletion does not restore the passage", async () => {
  const user = await createUser();
  const passage = await generateTestPassage(user.api);
  const device = await startSyncedDevice(user);
  await device.actions.deletePassage(passage.id);
  await device.synchronize();
  await device.session.repository.savePassages([passage]);

  expect(await device.readPassages()).toEqual([]);
});

test("after a server restore, its lower revisions replace the device's", async () => {
  const user = await createUser();
  const passage = await generateTestPassage(user.api);
  const device = await startSyncedDevice(user);
  const lostVersion = { ...passage, title: "Dopo il backup", revision: 900 };
  const { repository } = device.session;
  await repository.saveChangePage({ passages: [], deletedIds: [], revision: 900, hasMore: false });
  await repository.savePassages([lostVersion]);
  await device.synchronize();

  expect(await device.readPassages()).toEqual([passage]);
});
