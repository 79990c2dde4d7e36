import { expect, test } from "vitest";
import { sortByLemma } from "./sort-by-lemma";

test("an enclitic sorts by its letters", () => {
  expect(sortByLemma(["Roma", "-que", "amo"], (lemma) => lemma)).toEqual(["amo", "-que", "Roma"]);
});
