import type { TextSpan } from "@chiosa/grammar";

const LETTER = /[\p{L}\p{M}]/u;

/** The words of `sentenceText` that `question` quotes first. Empty unless they occur exactly once. */
export function findQuotedSpans(question: string, sentenceText: string): TextSpan[] {
  const text = /«([^»]+)»/.exec(question)?.[1];
  if (text === undefined) return [];

  const spans: TextSpan[] = [];
  let start = sentenceText.indexOf(text);
  while (start >= 0) {
    const end = start + text.length;
    const adjacentCharacters = sentenceText.charAt(start - 1) + sentenceText.charAt(end);
    if (!LETTER.test(adjacentCharacters)) spans.push({ text, start, end });
    start = sentenceText.indexOf(text, end);
  }
  return spans.length === 1 ? spans : [];
}
