import { randomUUID } from "node:crypto";
import type { Passage, PassageSummary, WordCorrection } from "@chiosa/contract";
import { RATE_LIMIT_RULES } from "@chiosa/server/limits/rate-limit-rules";
import { enforceRateLimit } from "@chiosa/server/limits/rate-limits";
import { ModelError } from "@chiosa/server/model/model";
import { beforeEach, expect, test } from "vitest";
import { insertPracticeRows } from "../support/practice-rows";
import {
  generateTestPassage,
  submitPassage,
  waitForGeneration,
  type TestUser,
} from "../support/test-user";
import { advanceClock, setUpTestServer } from "../support/vitest-server";

const { server, model } = await setUpTestServer();
const { database } = server.context;
const EDITED_TEXT = "Nauta aquam portat. Puella rosam amat.";
const WORD_CORRECTION: WordCorrection = {
  lemma: "puella",
  pos: "noun",
  function: "soggetto",
  meaning: "fanciulla",
};

let user: TestUser;
let passage: Passage;
beforeEach(async () => {
  user = await server.createUser();
  passage = await generateTestPassage(user.api);
});

function editSource(
  { id, sourceText: baseSourceText }: PassageSummary,
  sourceText: string,
  mutationId = randomUUID(),
) {
  return user.api.editSource({
    params: { id },
    body: { mutationId, language: "la", sourceText, baseSourceText },
  });
}

function correctWord(
  tokenIndex: number,
  correction: WordCorrection | null,
  mutationId = randomUUID(),
) {
  return user.api.correctWord({
    params: { id: passage.sentences[0]!.id },
    body: { mutationId, tokenIndex, correction },
  });
}

function correctTranslation(translation: string | null) {
  return user.api.correctTranslation({
    params: { id: passage.sentences[0]!.id },
    body: { mutationId: randomUUID(), translation },
  });
}

function reloadPassage() {
  return waitForGeneration(user.api, passage.id);
}

async function exhaustRegenerations() {
  for (let count = 0; count < RATE_LIMIT_RULES.regeneration.maxCount; count++) {
    await enforceRateLimit(database, "regeneration", user.id);
  }
}

test("corrections are stored apart from the model's output", async () => {
  await correctWord(0, WORD_CORRECTION);
  await correctTranslation("La fanciulla ama la rosa.");
  expect((await reloadPassage()).sentences[0]).toEqual({
    ...passage.sentences[0],
    translationCorrection: "La fanciulla ama la rosa.",
    wordCorrections: [{ ...WORD_CORRECTION, tokenIndex: 0 }],
  });
});

test("a repeated request does not restore an undone correction", async () => {
  const mutationId = randomUUID();
  await correctWord(0, WORD_CORRECTION, mutationId);
  await correctWord(0, null);
  await correctWord(0, WORD_CORRECTION, mutationId);
  expect((await reloadPassage()).sentences).toEqual(passage.sentences);
});

test("a correction of a token that does not exist is refused", async () => {
  await expect(correctWord(3, WORD_CORRECTION)).rejects.toMatchObject({ code: "not_found" });
});

test("an unchanged sentence keeps its id, attempts, chat and corrections", async () => {
  await insertPracticeRows(database, passage);
  await correctWord(0, WORD_CORRECTION);
  await correctTranslation("La mia");
  await editSource(passage, EDITED_TEXT);

  const sentenceId = passage.sentences[0]!.id;
  expect(await reloadPassage()).toMatchObject({
    status: "ready",
    sentences: [
      { original: "Nauta aquam portat.", wordCorrections: [] },
      {
        id: sentenceId,
        index: 1,
        translationCorrection: "La mia",
        wordCorrections: [WORD_CORRECTION],
      },
    ],
    studyAttempts: [{ sentenceId }],
    tutorMessages: [{ sentenceId }],
    quizRuns: [{ passageId: passage.id }],
  });
});

test("a repeated sentence gets an id of its own", async () => {
  await editSource(passage, "Puella rosam amat. Puella rosam amat.");
  const [first, second] = (await reloadPassage()).sentences;
  expect(first!.id).toBe(passage.sentences[0]!.id);
  expect(second!.id).not.toBe(first!.id);
});

test("the old analysis stays readable after a failed regeneration", async () => {
  model.override(new ModelError("refused", "The model refused"));
  await editSource(passage, EDITED_TEXT);
  const { sentences, vocabulary } = passage;
  expect(await reloadPassage()).toMatchObject({
    status: "failed",
    sourceText: EDITED_TEXT,
    sentences,
    vocabulary,
  });
});

test("an edit during the first generation replaces that run and is counted once", async () => {
  model.pause();
  const generating = await submitPassage(user.api);
  await editSource(generating, "Agricola terram arat.");
  model.reset();
  expect((await waitForGeneration(user.api, generating.id)).sentences).toMatchObject([
    { original: "Agricola terram arat." },
  ]);
  expect((await user.api.getAccount()).usage.count).toBe(2);
});

test("editing a draft does not generate it", async () => {
  const draft = await submitPassage(user.api, { generate: false });
  expect((await editSource(draft, EDITED_TEXT)).passage).toMatchObject({
    status: "draft",
    sourceText: EDITED_TEXT,
  });
});

test("the later of two conflicting edits becomes one draft, however often it is sent", async () => {
  await editSource(passage, EDITED_TEXT);
  const mutationId = randomUUID();
  const expected = {
    passage: { sourceText: EDITED_TEXT },
    conflictDraft: { id: mutationId, status: "draft", sourceText: "Agricola terram arat." },
  };
  expect(await editSource(passage, "Agricola terram arat.", mutationId)).toMatchObject(expected);
  expect(await editSource(passage, "Agricola terram arat.", mutationId)).toMatchObject(expected);
});

test("the same edit from two devices is no conflict", async () => {
  await editSource(passage, EDITED_TEXT);
  expect((await editSource(passage, EDITED_TEXT)).conflictDraft).toBeNull();
});

test("an edit past the daily cap is saved, with the reason and the old analysis", async () => {
  await exhaustRegenerations();
  await editSource(passage, EDITED_TEXT);
  expect(await reloadPassage()).toMatchObject({
    status: "failed",
    errorMessage: expect.stringContaining("riprova domani"),
    sourceText: EDITED_TEXT,
    sentences: passage.sentences,
  });
});

test("regenerating past the daily cap is refused until the next day", async () => {
  await exhaustRegenerations();
  const params = { id: passage.id };
  await expect(user.api.generatePassage({ params })).rejects.toMatchObject({
    code: "rate_limited",
  });
  advanceClock({ days: 1, minutes: 60 });
  await expect(user.api.generatePassage({ params })).resolves.toMatchObject({
    status: "generating",
  });
});
