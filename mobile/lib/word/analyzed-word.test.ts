import { applyCorrections } from "@chiosa/contract";
import { parseTag } from "@chiosa/grammar";
import { expect, test } from "vitest";
import { CAESAR_SENTENCE, createSentence } from "../../../test/fixtures/sentences";
import {
  describeFunction,
  describeParse,
  findWord,
  listDependents,
  listWords,
} from "./analyzed-word";

test.each([6, 7])("token %i of a compound form resolves to the whole form", (tokenIndex) => {
  const word = findWord(CAESAR_SENTENCE, tokenIndex)!;
  expect([word.surface, word.token.lemma, describeParse("la", word)]).toEqual([
    "profectus est",
    "proficiscor",
    "indicativo perfetto deponente, 3ª persona singolare",
  ]);
});

test("a compound form takes its head from the auxiliary when the participle depends on it", () => {
  const sentence = createSentence(
    "dicit captum esse",
    [
      "dicit  | dico  | verb | ind pres act 3 sg       | predicato",
      "captum | capio | verb | part perf pass acc m sg | predicato | 2",
      "esse   | sum   | verb | inf pres act            | predicato | 0",
    ],
    { compoundForms: [{ tokenIndexes: [1, 2], mood: "inf", tense: "perf", voice: "pass" }] },
  );
  expect(findWord(sentence, 1)?.headIndex).toBe(0);
});

test("a compound form is listed once", () => {
  const surfaces = listWords(CAESAR_SENTENCE).map((word) => word.surface);
  expect(surfaces.slice(-2)).toEqual(["Galliam", "profectus est"]);
});

test("the dependents of a compound form are those of all its tokens", () => {
  const dependents = listDependents(CAESAR_SENTENCE, findWord(CAESAR_SENTENCE, 7)!);
  expect(dependents.map((word) => word.surface)).toEqual(["Caesar", "victis", "Galliam"]);
});

test("an uninflected word is described by its part of speech", () => {
  expect(describeParse("la", findWord(CAESAR_SENTENCE, 3)!)).toBe("preposizione");
});

test("an undetermined function has no description", () => {
  expect(describeFunction({ function: "indeterminata" })).toBeUndefined();
});

test("a compound form is contradicted when its auxiliary is", () => {
  const sentence = structuredClone(CAESAR_SENTENCE);
  sentence.tokens[7]!.verdict = "contradicted";
  expect(findWord(sentence, 6)?.status).toBe("contradicted");
});

function correctProfectus(tag: string) {
  const correction = {
    lemma: "proficiscor",
    pos: "verb",
    function: "predicato",
    meaning: "partire",
  } as const;
  const wordCorrections = [{ ...correction, ...parseTag(tag), tokenIndex: 6 }];
  return findWord(applyCorrections({ ...CAESAR_SENTENCE, wordCorrections }), 6);
}

test("a compound form corrected to another tense stays one word", () => {
  expect(correctProfectus("ind plup dep 3 sg")).toMatchObject({
    surface: "profectus est",
    features: { tense: "plup" },
    status: "corrected",
  });
});

test("a compound form corrected to a participle splits into its words", () => {
  expect(correctProfectus("part perf dep nom m sg")?.surface).toBe("profectus");
});
