import { LANGUAGES, type Language } from "@chiosa/grammar";
import { expect, it } from "vitest";
import { checkWords } from "../check-words";
import { PROMPT_EXAMPLES } from "../prompts/examples";
import { splitPassage } from "../split-passage";
import { convertWordRange, wordAnswerSchema } from "./words-answer";

/** Converts the prompt's example after merging `changes` into the words with those numbers. */
function convertExample(changes: Record<number, object> = {}, language: Language = "la") {
  const example = PROMPT_EXAMPLES[language];
  const sentence = { ...splitPassage(language, example.sentence.testo)[0], translation: "" };
  const answers = example.words.parole.map((word) =>
    wordAnswerSchema.parse({ ...word, ...changes[word.i] }),
  );
  const problems: string[] = [];
  const range = { sentence, start: 0, end: sentence.tokens.length };
  const words = convertWordRange(language, range, answers, (problem) => problems.push(problem));
  return { words, problems };
}

it.each(LANGUAGES)("accepts the %s example, and the check has no objection to it", (language) => {
  const { words, problems } = convertExample({}, language);
  expect(problems).toEqual([]);
  expect(checkWords(language, words).filter(({ check }) => check.objection)).toEqual([]);
});

it.each([
  ["numbers as strings", { 1: { i: "1", h: "6" } }],
  ["null for no head", { 6: { h: null } }],
  ["a function by its school term", { 5: { f: "Complemento di moto a luogo" } }],
  ["other abbreviations and separators", { 1: { t: "NOUN, nom. masc. sing." } }],
  ["joined person and number", { 10: { t: "verb 3sg perf ind act" } }],
  ["a participle without its part of speech", { 3: { t: "part perf pass abl m pl" } }],
  ["the case that a preposition governs", { 4: { t: "prep + acc" } }],
  ["a hyphen or an asterisk on the copied word", { 5: { w: "Morinos*" }, 9: { w: "-que" } }],
  ["a corrected spelling of the copied word", { 8: { w: "opsides" } }],
])("reads %s like the canonical form", (_, changes) => {
  expect(convertExample(changes)).toEqual(convertExample());
});

it("takes the lemma from the start of a paradigm", () => {
  expect(convertExample().words[4]).toMatchObject({
    lemma: "Morini",
    paradigm: "Morini, -orum, m. pl.",
  });
});

it("claims no gender when the model leaves it open", () => {
  const { words, problems } = convertExample({ 2: { t: "noun abl m/f pl" } });
  expect([words[1].gender, problems]).toEqual([undefined, []]);
});

it("reads a Greek middle outside aorist and future as medio-passive", () => {
  expect(convertExample({ 6: { t: "verb ind impf mid 3 pl" } }, "grc").words[5].voice).toBe("mp");
});

it.each([
  ["a missing word", { 4: { i: 40 } }, "manca la parola 4 (in)"],
  ["shifted numbers", { 2: { w: "victis" } }, 'hai scritto "victis"'],
  ["a head out of range", { 1: { h: 11 } }, "fra 0 e 10"],
  ["a cycle of heads", { 6: { h: 7 } }, "6, 7 formano un circolo"],
  ["an empty lemma", { 1: { l: " " } }, "manca il lemma"],
  ["an unknown feature code", { 1: { t: "noun erg m sg" } }, '"erg"'],
  ["two cases", { 2: { t: "noun dat/abl m pl" } }, "un solo codice fra nom"],
  ["a finite verb without a tense", { 10: { t: "verb ind act 3 sg" } }, "un solo codice fra pres"],
])("reports %s", (_, changes, expected) => {
  expect(convertExample(changes).problems).toEqual([expect.stringContaining(expected)]);
});
