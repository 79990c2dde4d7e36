import { expect, test } from "vitest";
import { createClause } from "../../../../test/fixtures/sentences";
import { buildClauseTree, formatDegree } from "./clause-tree";

test("nests each clause under its governing clause, also when that comes later", () => {
  const clauses = [2, 0, null, 2].map((parentIndex) => createClause({ parentIndex }));
  expect(buildClauseTree(clauses)).toMatchObject([
    { index: 2, children: [{ index: 0, children: [{ index: 1 }] }, { index: 3 }] },
  ]);
});

test("writes a degree as a Roman numeral", () => {
  expect([1, 4].map(formatDegree)).toEqual(["I", "IV"]);
});
