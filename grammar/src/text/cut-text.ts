import type { Language } from "../codes";
import { splitSentences } from "./split-sentences";

export type LengthRange = { minLength: number; maxLength: number };

/** For a sentence longer than a part: the last clause end, else the last space, else `limit`. */
function findCutInsideSentence(text: string, start: number, limit: number): number {
  const window = text.slice(start, limit);
  const head = /^[^]*[;:·,](?=\s)/.exec(window) ?? /^[^]*\S(?=\s)/.exec(window);
  return head ? start + head[0].length : limit;
}

/** Cuts `text` at sentence ends into as few parts as possible, each within the given lengths. */
export function cutText(language: Language, text: string, range: LengthRange): string[] {
  const source = text.trim();
  const sentenceEnds = splitSentences(language, source).map((sentence) => sentence.end);
  const parts: string[] = [];
  let start = 0;
  let sentenceCount = 0;

  while (source.length - start > range.maxLength) {
    const earliestEnd = start + range.minLength;
    const limit = Math.min(start + range.maxLength, source.length - range.minLength - 1);
    while ((sentenceEnds[sentenceCount] ?? Infinity) <= limit) sentenceCount += 1;
    const sentenceEnd = sentenceEnds[sentenceCount - 1] ?? 0;
    const end =
      sentenceEnd > earliestEnd ? sentenceEnd : findCutInsideSentence(source, earliestEnd, limit);
    parts.push(source.slice(start, end).trim());
    start = end;
  }
  return [...parts, source.slice(start).trim()].filter((part) => part !== "");
}
