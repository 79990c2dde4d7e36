// Morphology is stored as these codes. Each value is unique across all lists, so a parse can be
// written as an unordered tag such as "ind perf act 3 sg".

export const LANGUAGES = ["la", "grc"] as const;
export type Language = (typeof LANGUAGES)[number];

export const PARTS_OF_SPEECH = [
  "noun",
  "adj",
  "pron",
  "verb",
  "adv",
  "prep",
  "conj",
  "interj",
  "num",
  "art",
  "particle",
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

/** In the order in which a student says them aloud. */
export const FEATURE_VALUES = {
  mood: ["ind", "subj", "opt", "imp", "inf", "part", "gerund", "gerundive", "supine", "vadj"],
  tense: ["pres", "impf", "fut", "aor", "perf", "plup", "futperf"],
  /** `mp` is the Greek medio-passive outside aorist and future; `dep` is the Latin deponent. */
  voice: ["act", "mid", "pass", "mp", "dep"],
  person: ["1", "2", "3"],
  case: ["nom", "gen", "dat", "acc", "voc", "abl", "loc"],
  gender: ["m", "f", "n"],
  number: ["sg", "du", "pl"],
  degree: ["pos", "comp", "sup"],
} as const;

export type FeatureName = keyof typeof FEATURE_VALUES;
export type FeatureValue<Name extends FeatureName = FeatureName> =
  (typeof FEATURE_VALUES)[Name][number];
export const FEATURE_NAMES = Object.keys(FEATURE_VALUES) as FeatureName[];

/** A feature that does not apply, or is not claimed, is absent. */
export type Features = { [Name in FeatureName]?: FeatureValue<Name> };

export const VERDICTS = ["confirmed", "contradicted", "unchecked"] as const;
export type Verdict = (typeof VERDICTS)[number];

/** What a check rests on: the word alone (`lemma`, `form`) or its relation to another word. */
export const CHECK_RULES = [
  "lemma",
  "form",
  "agreement",
  "subject_verb",
  "preposition",
  "conjunction",
  "function",
] as const;
export type CheckRule = (typeof CHECK_RULES)[number];
