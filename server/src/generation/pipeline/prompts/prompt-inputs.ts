// The data of each call. Keys are Italian because the prompts name them. The model sees sentences
// and words numbered from 1.
import { formatTag, type Language, type Reading } from "@chiosa/grammar";
import { needsParadigm } from "@chiosa/grammar/analysis";
import type { ModelMessage } from "../../../model/model";
import { formatPromptData } from "../../../model/prompt-data";
import type { WordAnswer } from "../answers/words-answer";
import type { PassageContext, SourceSentence, TranslatedSentence, WordRange } from "../types";

export type TranslationInput = { frasi: { n: number; testo: string }[] };
export type SentenceInput = { n: number; testo: string; traduzione: string; parole: string };
export type WordsInput = SentenceInput & { da: number; a: number };
export type DoubtInput = { analisi: WordAnswer; problema: string; letture: string[] };
export type RepairInput = SentenceInput & { dubbi: DoubtInput[] };
export type AnalysisInput<Sentence> = { prima: string; dopo: string; frasi: Sentence[] };

// The context is a window, so that input tokens grow linearly with the passage.
const PRECEDING_CONTEXT_WORDS = 80;
const FOLLOWING_CONTEXT_WORDS = 30;

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ");
}

function listWrittenWords(sentences: SourceSentence[]): string[] {
  return sentences.flatMap((sentence) => sentence.original.split(/\s+/));
}

function numberWords(surfaces: string[]): string {
  return surfaces.map((surface, index) => `${index + 1}:${surface.replace(/\s/g, "")}`).join(" ");
}

export function formatWordTag(reading: Reading): string {
  return `${reading.pos} ${formatTag(reading)}`.trim();
}

export function buildTranslationMessages(sentences: SourceSentence[]): ModelMessage[] {
  const input: TranslationInput = {
    frasi: sentences.map(({ index, original }) => ({
      n: index + 1,
      testo: collapseWhitespace(original),
    })),
  };
  return [{ role: "user", content: formatPromptData(input) }];
}

export function buildSentenceInput(sentence: TranslatedSentence): SentenceInput {
  return {
    n: sentence.index + 1,
    testo: collapseWhitespace(sentence.original),
    traduzione: sentence.translation,
    parole: numberWords(sentence.tokens.map((token) => token.surface)),
  };
}

/** An asterisk after a word asks for its paradigm. */
export function buildWordsInput(language: Language, range: WordRange): WordsInput {
  const surfaces = range.sentence.tokens.map(({ surface }) =>
    needsParadigm(language, surface) ? `${surface}*` : surface,
  );
  return {
    ...buildSentenceInput(range.sentence),
    parole: numberWords(surfaces),
    da: range.start + 1,
    a: range.end,
  };
}

/** Delimits `inputs` together with the text around them. */
export function formatAnalysisInput(context: PassageContext, inputs: SentenceInput[]): string {
  const numbers = inputs.map((input) => input.n);
  const precedingWords = listWrittenWords(context.sentences.slice(0, Math.min(...numbers) - 1));
  const followingWords = listWrittenWords(context.sentences.slice(Math.max(...numbers)));
  return formatPromptData({
    prima: precedingWords.slice(-PRECEDING_CONTEXT_WORDS).join(" "),
    dopo: followingWords.slice(0, FOLLOWING_CONTEXT_WORDS).join(" "),
    frasi: inputs,
  } satisfies AnalysisInput<SentenceInput>);
}
