import type { Sentence } from "@chiosa/contract";

/** A word as typed, with the punctuation that must stay on its line. */
export type WrittenWord = {
  prefix: string;
  text: string;
  suffix: string;
  /** Two for "populusque". Empty for a number, a detached mark or a word not yet analyzed. */
  tokenIndexes: number[];
  startsLine: boolean;
};

type WordSpan = { start: number; end: number; tokenIndexes: number[] };

function groupTokensBySpan(sentence: Sentence): WordSpan[] {
  const spans: WordSpan[] = [];
  for (const { start, end, index } of sentence.tokens) {
    const lastSpan = spans.at(-1);
    if (lastSpan?.start === start) lastSpan.tokenIndexes.push(index);
    else spans.push({ start, end, tokenIndexes: [index] });
  }
  return spans;
}

/** Splits `sentence.original` into written words. Only whitespace is dropped. */
export function splitWrittenWords(sentence: Sentence): WrittenWord[] {
  const { original } = sentence;
  const spans = groupTokensBySpan(sentence);
  const words: WrittenWord[] = [];
  let startsLine = false;
  let offset = 0;

  function addWord(text: string, prefix = "", tokenIndexes: number[] = []): void {
    words.push({ prefix, text, suffix: "", tokenIndexes, startsLine });
    startsLine = false;
  }

  for (const span of [...spans, undefined]) {
    const gap = original.slice(offset, span?.start);
    const previousWord = words.at(-1);
    let prefix = "";
    for (const { 0: run, index } of gap.matchAll(/\s+|\S+/g)) {
      if (run.trim() === "") startsLine = run.includes("\n");
      else if (index === 0 && previousWord) previousWord.suffix = run;
      else if (index + run.length === gap.length && span) prefix = run;
      else addWord(run);
    }
    if (span) {
      addWord(original.slice(span.start, span.end), prefix, span.tokenIndexes);
      offset = span.end;
    }
  }
  return words;
}

/** The written words that hold `tokenIndexes`, in text order, with "…" where others intervene. */
export function quoteTokens(sentence: Sentence, tokenIndexes: number[]): string {
  let quote = "";
  let previousEnd: number | undefined;
  for (const span of groupTokensBySpan(sentence)) {
    const includedIndexes = span.tokenIndexes.filter((index) => tokenIndexes.includes(index));
    if (includedIndexes.length === 0) {
      previousEnd = undefined;
      continue;
    }
    if (previousEnd !== undefined) quote += sentence.original.slice(previousEnd, span.start);
    else if (quote !== "") quote += " … ";
    quote +=
      includedIndexes.length === span.tokenIndexes.length
        ? sentence.original.slice(span.start, span.end)
        : includedIndexes.map((index) => sentence.tokens[index]?.surface).join(" ");
    previousEnd = span.end;
  }
  return quote.replace(/\s+/g, " ");
}
