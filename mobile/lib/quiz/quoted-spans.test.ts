import { expect, test } from "vitest";
import { findQuotedSpans } from "./quoted-spans";

test("a quoted word is found as a whole word", () => {
  expect(findQuotedSpans("Che forma è «est»?", "Potestas est magna.")).toEqual([
    { text: "est", start: 9, end: 12 },
  ]);
});

test.each([
  ["no quotation", "Qual è il soggetto?"],
  ["a lemma that is not in the sentence", "Qual è il paradigma di «venio»?"],
  ["a word that occurs twice", "Che cos'è «cum»?"],
])("a question with %s has no span", (_, question) => {
  expect(findQuotedSpans(question, "Caesar, cum venisset cum legione, vicit.")).toEqual([]);
});
