import { beforeEach, expect, test } from "vitest";
import type { Passage } from "@chiosa/contract";
import { selectIsOnline } from "@/lib/store/selectors";
import { getTypedText } from "@/lib/sync/mutation";
import {
  createUniqueText,
  generateTestPassage,
  waitForGeneration,
  type TestUser,
} from "../support/test-user";
import {
  createDraftInput,
  createUser,
  deliverRequest,
  failRequests,
  startSyncedDevice,
  type SyncDevice,
} from "./sync-fixture";

let user: TestUser;
let passage: Passage;
let device: SyncDevice;

beforeEach(async () => {
  user = await createUser();
  passage = await generateTestPassage(user.api);
  device = await startSyncedDevice(user);
});

const fetchPassage = (id: string) => user.api.getPassage({ params: { id } });

test("an offline edit survives a restart and then reaches the server", async () => {
  await device.actions.updatePassage(passage.id, { title: "La rosa" });
  await device.restart();
  expect(await device.readPassages()).toMatchObject([{ title: "La rosa" }]);

  await device.synchronize();
  expect(await fetchPassage(passage.id)).toMatchObject({ title: "La rosa" });
});

test("a correction stays visible when the connection drops right after it is accepted", async () => {
  await device.actions.correctTranslation(passage.id, passage.sentences[0]!.id, "La mia");
  device.network.intercept = failRequests("offline", "listChanges");
  await device.synchronize();

  expect(device.getState().outbox.pending).toEqual([]);
  expect((await device.readPassages())[0]!.sentences[0]!.translationCorrection).toBe("La mia");
});

test("an edit repeated after a lost response does not undo a later one", async () => {
  await device.actions.updatePassage(passage.id, { title: "Primo" });
  device.network.intercept = async (routeName, send) => {
    await send();
    return failRequests("offline")(routeName, send);
  };
  await device.synchronize();
  const otherDevice = await startSyncedDevice(user);
  await otherDevice.actions.updatePassage(passage.id, { title: "Secondo" });
  await otherDevice.synchronize();
  device.network.intercept = deliverRequest;
  await device.synchronize();

  expect(await device.readPassages()).toMatchObject([{ title: "Secondo" }]);
});

test("a refused edit keeps its text and does not block the outbox", async () => {
  const draft = createDraftInput();
  await device.actions.correctTranslation(passage.id, passage.sentences[0]!.id, "La mia");
  await device.actions.saveDraft(draft);
  await user.api.deletePassage({ params: { id: passage.id } });
  await device.synchronize();

  const { refused } = device.getState().outbox;
  expect(refused.map(({ mutation }) => getTypedText(mutation))).toEqual(["La mia"]);
  expect(await fetchPassage(draft.id)).toMatchObject({ status: "draft" });
});

test("a deferred edit holds back only its own passage", async () => {
  await device.actions.updatePassage(passage.id, { title: "La rosa" });
  await device.actions.correctTranslation(passage.id, passage.sentences[0]!.id, "La mia");
  await device.actions.saveDraft(createDraftInput());
  device.network.intercept = failRequests("internal", "updatePassage");
  await device.synchronize();

  const pendingTypes = device.getState().outbox.pending.map(({ type }) => type);
  expect(pendingTypes).toEqual(["update", "correct_translation"]);
});

test("an edit begun before another device's edit arrived does not overwrite it", async () => {
  const otherDevice = await startSyncedDevice(user);
  const [winningText, losingText] = [createUniqueText(), createUniqueText()];
  await otherDevice.actions.editSource(passage.id, { language: "la", sourceText: winningText });
  await otherDevice.synchronize();
  await device.synchronize();
  await device.actions.saveDraft({
    ...passage,
    sourceText: losingText,
    baseSourceText: passage.sourceText,
  });
  await device.synchronize();

  expect((await device.readPassages()).map(({ sourceText }) => sourceText)).toEqual([
    losingText,
    winningText,
  ]);
});

test("the loser of two source edits is kept as a draft", async () => {
  const otherDevice = await startSyncedDevice(user);
  const [winningText, losingText] = [createUniqueText(), createUniqueText()];
  await otherDevice.actions.editSource(passage.id, { language: "la", sourceText: winningText });
  await device.actions.editSource(passage.id, { language: "la", sourceText: losingText });
  await otherDevice.synchronize();
  await device.synchronize();

  expect(await device.readPassages()).toMatchObject([
    { sourceText: losingText, status: "draft" },
    { sourceText: winningText, id: passage.id },
  ]);
});

test("generating a draft first sends its pending edits", async () => {
  const draft = createDraftInput();
  const sourceText = createUniqueText();
  await device.actions.saveDraft(draft);
  await device.actions.editSource(draft.id, { language: "la", sourceText });
  await device.actions.generate(draft.id);

  expect(await waitForGeneration(user.api, draft.id)).toMatchObject({
    status: "ready",
    sourceText,
  });
});

test("confirming again after a lost response generates the newer text", async () => {
  const input = createDraftInput();
  const sourceText = createUniqueText();
  await user.api.createPassage({ body: { ...input, generate: true } });
  await device.actions.createAndGenerate({ ...input, sourceText });
  await device.synchronize();

  expect(await waitForGeneration(user.api, input.id)).toMatchObject({
    status: "ready",
    sourceText,
  });
});

test("confirming again after a lost response succeeds when the passage is already ready", async () => {
  const input = createDraftInput();
  const { sentences } = await generateTestPassage(user.api, input);
  await device.actions.createAndGenerate(input);

  expect(await device.session.repository.readPassage(input.id)).toMatchObject({ sentences });
});

test("nothing is sent in airplane mode", async () => {
  device.manager.setConditions({ hasNetwork: false, isForeground: true });
  device.network.routeNames = [];
  await device.actions.updatePassage(passage.id, { isFavorite: true });

  await expect(device.actions.generate(passage.id)).rejects.toMatchObject({ code: "offline" });
  expect(device.network.routeNames).toEqual([]);
});

test("the device is online only while its own server answers", async () => {
  device.network.intercept = failRequests("offline");
  await device.synchronize();
  expect(selectIsOnline(device.getState())).toBe(false);

  device.network.intercept = deliverRequest;
  await device.synchronize();
  expect(selectIsOnline(device.getState())).toBe(true);
});
