import { expect, test } from "vitest";
import { formatParadigm, formatParadigmAfterLemma } from "./format-paradigm";

test("each ending is joined to its hyphen", () => {
  expect(formatParadigm("bonus, -a, -um")).toBe("bonus, -\u2060a, -\u2060um");
});

test("an entry does not repeat its lemma", () => {
  expect(formatParadigmAfterLemma("sum, es, fui, esse", "sum")).toBe(", es, fui, esse");
});

test("a paradigm that starts with another word follows the lemma in parentheses", () => {
  expect(formatParadigmAfterLemma("sui, sibi, se", "se")).toBe(" (sui, sibi, se)");
});
