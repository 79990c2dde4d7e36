import { randomUUID } from "node:crypto";
import { passageSchema } from "@chiosa/contract";
import { ModelError } from "@chiosa/server/model/model";
import { expect, onTestFinished, test } from "vitest";
import { insertPracticeRows, QUIZ_ANSWER_KEY } from "../support/practice-rows";
import { startTestServer } from "../support/test-server";
import { generateTestPassage, submitPassage, waitForGeneration } from "../support/test-user";
import { setUpTestServer } from "../support/vitest-server";
import { waitUntil } from "../support/wait-until";

const { server, model } = await setUpTestServer();
const FAILED_PASSAGE = {
  status: "failed",
  errorMessage: "Analisi non riuscita, riprova",
  progress: null,
  countedWeek: null,
  sentences: [],
};

test("a submitted passage becomes ready and is counted once", async () => {
  const { api } = await server.createUser();
  const passage = await generateTestPassage(api);
  const { usage } = await api.getAccount();
  expect(passage).toMatchObject({ status: "ready", progress: null, countedWeek: usage.week });
  expect(passage.sentences[0]!.tokens.map((token) => token.surface)).toEqual([
    "Puella",
    "rosam",
    "amat",
  ]);
  expect(passage.wholeTranslation).toBe(
    passage.sentences.map((sentence) => sentence.translation).join(" "),
  );
  expect(usage.count).toBe(1);
});

test("a passage holds exactly the contract's fields, and no answer key", async () => {
  const { api } = await server.createUser();
  const generated = await generateTestPassage(api);
  await insertPracticeRows(server.context.database, generated);
  const passage = await api.getPassage({ params: { id: generated.id } });
  expect(passage).toEqual(passageSchema.parse(passage));
  expect(passage.quizRuns).toHaveLength(1);
  expect(JSON.stringify(passage)).not.toContain(QUIZ_ANSWER_KEY);
});

test("translations are readable before the analysis, under their final ids", async () => {
  const { api } = await server.createUser();
  model.pause((request) => request.task !== "translation");
  const { id, revision } = await submitPassage(api);
  const partial = await waitUntil(
    () => api.getPassage({ params: { id } }),
    ({ sentences }) => sentences.length === 2,
  );
  expect(partial.progress).toEqual({ sentenceCount: 2, translatedCount: 2, analyzedCount: 0 });
  expect(partial.revision).toBeGreaterThan(revision);

  model.reset();
  const ready = await waitForGeneration(api, id);
  expect(ready.sentences.map((sentence) => sentence.id)).toEqual(
    partial.sentences.map((sentence) => sentence.id),
  );
});

test.each([
  ["refuses", new ModelError("refused", "The model refused")],
  ["times out", new ModelError("timeout", "No chunk arrived")],
  ["answers nonsense", "{\u0000 ??"],
])("a model that %s fails the passage without using quota", async (_name, outcome) => {
  const { api } = await server.createUser();
  model.override(outcome);
  expect(await generateTestPassage(api)).toMatchObject(FAILED_PASSAGE);
  expect((await api.getAccount()).usage.count).toBe(0);
});

test("a model that hangs is aborted at the deadline", async () => {
  const serverWithShortDeadline = await startTestServer({
    model,
    environment: { GENERATION_TIMEOUT_SECONDS: "1" },
  });
  onTestFinished(() => serverWithShortDeadline.close());
  const { api } = await serverWithShortDeadline.createUser();
  model.pause((request) => request.task !== "translation");
  expect(await generateTestPassage(api)).toMatchObject(FAILED_PASSAGE);
  await waitUntil(() => model.requests.at(-1)?.signal.aborted);
});

test("a failed passage can be retried", async () => {
  const { api } = await server.createUser();
  model.override(new ModelError("refused", "The model refused"));
  const { id } = await generateTestPassage(api);
  model.reset();
  await api.generatePassage({ params: { id } });
  expect(await waitForGeneration(api, id)).toMatchObject({ status: "ready", errorMessage: null });
});

test("repeating a generate request does not restart the run", async () => {
  const { api } = await server.createUser();
  model.pause();
  const started = await submitPassage(api);
  expect(await api.generatePassage({ params: { id: started.id } })).toEqual(started);
  model.reset();
  await waitForGeneration(api, started.id);
});

test("deleting a generating passage aborts its model calls", async () => {
  const { api } = await server.createUser();
  model.pause();
  const { id } = await submitPassage(api);
  const request = await waitUntil(() => model.requests[0]);
  await api.deletePassage({ params: { id } });
  await waitUntil(() => request!.signal.aborted);
  expect((await api.getAccount()).usage.count).toBe(0);
});

test.each([
  ["italiano", "La ragazza ama le rose e passeggia nel giardino con la sua amica."],
  ["alfabeto latino", "Δαρείου καὶ Παρυσάτιδος γίγνονται παῖδες δύο."],
  ["non contiene parole", "1234 5678 90 ..."],
])(
  "a text is refused with a message that says “%s”, and nothing is created",
  async (cause, sourceText) => {
    const { api } = await server.createUser();
    await expect(submitPassage(api, { sourceText })).rejects.toMatchObject({
      code: "invalid_input",
      message: expect.stringContaining(cause),
    });
    expect((await api.listChanges({ query: { since: 0 } })).passages).toEqual([]);
  },
);

test("a classmate's identical text copies the model's output and nothing else", async () => {
  const [user, classmate] = [await server.createUser(), await server.createUser()];
  const original = await generateTestPassage(user.api, { title: "Compito di Anna" });
  const { id, translation } = original.sentences[0]!;
  await user.api.correctTranslation({
    params: { id },
    body: { mutationId: randomUUID(), translation: "La mia" },
  });
  model.reset();

  const copy = await generateTestPassage(classmate.api, { sourceText: original.sourceText });
  expect(model.requests).toEqual([]);
  expect(copy).toMatchObject({ status: "ready", title: "", vocabulary: original.vocabulary });
  expect(copy.sentences[0]).toMatchObject({ translation, translationCorrection: null });
});

test("output of a model with another name is not copied", async () => {
  const { api } = await server.createUser();
  const { sourceText } = await generateTestPassage(api);
  model.reset();
  model.name = "newer-model";
  await generateTestPassage(api, { sourceText });
  expect(model.requests).not.toEqual([]);
});

test("regenerating asks the model again and uses no quota", async () => {
  const { api } = await server.createUser();
  const { id } = await generateTestPassage(api);
  model.reset();
  await api.generatePassage({ params: { id } });
  expect((await waitForGeneration(api, id)).status).toBe("ready");
  expect(model.requests).not.toEqual([]);
  expect((await api.getAccount()).usage.count).toBe(1);
});
