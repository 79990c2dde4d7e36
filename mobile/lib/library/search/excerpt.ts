import { createSearchKey, splitWords, type Language, type TextSpan } from "@chiosa/grammar";
import type { LineMatch } from "./search-library";

/** The most characters kept before the first match, so that it falls on the first row. */
const LEADING_CONTEXT_LENGTH = 28;
const EXCERPT_LENGTH = 200;

export type Range = Pick<TextSpan, "start" | "end">;
export type Excerpt = { text: string; highlights: Range[] };

function startsWithTerm(key: string, terms: string[]): boolean {
  return terms.some((term) => key.startsWith(term));
}

function findMatchedWords(language: Language, { line, side }: LineMatch, terms: string[]): Range[] {
  const lemmaKeys = side === "original" ? line.lemmaKey.slice(1, -1).split(" ") : [];
  const lemmaStarts = line.tokenStarts.filter((_, index) =>
    startsWithTerm(lemmaKeys[index] ?? "", terms),
  );
  return splitWords(language, line[side]).filter(
    ({ text, start }) =>
      lemmaStarts.includes(start) || startsWithTerm(createSearchKey(text), terms),
  );
}

/** The part of the matching line that shows the match, on one line. */
export function createExcerpt(language: Language, match: LineMatch, terms: string[]): Excerpt {
  const text = match.line[match.side].replace(/\s/g, " ");
  const words = findMatchedWords(language, match, terms);
  const firstStart = words[0]?.start ?? 0;
  const contextStart = text.indexOf(" ", firstStart - LEADING_CONTEXT_LENGTH) + 1;
  const start = firstStart > LEADING_CONTEXT_LENGTH ? Math.min(contextStart, firstStart) : 0;
  const end = start + EXCERPT_LENGTH;
  const prefix = start > 0 ? "…" : "";
  const shift = prefix.length - start;
  return {
    text: prefix + text.slice(start, end) + (end < text.length ? "…" : ""),
    highlights: words
      .filter((word) => word.end <= end)
      .map((word) => ({ start: word.start + shift, end: word.end + shift })),
  };
}
