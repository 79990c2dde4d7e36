import { LANGUAGES, type Language } from "@chiosa/grammar";
import { expect, it } from "vitest";
import { PROMPT_EXAMPLES } from "../prompts/examples";
import { splitPassage } from "../split-passage";
import { convertStructure, sentenceStructureSchema } from "./structure-answer";

// 1:Caesar 2:hostibus 3:victis 4:in 5:Morinos 6:profectus 7:est 8:obsides 9:que 10:poposcit
const { proposizioni, costrutti, letterale } = PROMPT_EXAMPLES.la.structure;

function convertExample(changes: object = {}, language: Language = "la") {
  const example = PROMPT_EXAMPLES[language];
  const [sentence] = splitPassage(language, example.sentence.testo);
  const answer = sentenceStructureSchema.parse({ ...example.structure, ...changes });
  const problems: string[] = [];
  const structure = convertStructure(language, sentence, answer, (problem) =>
    problems.push(problem),
  );
  const constructions = structure.constructions.map(({ id, ...construction }) => construction);
  return { ...structure, constructions, problems };
}

function changeClause(index: number, changes: object) {
  return { proposizioni: proposizioni.with(index, { ...proposizioni[index], ...changes }) };
}

function replacePhrase(index: number, ...phrases: { w: string; x: string }[]) {
  return { letterale: letterale.toSpliced(index, 1, ...phrases) };
}

it.each(LANGUAGES)("accepts the %s example", (language) => {
  expect(convertExample({}, language).problems).toEqual([]);
});

it("derives each clause's degree from the tree", () => {
  const { clauses } = convertExample(changeClause(2, { r: "sub", p: 2 }));
  expect(clauses.map(({ degree }) => degree)).toEqual([0, 1, 2]);
});

it("gives a coordinate clause the degree of its partner", () => {
  const { clauses } = convertExample(changeClause(2, { p: 2 }));
  expect(clauses.map(({ degree }) => degree)).toEqual([0, 1, 1]);
});

it("keeps the exact tokens of an interrupted construction", () => {
  const { constructions } = convertExample({ costrutti: [{ ...costrutti[0], w: "6-7 2" }] });
  expect(constructions).toMatchObject([{ startToken: 1, endToken: 6, tokenIndexes: [1, 5, 6] }]);
});

it.each([
  ["a token list as an array", changeClause(0, { w: [1, 4, 5, 6, 7] })],
  ["commas and an en dash", changeClause(0, { w: "1, 4–7" })],
  ["a clause that includes its subordinate", changeClause(0, { w: "1-7" })],
  ["a conjunction in no clause", changeClause(2, { w: "8 10" })],
  ["null for empty fields", changeClause(0, { s: null, v: undefined, p: null })],
  ["an implied subject in brackets", changeClause(2, { s: "[Cesare]" })],
  ["a relation in full", changeClause(1, { r: "subordinata" })],
  [
    "a construction outside the list",
    { costrutti: [...costrutti, { t: "chiasmo", w: "1", x: "…" }] },
  ],
  ["a word in two phrases", replacePhrase(6, { w: "8-9", x: "ostaggi" })],
  ["a phrase without words", replacePhrase(5, { w: "", x: "e" }, { w: "9-10", x: "chiese" })],
  ["a phrase without text", replacePhrase(5, { w: "9", x: "" }, { w: "10", x: "e chiese" })],
])("reads %s like the canonical form", (_, changes) => {
  expect(convertExample(changes)).toEqual(convertExample());
});

it.each([
  ["a reversed span", { costrutti: [{ ...costrutti[0], w: "3-2" }] }, '"3-2" non è'],
  ["a span out of range", { composte: [{ w: "6-11", t: "inf fut act" }] }, '"6-11" non è'],
  ["a noun in no clause", changeClause(0, { w: "4-7" }), "manca la parola 1 (Caesar)"],
  ["a noun in no phrase", replacePhrase(6), "manca la parola 8 (obsides)"],
  ["a governing clause out of range", changeClause(1, { p: 4 }), "fra 0 e 3"],
  ["a cycle of clauses", changeClause(0, { r: "sub", p: 2 }), "formano un circolo"],
])("reports %s", (_, changes, expected) => {
  expect(convertExample(changes).problems[0]).toContain(expected);
});
