import { z } from "zod";
import type { ReportProblem } from "./answer-fields";

/** A string such as "1 4-7". A number or an array of numbers is read as the same list. */
export const tokenListSchema = z.preprocess(
  (value) => (Array.isArray(value) || typeof value === "number" ? String(value) : (value ?? "")),
  z.string(),
);

/** The distinct token indexes that `list` names, in its order. */
export function parseTokenList(
  list: string,
  tokenCount: number,
  reportProblem: ReportProblem,
): number[] {
  const indexes = new Set<number>();
  for (const [range, firstDigits, lastDigits] of list.matchAll(/(\d+)(?:\s*[-–]\s*(\d+))?/g)) {
    const first = Number(firstDigits);
    const last = Number(lastDigits ?? firstDigits);
    if (first < 1 || first > last || last > tokenCount) {
      reportProblem(`"${range}" non è un numero o un intervallo crescente fra 1 e ${tokenCount}`);
      continue;
    }
    for (let number = first; number <= last; number++) indexes.add(number - 1);
  }
  return [...indexes];
}

export function sortIndexes(indexes: number[]): number[] {
  return indexes.toSorted((a, b) => a - b);
}
