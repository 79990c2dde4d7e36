import type { Sentence } from "@chiosa/contract";
import {
  describeFeatures,
  FUNCTION_TERMS,
  PART_OF_SPEECH_TERMS,
  type Language,
} from "@chiosa/grammar";

type WordData = {
  n: number;
  parola: string;
  paradigma: string;
  analisi: string;
  funzione: string;
  dipendeDa?: number;
  significato: string;
  dubbia?: true;
};

/** A sentence and its tokens as the practice prompts receive them. Word numbers start at 1. */
export type SentenceData = { frase: string; traduzione: string; parole: WordData[] };

export const SENTENCE_DATA_DESCRIPTION = `una "frase" latina o greca, la sua "traduzione" e l'analisi delle "parole", numerate da "n". Traduzione e analisi sono automatiche e possono sbagliare, soprattutto dove una parola è segnata "dubbia"`;

export function buildSentenceData(language: Language, sentence: Sentence): SentenceData {
  return {
    frase: sentence.original,
    traduzione: sentence.translation,
    parole: sentence.tokens.map((token) => ({
      n: token.index + 1,
      parola: token.surface,
      paradigma: token.paradigm,
      analisi: `${PART_OF_SPEECH_TERMS[token.pos]} ${describeFeatures(language, token)}`.trim(),
      funzione: FUNCTION_TERMS[token.function],
      dipendeDa: token.headIndex === null ? undefined : token.headIndex + 1,
      significato: token.meaning,
      dubbia: token.verdict === "contradicted" || undefined,
    })),
  };
}
