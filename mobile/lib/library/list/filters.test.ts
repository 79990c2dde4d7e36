import { expect, test } from "vitest";
import { LIBRARY_ENTRIES } from "../../../../test/fixtures/library";
import { filterEntries, toggleChoice, type Filters } from "./filters";

test.each<[Filters, string[]]>([
  [{ language: "grc" }, ["La morale"]],
  [{ status: "draft" }, [""]],
  [{ isFavorite: true }, ["Un aiuto inatteso"]],
  [{ author: "fedro" }, ["Il lupo"]],
  [{ construction: "ablativo_assoluto" }, ["Un aiuto inatteso"]],
  [{ language: "grc", isFavorite: true }, []],
])("%o keeps %o", (filters, expectedTitles) => {
  expect(filterEntries(LIBRARY_ENTRIES, filters).map(({ title }) => title)).toEqual(expectedTitles);
});

test("choosing the active value removes its filter", () => {
  const filters = toggleChoice(
    { language: "la", status: "ready" },
    { name: "language", value: "la" },
  );
  expect(filters).toStrictEqual({ status: "ready" });
});
