// Text recognition confuses commas and periods, so a request may join or cut sample sentences.
import { parseTokenList } from "@chiosa/server/generation/pipeline/answers/token-list";
import type { SentenceAnswers } from "./samples/sample-notation";

/** Fewer words out of their sentence could be a different text with another meaning. */
const MIN_FRAGMENT_WORDS = 4;

/**
 * Adds `shift` to the word numbers of `sentence` and keeps what then lies in 1 to `wordCount`. A
 * fragment has only its literal translation, and none when the cut divides a phrase.
 */
function shiftSentence(
  sentence: SentenceAnswers,
  shift: number,
  wordCount: number,
): SentenceAnswers | undefined {
  const isKept = (number: number): boolean => number + shift >= 1 && number + shift <= wordCount;
  const listNumbers = ({ w }: { w: string }): number[] =>
    parseTokenList(w, sentence.words.length, () => undefined).map((index) => index + 1);

  function shiftSpans<Span extends { w: string }>(spans: Span[]): Span[] {
    return spans
      .filter((span) => listNumbers(span).every(isKept))
      .map((span) => ({ ...span, w: span.w.replace(/\d+/g, (digits) => `${+digits + shift}`) }));
  }

  const { proposizioni, composte, costrutti, letterale, nota } = sentence.structure;
  const phrases = shiftSpans(letterale);
  const overlappingPhrases = letterale.filter((phrase) => listNumbers(phrase).some(isKept));
  if (phrases.length < overlappingPhrases.length) return undefined;

  const words = sentence.words
    .filter(({ i }) => isKept(i))
    .map((word) => ({
      ...word,
      i: word.i + shift,
      h: word.h > 0 && isKept(word.h) ? word.h + shift : 0,
    }));
  const isWhole = words.length === sentence.words.length;
  return {
    translation: isWhole ? sentence.translation : phrases.map(({ x }) => x).join(" "),
    words,
    structure: {
      proposizioni: isWhole ? shiftSpans(proposizioni) : [],
      composte: shiftSpans(composte),
      costrutti: shiftSpans(costrutti),
      letterale: phrases,
      nota: isWhole ? nota : "",
    },
  };
}

function joinSentences(first: SentenceAnswers, second: SentenceAnswers): SentenceAnswers {
  const firstClauses = first.structure.proposizioni;
  const secondClauses = second.structure.proposizioni.map((clause) => ({
    ...clause,
    p: clause.p === 0 ? 0 : clause.p + firstClauses.length,
  }));
  const hasAllClauses = firstClauses.length > 0 && secondClauses.length > 0;
  return {
    translation: `${first.translation} ${second.translation}`,
    words: [...first.words, ...second.words],
    structure: {
      proposizioni: hasAllClauses ? [...firstClauses, ...secondClauses] : [],
      composte: [...first.structure.composte, ...second.structure.composte],
      costrutti: [...first.structure.costrutti, ...second.structure.costrutti],
      letterale: [...first.structure.letterale, ...second.structure.letterale],
      nota: `${first.structure.nota} ${second.structure.nota}`,
    },
  };
}

/** The answers for the tokens `start` to `end` (exclusive), counted across all of `sentences`. */
export function extractExcerpt(
  sentences: SentenceAnswers[],
  start: number,
  end: number,
): SentenceAnswers | undefined {
  if (end - start < MIN_FRAGMENT_WORDS) return undefined;
  const parts: SentenceAnswers[] = [];
  let sentenceStart = 0;
  for (const sentence of sentences) {
    const sentenceEnd = sentenceStart + sentence.words.length;
    if (sentenceStart < end && sentenceEnd > start) {
      const part = shiftSentence(sentence, sentenceStart - start, end - start);
      if (!part) return undefined;
      parts.push(part);
    }
    sentenceStart = sentenceEnd;
  }
  return parts.reduce(joinSentences);
}
