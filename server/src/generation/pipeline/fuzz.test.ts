import { sentenceAnalysisSchema } from "@chiosa/contract";
import { LANGUAGES, type Language } from "@chiosa/grammar";
import fc from "fast-check";
import { expect, it } from "vitest";
import { SAMPLE_TEXTS } from "../../../../dev/samples";
import { runPipeline } from "../../../../test/support/pipeline-run";
import { readTranslations } from "./answers/translation-answer";
import type { AnalyzedSentence } from "./types";

const PARAMETERS = { seed: 20270108, numRuns: 300 };

const chunkLengthsArbitrary = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 });
const replacementArbitrary = fc.oneof(
  fc.integer({ min: -1, max: 12 }).map(String),
  fc.constantFrom(
    "",
    "null",
    "[]",
    "{}",
    '""',
    '"9-2"',
    '"1-99999999999"',
    "1e999",
    "</t>",
    '"\\u0000\\ud800"',
  ),
  fc.string({ unit: "binary" }),
);

function getFirstTwoSentences(language: Language) {
  const { sourceText } = SAMPLE_TEXTS.find((sample) => sample.language === language)!;
  return /([^.]+\.){2}/.exec(sourceText)![0];
}

async function* splitIntoChunks(text: string, lengths: number[]) {
  for (let offset = 0, index = 0; offset < text.length; index++) {
    const length = lengths[index % lengths.length];
    yield text.slice(offset, offset + length);
    offset += length;
  }
}

/** Replaces one string, number or tag of `answer`. */
function corruptAnswer(answer: string, position: number, replacement: string) {
  const values = [...answer.matchAll(/(?<=[:=])"[^"]*"|\d+|<\/t>|[\]}]/g)];
  const { index, 0: value } = values[position % values.length];
  return answer.slice(0, index) + replacement + answer.slice(index + value.length);
}

function expectConsistentSentence({ analysis }: AnalyzedSentence) {
  const { tokens, clauses, literalPhrases, constructions, compoundForms } =
    sentenceAnalysisSchema.parse(analysis);
  const allIndexes = [...tokens.keys()];
  const listIndexes = (groups: { tokenIndexes: number[] }[]) =>
    groups.flatMap((group) => group.tokenIndexes).sort((a, b) => a - b);
  const headIndexes = tokens.flatMap((token) => token.headIndex ?? []);

  expect(listIndexes(clauses)).toEqual(allIndexes);
  expect(listIndexes(literalPhrases)).toEqual(allIndexes);
  expect(allIndexes).toEqual(
    expect.arrayContaining([...headIndexes, ...listIndexes([...constructions, ...compoundForms])]),
  );
  expect(JSON.stringify(analysis)).not.toMatch(/\\u0000|\\ud800/);
}

it("reads the same translations wherever the stream is cut into chunks", async () => {
  const translationArbitrary = fc.string({ unit: fc.constantFrom(..."aè<>/«'ῷ𐅵"), minLength: 1 });
  const property = fc.asyncProperty(
    fc.array(translationArbitrary),
    chunkLengthsArbitrary,
    async (expected, lengths) => {
      const answer = expected.map((text, index) => `<t n="${index + 1}">${text}</t>`).join("\n");
      const translations = [];
      for await (const text of readTranslations(
        splitIntoChunks(answer, lengths),
        expected.length,
      )) {
        translations.push(text);
      }
      expect(translations).toEqual(expected);
    },
  );
  await fc.assert(property, PARAMETERS);
});

it.each(LANGUAGES)("makes a corrupted %s stream consistent or rejects it", async (language) => {
  const sourceText = getFirstTwoSentences(language);
  const property = fc.asyncProperty(
    fc.constantFrom("translation", "words", "structure"),
    fc.nat(),
    replacementArbitrary,
    chunkLengthsArbitrary,
    async (task, position, replacement, lengths) => {
      const override = (answer: string) =>
        splitIntoChunks(corruptAnswer(answer, position, replacement), lengths);
      await runPipeline({ language, sourceText, overrides: { [task]: override } }).result.then(
        (sentences) => {
          expect(sentences.map(({ original }) => original).join(" ")).toBe(sourceText);
          sentences.forEach(expectConsistentSentence);
        },
        (error) => expect(error).toMatchObject({ reason: "invalid_output" }),
      );
    },
  );
  await fc.assert(property, PARAMETERS);
});
