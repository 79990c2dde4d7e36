import type { SourceSentence, TranslatedSentence, WordRange } from "./types";

/** A smaller value lowers latency; a larger one repeats the system prompt less often. */
export const MAX_WORDS_PER_CALL = 26;

/** Groups consecutive `items` up to `MAX_WORDS_PER_CALL`. A larger item is a group of its own. */
function groupByWordCount<Item>(items: Item[], countWords: (item: Item) => number): Item[][] {
  const groups: Item[][] = [];
  let wordCount = 0;
  for (const item of items) {
    const lastGroup = groups.at(-1);
    wordCount += countWords(item);
    if (lastGroup && wordCount <= MAX_WORDS_PER_CALL) {
      lastGroup.push(item);
    } else {
      groups.push([item]);
      wordCount = countWords(item);
    }
  }
  return groups;
}

/** A batch is analyzed together: one long sentence, or several short ones. */
export function planBatches(sentences: SourceSentence[]): SourceSentence[][] {
  return groupByWordCount(sentences, (sentence) => sentence.tokens.length);
}

function splitIntoEqualRanges(sentence: TranslatedSentence): WordRange[] {
  const tokenCount = sentence.tokens.length;
  const rangeCount = Math.ceil(tokenCount / MAX_WORDS_PER_CALL);
  return Array.from({ length: rangeCount }, (_, index) => ({
    sentence,
    start: Math.round((tokenCount * index) / rangeCount),
    end: Math.round((tokenCount * (index + 1)) / rangeCount),
  }));
}

/** The ranges of each word call of a batch. */
export function planWordCalls(batch: TranslatedSentence[]): WordRange[][] {
  return groupByWordCount(batch.flatMap(splitIntoEqualRanges), (range) => range.end - range.start);
}
