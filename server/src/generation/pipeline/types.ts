import type { SentenceAnalysis } from "@chiosa/contract";
import type {
  Language,
  Lexeme,
  LogicalFunction,
  SourceToken,
  WordCheck,
  WordClaim,
} from "@chiosa/grammar";
import type { Model } from "../../model/model";

export type SourceSentence = { index: number; original: string; tokens: SourceToken[] };
export type TranslatedSentence = SourceSentence & { translation: string };

/** What every call for one passage shares. */
export type PassageContext = {
  model: Model;
  language: Language;
  sentences: SourceSentence[];
  signal: AbortSignal;
};

/** The tokens of `sentence` that one call analyzes. `end` is exclusive. */
export type WordRange = { sentence: TranslatedSentence; start: number; end: number };

/** The model's validated analysis of the token at `index`. */
export type ClaimedWord = WordClaim & {
  index: number;
  function: LogicalFunction;
  headIndex: number | null;
  meaning: string;
};

export type CheckedWord = { claim: ClaimedWord; check: WordCheck };
export type CheckedSentence = TranslatedSentence & { words: CheckedWord[] };

export type SentenceStructure = Omit<SentenceAnalysis, "tokens">;

/** `lexemes` has one entry for each distinct lemma and paradigm among `tokens`. */
export type GeneratedAnalysis = SentenceAnalysis & { lexemes: Lexeme[] };

export type GeneratedSentence = {
  index: number;
  original: string;
  translation: string;
  analysis: GeneratedAnalysis | null;
};

export type AnalyzedSentence = GeneratedSentence & { analysis: GeneratedAnalysis };
