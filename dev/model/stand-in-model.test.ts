import { generatePassage } from "@chiosa/server/generation/pipeline/generate-passage";
import { describe, expect, it } from "vitest";
import { runPipeline } from "../../test/support/pipeline-run";
import { SAMPLE_TEXTS } from "../samples";
import { NO_MODEL_NOTICE } from "./engine-answers";
import { SAMPLE_ANALYSES } from "./samples";
import { createStandInModel } from "./stand-in-model";

const FIRST_SENTENCE = "Hannibal, hac pugna pugnata, Romam profectus est nullo resistente";
const SECOND_SENTENCE = "In propinquis urbi montibus moratus est";
const [FIRST_TRANSLATION, SECOND_TRANSLATION] = SAMPLE_ANALYSES[0].sentences.map(
  (sentence) => sentence.translation,
);

async function listTranslations(sourceText: string) {
  return (await runPipeline({ sourceText }).result).map((sentence) => sentence.translation);
}

describe.each(SAMPLE_TEXTS.map((sample, index) => ({ ...sample, index })))("$name", (sample) => {
  it("gets its own translations and all its constructions", async () => {
    const sentences = await runPipeline(sample).result;
    expect(sentences).toMatchObject(
      SAMPLE_ANALYSES[sample.index].sentences.map(({ translation, structure }) => ({
        translation,
        analysis: { constructions: structure.costrutti.map(({ t }) => ({ type: t })) },
      })),
    );
  });

  it("has no contradicted word", async () => {
    const tokens = (await runPipeline(sample).result).flatMap(({ analysis }) => analysis.tokens);
    expect(tokens.filter((token) => token.verdict === "contradicted")).toEqual([]);
  });
});

it("shows the five main constructions across the samples", async () => {
  const passages = await Promise.all(SAMPLE_TEXTS.map((sample) => runPipeline(sample).result));
  const constructions = passages.flat().flatMap(({ analysis }) => analysis.constructions);
  expect(constructions.map(({ type }) => type)).toEqual(
    expect.arrayContaining([
      "ablativo_assoluto",
      "cum_narrativo",
      "infinitiva",
      "perifrastica",
      "relativa",
    ]),
  );
});

describe("a sample that was read imperfectly", () => {
  it.each([
    ["other case and punctuation", FIRST_SENTENCE.toLowerCase().replaceAll(",", "")],
    ["a misread letter", FIRST_SENTENCE.replace("resistente", "resistenle")],
  ])("is recognized with %s", async (_, sourceText) => {
    expect(await listTranslations(sourceText)).toEqual([FIRST_TRANSLATION]);
  });

  it("is not recognized when the changed letter makes another valid word", async () => {
    expect(await listTranslations(FIRST_SENTENCE.replace("Romam", "Roma"))).toEqual([
      NO_MODEL_NOTICE,
    ]);
  });

  it("keeps both analyses when a period is read as a comma", async () => {
    const [sentence] = await runPipeline({ sourceText: `${FIRST_SENTENCE}, ${SECOND_SENTENCE}.` })
      .result;
    expect(sentence.translation).toBe(`${FIRST_TRANSLATION} ${SECOND_TRANSLATION}`);
    expect(sentence.analysis.tokens[12]).toMatchObject({ surface: "montibus", headIndex: 13 });
    expect(sentence.analysis.clauses[3].tokenIndexes).toEqual([9, 10, 11, 12, 13, 14]);
  });

  it("gives each part its literal translation when a comma is read as a period", async () => {
    expect(await listTranslations(FIRST_SENTENCE.replace("pugnata,", "pugnata."))).toEqual([
      "Annibale essendo stata combattuta questa battaglia",
      "partì per Roma nessuno opponendo resistenza",
    ]);
  });
});

it("answers other text with the engine's readings and no translation", async () => {
  const [sentence] = await runPipeline({ sourceText: "Puellam laudabamus." }).result;
  expect(sentence).toMatchObject({
    translation: NO_MODEL_NOTICE,
    analysis: {
      clauses: [],
      tokens: [
        { lemma: "puella", case: "acc", function: "indeterminata" },
        { lemma: "laudo", tense: "impf", person: "1", function: "indeterminata" },
      ],
    },
  });
});

it.each([
  ["timeout", { timeout: true, invalidOutput: false }],
  ["invalid_output", { timeout: false, invalidOutput: true }],
])("fails a passage with reason %s when switched to", async (reason, switches) => {
  const model = createStandInModel(() => switches);
  const result = generatePassage({
    ...SAMPLE_TEXTS[0],
    model,
    signal: new AbortController().signal,
  });
  await expect(result).rejects.toMatchObject({ reason });
});
