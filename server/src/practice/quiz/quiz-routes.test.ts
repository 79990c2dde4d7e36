import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { createPracticeUser } from "../../../../test/support/practice-user";
import { setUpTestServer } from "../../../../test/support/vitest-server";

const { server, model } = await setUpTestServer();
const { api, passage } = await createPracticeUser(server);

function startQuiz(id = randomUUID()) {
  return api.startQuiz({ params: passage, body: { id } });
}

function answerQuiz(run, itemIndex, isCorrect) {
  model.override(JSON.stringify({ spiegazione: "Spiegazione.", giusta: isCorrect }));
  return api.answerQuiz({ params: run, body: { itemIndex, answer: `Risposta ${isCorrect}` } });
}

test("a quiz has five questions and its key stays on the server", async () => {
  const run = await startQuiz();
  expect(run.items).toHaveLength(5);
  const keys = model.requests.at(-1).messages[0].content.match(/(?<="soluzione":")[^"]+/g);
  expect(keys.filter((key) => JSON.stringify(run).includes(key))).toEqual([]);
});

test("a repeated request returns the same run", async () => {
  const run = await startQuiz();
  expect(await startQuiz(run.id)).toEqual(run);
});

test("the first answer is final", async () => {
  const run = await startQuiz();
  await answerQuiz(run, 0, false);
  expect((await answerQuiz(run, 0, true)).items[0]).toMatchObject({
    userAnswer: "Risposta false",
    correct: false,
  });
});

test("the score is saved after the last answer", async () => {
  const run = await startQuiz();
  for (const index of run.items.keys()) await answerQuiz(run, index, index < 3);
  expect((await api.getPassage({ params: passage })).quizRuns.at(-1).score).toBe(3);
});

test("concurrent answers to different questions are all kept", async () => {
  const run = await startQuiz();
  await Promise.all(run.items.map((_, index) => answerQuiz(run, index, true)));
  expect((await startQuiz(run.id)).score).toBe(5);
});

test("questions that do not name their words are rejected", async () => {
  model.override(JSON.stringify({ domande: Array(5).fill("Che ore sono?") }));
  await expect(startQuiz()).rejects.toMatchObject({ code: "model_failed" });
});
