import { passageSchema } from "@chiosa/contract";
import { buildVocabulary } from "@chiosa/server/generation/pipeline/build-vocabulary";
import { generatePassage } from "@chiosa/server/generation/pipeline/generate-passage";
import { format } from "prettier";
import { expect, it } from "vitest";
import { SAMPLE_TEXTS } from ".";
import { createStandInModel } from "../model/stand-in-model";

const TIMESTAMP = "2026-10-12T15:00:00.000Z";

function stringifyWithSequentialIds(value: unknown) {
  let idCount = 0;
  return JSON.stringify(value, (key, field) =>
    key === "id" ? `00000000-0000-4000-8000-${String(++idCount).padStart(12, "0")}` : field,
  );
}

it("fixed-passage.json is the current output of the pipeline", async () => {
  const [sample] = SAMPLE_TEXTS;
  const sentences = await generatePassage({
    ...sample,
    model: createStandInModel(),
    signal: new AbortController().signal,
  });
  const passage = passageSchema.parse({
    ...sample,
    id: crypto.randomUUID(),
    revision: 1,
    isFavorite: false,
    status: "ready",
    errorMessage: null,
    progress: null,
    countedWeek: "2026-W42",
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    wholeTranslation: sentences.map((sentence) => sentence.translation).join(" "),
    sentences: sentences.map((sentence) => ({
      id: crypto.randomUUID(),
      ...sentence,
      ...sentence.analysis,
      translationCorrection: null,
      wordCorrections: [],
    })),
    vocabulary: buildVocabulary(sentences.map((sentence) => sentence.analysis)),
    studyAttempts: [],
    tutorMessages: [],
    quizRuns: [],
  });
  const json = await format(stringifyWithSequentialIds(passage), {
    parser: "json",
    printWidth: 100,
  });
  await expect(json).toMatchFileSnapshot("./fixed-passage.json");
});
