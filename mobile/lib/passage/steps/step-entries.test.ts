import { expect, test } from "vitest";
import { CAESAR_SENTENCE, createClause, createSentence } from "../../../../test/fixtures/sentences";
import { listComplements, listSubjects, listVerbs } from "./step-entries";

test("a compound form is one verb", () => {
  expect(listVerbs(CAESAR_SENTENCE).map(({ text }) => text)).toEqual(["victis", "profectus est"]);
});

test("an omitted copula is listed as a verb without a word", () => {
  const sentence = createSentence("Omnia rara", ["Omnia", "rara"], {
    clauses: [createClause({ impliedVerb: "sunt" })],
  });
  expect(listVerbs(sentence)).toEqual([{ text: "sunt" }]);
});

test("each subject is paired with its verb", () => {
  expect(listSubjects(CAESAR_SENTENCE).map(({ text, head }) => [text, head?.surface])).toEqual([
    ["Caesar", "profectus est"],
    ["hostibus", "victis"],
  ]);
});

test("an implied subject is paired with the finite verb of its clause", () => {
  const sentence = createSentence(
    "Ire volo",
    ["Ire | eo | verb | inf pres act", "volo | volo | verb | ind pres act 1 sg"],
    { clauses: [createClause({ tokenIndexes: [0, 1], impliedSubject: "io" })] },
  );
  expect(listSubjects(sentence)).toMatchObject([{ text: "io", head: { surface: "volo" } }]);
});

test("a complement is quoted with its preposition and attribute", () => {
  expect(listComplements(CAESAR_SENTENCE).map(({ text }) => text)).toEqual(["in magnam Galliam"]);
});

test.each([
  ["Quintus Fabius venit", ["Quintus Fabius"]],
  ["Quintus, Fabius venit", ["Quintus", "Fabius"]],
])("the subjects of %j are %j", (original, expected) => {
  const sentence = createSentence(original, [
    "Quintus | Quintus | noun | nom m sg | soggetto | 2",
    "Fabius  | Fabius  | noun | nom m sg | soggetto | 2",
    "venit",
  ]);
  expect(listSubjects(sentence).map(({ text }) => text)).toEqual(expected);
});
