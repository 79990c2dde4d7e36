import type { Passage } from "@chiosa/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { ApiError } from "@/lib/services/api";
import { getTypedText } from "@/lib/sync/mutation";
import { createUniqueText, generateTestPassage, waitForGeneration } from "../support/test-user";
import {
  createDraftInput,
  createUser,
  deliverRequest,
  failRequests,
  startSyncedDevice,
  type Interceptor,
  type SyncDevice,
} from "./sync-fixture";

const SEED = Number(process.env.SYNC_SEED ?? 20270108);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 12);

const EDITS = ["create", "rename", "editSource", "correctTranslation", "correctWord"] as const;
const FAULTS = ["none", "lostRequest", "lostResponse", "lateDuplicate", "unauthorized"] as const;
type Fault = (typeof FAULTS)[number];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  passageIndex: fc.nat(5),
  action: fc.constantFrom(...EDITS, ...EDITS, "delete", "restart", "sync", "sync", "sync", "sync"),
  // One for each request of a sync, in order. Later requests are delivered.
  faults: fc.array(fc.constantFrom<Fault>("none", "lateDuplicate", ...FAULTS), { maxLength: 4 }),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the students did, and what the server received, in one run. */
function createHistory() {
  return {
    createdIds: new Set<string>(),
    deletedIds: new Set<string>(),
    /** Each typed value is unique. `field` names what it was written to. */
    writes: [] as { passageId: string; field: string; value: string }[],
    /** Source texts that a student had on screen when they replaced or deleted them. */
    discardedTexts: new Set<string>(),
    /** Typed values, in the order of their first arrival at the server. */
    deliveredValues: new Set<string>(),
    duplicates: [] as (() => Promise<unknown>)[],
  };
}
type History = ReturnType<typeof createHistory>;

function injectFaults(device: SyncDevice, faults: Fault[], history: History): Interceptor {
  const remainingFaults = [...faults];
  return async (routeName, send) => {
    const fault = remainingFaults.shift();
    if (fault === "lostRequest") return failRequests("offline")(routeName, send);
    if (fault === "unauthorized") return failRequests("unauthorized")(routeName, send);
    const [mutation] = device.getState().outbox.pending;
    const response = await send();
    if (mutation) history.deliveredValues.add(getTypedText(mutation));
    if (fault === "lateDuplicate") history.duplicates.push(send);
    if (fault === "lostResponse") throw new ApiError("offline", "The response was lost");
    return response;
  };
}

async function synchronizeWithFaults(device: SyncDevice, faults: Fault[], history: History) {
  device.network.intercept = injectFaults(device, faults, history);
  await device.synchronize();
  device.network.intercept = deliverRequest;
  if (faults.includes("unauthorized")) await device.signIn();
}

async function runStep(device: SyncDevice, step: Step, history: History) {
  if (step.action === "restart") return device.restart();
  if (step.action === "sync") return synchronizeWithFaults(device, step.faults, history);

  const { actions } = device;
  const passages = await device.readPassages();
  const passage = passages[step.passageIndex % passages.length];
  if (!passage || step.action === "create") {
    const input = createDraftInput();
    history.createdIds.add(input.id);
    history.writes.push({ passageId: input.id, field: "source", value: input.sourceText });
    return actions.saveDraft(input);
  }

  const { id, sentences } = passage;
  const sentenceId = sentences[step.faults.length % sentences.length]?.id;
  const text = createUniqueText();
  const recordWrite = (field: string, value = text) =>
    history.writes.push({ passageId: id, field, value });
  if (step.action === "delete") {
    history.deletedIds.add(id);
    history.discardedTexts.add(passage.sourceText);
    await actions.deletePassage(id);
  } else if (step.action === "editSource") {
    history.discardedTexts.add(passage.sourceText);
    recordWrite("source");
    await actions.editSource(id, { language: "la", sourceText: text });
  } else if (step.action === "rename" || !sentenceId) {
    recordWrite(`${id}/title`);
    await actions.updatePassage(id, { title: text });
  } else if (step.action === "correctTranslation") {
    recordWrite(`${sentenceId}/translation`);
    await actions.correctTranslation(id, sentenceId, text);
  } else {
    recordWrite(`${sentenceId}/word`, `rosa: ${text}`);
    const correction = { lemma: "rosa", pos: "noun", function: "soggetto", meaning: text } as const;
    await actions.correctWord(id, sentenceId, 0, correction);
  }
}

/** The last-writer-wins fields of `passages`, by the names that `runStep` records. */
function listFieldValues(passages: Passage[]) {
  return passages.flatMap(({ id, title, sentences }) => [
    { field: `${id}/title`, value: title },
    ...sentences.flatMap(({ id: sentenceId, translationCorrection, wordCorrections }) => [
      { field: `${sentenceId}/translation`, value: translationCorrection },
      { field: `${sentenceId}/word`, value: `rosa: ${wordCorrections[0]?.meaning}` },
    ]),
  ]);
}

function expectNothingLostOrResurrected(
  passages: Passage[],
  devices: SyncDevice[],
  history: History,
) {
  const ids = passages.map(({ id }) => id);
  for (const id of [...history.createdIds, ...history.deletedIds]) {
    expect(ids.includes(id)).toBe(!history.deletedIds.has(id));
  }

  const refusedTexts = devices
    .flatMap((device) => device.getState().outbox.refused)
    .map(({ mutation }) => getTypedText(mutation));
  const writes = history.writes.filter(({ passageId }) => !history.deletedIds.has(passageId));
  for (const { field, value } of writes) {
    expect([...history.deliveredValues, ...refusedTexts]).toContain(value);
    if (field === "source" && !history.discardedTexts.has(value)) {
      expect(passages.map(({ sourceText }) => sourceText)).toContain(value);
    }
  }
  for (const { field, value } of listFieldValues(passages)) {
    const lastDeliveredValue = [...history.deliveredValues].findLast((delivered) =>
      writes.some((write) => write.field === field && write.value === delivered),
    );
    if (lastDeliveredValue) expect(value).toBe(lastDeliveredValue);
  }
}

async function runScenario(steps: Step[]) {
  const user = await createUser();
  const history = createHistory();
  const initialPassages = await Promise.all([0, 1, 2].map(() => generateTestPassage(user.api)));
  initialPassages.forEach(({ id }) => history.createdIds.add(id));
  const devices = [await startSyncedDevice(user), await startSyncedDevice(user)];

  for (const step of steps) await runStep(devices[step.deviceIndex]!, step, history);
  for (const device of devices) await synchronizeWithFaults(device, [], history);
  for (const sendDuplicate of history.duplicates) await sendDuplicate().catch(() => undefined);
  const summaries = (await user.api.listChanges({ query: { since: 0 } })).passages;
  const passages = await Promise.all(summaries.map(({ id }) => waitForGeneration(user.api, id)));

  for (const device of devices) {
    await device.synchronize();
    expect(device.getState().outbox.pending).toEqual([]);
    expect(new Set(await device.readPassages())).toEqual(new Set(passages));
  }
  expectNothingLostOrResurrected(passages, devices, history);
}

test(
  "two devices converge through offline edits, lost and repeated requests, 401s and restarts",
  { timeout: RUN_COUNT * 20_000 },
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }), runScenario),
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    ),
);
