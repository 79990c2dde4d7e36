import { createSearchKey, splitWords, type Language, type TextSpan } from "@chiosa/grammar";
import type { LineMatch } from "./search-library";

/** In characters: what two rows hold on a small phone, and what one row holds before a word. */
const VISIBLE_LENGTH = 60;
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
  const cutOffset = Math.min(firstStart - LEADING_CONTEXT_LENGTH, text.length - VISIBLE_LENGTH);
  const start = cutOffset > 0 ? Math.min(text.indexOf(" ", cutOffset) + 1, firstStart) : 0;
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
