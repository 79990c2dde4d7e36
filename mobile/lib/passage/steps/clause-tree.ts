import type { Clause } from "@chiosa/contract";

export type ClauseNode = { index: number; clause: Clause; children: ClauseNode[] };

/** Returns the independent clauses, each with the clauses under it, in the order of `clauses`. */
export function buildClauseTree(
  clauses: Clause[],
  parentIndex: number | null = null,
): ClauseNode[] {
  return clauses.flatMap((clause, index) =>
    clause.parentIndex === parentIndex
      ? { index, clause, children: buildClauseTree(clauses, index) }
      : [],
  );
}

const ROMAN_NUMERALS = ["I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX", "X"];

export function formatDegree(degree: number): string {
  return ROMAN_NUMERALS[degree - 1] ?? String(degree);
}
