import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { createPracticeUser } from "../../../../test/support/practice-user";
import { setUpTestServer } from "../../../../test/support/vitest-server";
import { waitUntil } from "../../../../test/support/wait-until";
import { ModelError } from "../../model/model";

const { server, model } = await setUpTestServer();

function askTutor(
  { api, sentence },
  text,
  { id = randomUUID(), onDelta = () => {}, signal = new AbortController().signal } = {},
) {
  return api.askTutor({ params: sentence, body: { id, text } }, { onDelta, signal });
}

async function listStoredMessages({ api, passage }) {
  return (await api.getPassage({ params: passage })).tutorMessages;
}

test("the answer arrives in several deltas and is stored after its question", async () => {
  const student = await createPracticeUser(server);
  const deltas = [];
  await askTutor(student, "Perché «Romam»?", { onDelta: (text) => deltas.push(text) });
  expect(deltas.length).toBeGreaterThan(1);
  expect(await listStoredMessages(student)).toMatchObject([
    { role: "user", text: "Perché «Romam»?" },
    { role: "assistant", text: deltas.join("") },
  ]);
});

test("the model receives only the sentence, its tokens and the last 10 messages", async () => {
  const student = await createPracticeUser(server);
  await askTutor({ ...student, sentence: student.passage.sentences[1] }, "Su un'altra frase");
  for (let number = 1; number <= 7; number++) {
    model.override(`Risposta ${number}`);
    await askTutor(student, `Domanda ${number}`);
  }

  const [sentenceData, ...chat] = model.requests
    .at(-1)
    .messages.map(({ content }) => content.replace(/<\/?dati>/g, "").trim());
  expect(JSON.parse(sentenceData)).toEqual({
    frase: student.sentence.original,
    traduzione: student.sentence.translation,
    parole: student.sentence.tokens.map(({ surface }) =>
      expect.objectContaining({ parola: surface }),
    ),
  });
  expect(chat).toEqual(
    [2, 3, 4, 5, 6].flatMap((number) => [
      `Risposta ${number}`,
      `{"domanda":"Domanda ${number + 1}"}`,
    ]),
  );
});

test("closing the stream stops the model call", async () => {
  const student = await createPracticeUser(server);
  const controller = new AbortController();
  model.pause();
  const answer = askTutor(student, "Perché?", { signal: controller.signal });
  const request = await waitUntil(() => model.requests.find(({ task }) => task === "tutor"));
  controller.abort();
  await expect(answer).rejects.toThrow();
  await expect.poll(() => request.signal.aborted, { timeout: 20_000 }).toBe(true);
});

test("a question retried after a failed stream is stored once", async () => {
  const student = await createPracticeUser(server);
  const id = randomUUID();
  model.override(new ModelError("interrupted", "Connection reset"));
  await expect(askTutor(student, "Perché?", { id })).rejects.toMatchObject({
    code: "model_failed",
  });
  model.reset();
  await askTutor(student, "Perché?", { id });
  expect(await listStoredMessages(student)).toHaveLength(2);
});

test("repeating an answered question replays its stored answer", async () => {
  const student = await createPracticeUser(server);
  const id = randomUUID();
  const answer = await askTutor(student, "Perché?", { id });
  expect(await askTutor(student, "Perché?", { id })).toEqual(answer);
});
