import type { CheckRule, Features, FeatureValue, Language, Verdict } from "../codes";
import type { LogicalFunction } from "../syntax-terms";
import type { Lexeme, Reading, WordClaim } from "../types";
import type { IndexedClaim } from "./tree";

export type Case = FeatureValue<"case">;
export type Mood = FeatureValue<"mood">;

/** A reading with one gender at most: the check merges genders for display. */
export type FormReading = Reading & {
  /** A rare word or ending: accepted when claimed, but not offered beside a usual reading. */
  isRare?: boolean;
};

/** The check of one claim without its sentence. */
export type FormCheck = {
  verdict: Verdict;
  /** For a `contradicted` verdict: the lemma has no such form, or the form has other features. */
  rule?: "lemma" | "form";
  /** Every reading of the surface as a form of the claimed lemma, in the lexicon or not. */
  lemmaReadings: FormReading[];
  /** From the lexicon, else from the claimed paradigm, else the claimed lemma with no inflection. */
  lexeme: Lexeme;
  fullForm?: string;
  endingStart?: number;
};

/**
 * A condition on the token at `tokenIndex`, alone or together with the one at `otherIndex`. The
 * check calls `isSatisfied` with the claims to find objections, and with each token's other
 * readings to find which of the two is at fault and what decides an ambiguous form.
 */
export type Constraint = {
  rule: CheckRule;
  tokenIndex: number;
  otherIndex?: number;
  /** `other` is `token` again when there is no `otherIndex`. An absent feature must satisfy it. */
  isSatisfied: (token: Reading, other: Reading) => boolean;
};

/** A constraint that the claims break. `other` is `token` again when only one word is involved. */
export type Violation = {
  rule: CheckRule;
  token: IndexedClaim;
  other: IndexedClaim;
  /** A usual reading of `token`, under the same lemma, would satisfy the constraint. */
  isRepairable: boolean;
};

/** Lists the constraints that arise from `claim`, which is `claims[index]`. */
export type SyntaxRule = (claim: WordClaim, index: number, claims: WordClaim[]) => Constraint[];

/** What the sentence check needs to know of a language. Surfaces and lemmas arrive as written. */
export type LanguageEngine = {
  language: Language;

  /** The surfaces of the tokens in one written word: ["populus", "que"], ["καί", "ἐγώ"]. */
  splitWord: (word: string) => string[];
  /** Readings from the lexicon alone, likeliest first. */
  findReadings: (surface: string) => FormReading[];
  /** The lexicon's entry for the claimed lemma; among homographs, the one that fits the claim. */
  findLexeme: (claim: WordClaim) => Lexeme | undefined;
  /** True when the lexicon lacks the form, or has homographs that only a paradigm separates. */
  needsParadigm: (surface: string) => boolean;
  checkForm: (claim: WordClaim) => FormCheck;

  /** Undefined for an unknown preposition. */
  getGovernedCases: (preposition: WordClaim, object: WordClaim) => readonly Case[] | undefined;
  /** The finite moods that a subordinating conjunction takes; undefined when it takes any. */
  getGovernedMoods: (conjunction: WordClaim) => readonly Mood[] | undefined;
  /** The cases that express a function without a preposition. Unlisted functions take any case. */
  functionCases: Partial<Record<LogicalFunction, readonly Case[]>>;
  /** True when a finite verb may differ in number from its subject: collectives, schema attico. */
  allowsNumberMismatch: (subject: Reading, verb: Features) => boolean;
  /** Rules beyond the shared ones: agreement, subject and verb, government, function and case. */
  syntaxRules: readonly SyntaxRule[];
  /** True when a construction of the language explains the violation, so that none objects. */
  allowsViolation?: (violation: Violation, claims: WordClaim[]) => boolean;
};
