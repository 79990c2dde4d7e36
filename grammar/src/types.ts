import type { CheckRule, Features, PartOfSpeech, Verdict } from "./codes";
import type { LogicalFunction } from "./syntax-terms";

/** A slice of a longer text. `start` and `end` are UTF-16 offsets; `end` is exclusive. */
export type TextSpan = { text: string; start: number; end: number };

/** All that is needed to inflect one lemma without the lexicon. Passages store it as JSON. */
export type Inflection = {
  /** Identifier of the table of endings. */
  pattern: string;
  /** Stems, principal parts and irregular forms, by key. */
  stems: Record<string, string>;
  /** Properties of the lemma that select or restrict forms, such as gender or "deponent". */
  traits: string[];
};

/** One cell of an inflection table. The written form is `stem + ending`. */
export type InflectedForm = { features: Features; stem: string; ending: string };

/** One possible parse of a form. */
export type Reading = Features & { lemma: string; pos: PartOfSpeech };

/** A dictionary entry: from the lexicon, or derived from the paradigm that the model gave. */
export type Lexeme = {
  lemma: string;
  pos: PartOfSpeech;
  /** School citation: "mitto, -is, misi, missum, -ĕre", "λόγος, -ου, ὁ", "in + abl.". */
  paradigm: string;
  paradigmSource: "lexicon" | "model";
  /** Absent when the word does not inflect or its paradigm cannot be parsed. */
  inflection?: Inflection;
};

/**
 * A syntactic word. The parts of one written word (populus + que, καί + ἐγώ) are consecutive
 * tokens with the same `start` and `end`: the span of the whole written word in its sentence.
 */
export type SourceToken = { surface: string; start: number; end: number };

/**
 * What the model asserts of one token. Heads follow school grammar: a preposition, an article and
 * an attribute depend on their noun; a conjunction on the verb or word that it introduces; a
 * subject and a predicate noun on the verb; the main verb has no head.
 */
export type WordClaim = Reading & {
  surface: string;
  /** Given only for a lemma that the lexicon lacks. */
  paradigm?: string;
  function?: LogicalFunction;
  headIndex?: number | null;
};

/** The rule behind an objection or a choice of reading, with the other token that it involves. */
export type CheckReason = { rule: CheckRule; tokenIndex?: number };

export type WordCheck = {
  verdict: Verdict;
  /** Present when the verdict is `contradicted`. */
  objection?: CheckReason;
  /** Readings of the form other than the claimed one, likeliest first. */
  otherReadings: Reading[];
  /** What in the sentence supports the claimed reading against `otherReadings`. */
  decidedBy?: CheckReason;
  lexeme: Lexeme;
  /** The form behind an elision or a syncope: ἀλλά for ἀλλ’, superavisset for superasset. */
  fullForm?: string;
  /** Offset in `surface` at which the ending starts. */
  endingStart?: number;
};
