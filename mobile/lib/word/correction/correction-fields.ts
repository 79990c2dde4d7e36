import {
  FEATURE_VALUES,
  type FeatureName,
  type Features,
  type FeatureValue,
  type Language,
  type PartOfSpeech,
} from "@chiosa/grammar";

type Parse = Features & { pos: PartOfSpeech };

const NOMINAL: FeatureName[] = ["case", "gender", "number"];
const FINITE: FeatureName[] = ["tense", "voice", "person", "number"];

const FEATURES_BY_POS: Partial<Record<PartOfSpeech, FeatureName[]>> = {
  noun: NOMINAL,
  pron: NOMINAL,
  num: NOMINAL,
  art: NOMINAL,
  adj: [...NOMINAL, "degree"],
  adv: ["degree"],
};

const FEATURES_BY_MOOD: Record<FeatureValue<"mood">, FeatureName[]> = {
  ind: FINITE,
  subj: FINITE,
  opt: FINITE,
  imp: FINITE,
  inf: ["tense", "voice"],
  part: ["tense", "voice", ...NOMINAL],
  gerund: ["case"],
  supine: ["case"],
  gerundive: NOMINAL,
  vadj: NOMINAL,
};

const ABSENT_CODES: Record<Language, (FeatureValue | PartOfSpeech)[]> = {
  la: ["art", "opt", "vadj", "aor", "mid", "mp", "du"],
  grc: ["gerund", "gerundive", "supine", "dep", "abl", "loc"],
};

export function listApplicableFeatures({ pos, mood }: Parse): FeatureName[] {
  if (pos !== "verb") return FEATURES_BY_POS[pos] ?? [];
  return mood ? ["mood", ...FEATURES_BY_MOOD[mood]] : ["mood"];
}

/** Drops what an earlier choice left behind, such as the case of a word now parsed as a finite verb. */
export function pickApplicableFeatures(parse: Parse): Features {
  const names = listApplicableFeatures(parse).filter((name) => parse[name] !== undefined);
  return Object.fromEntries(names.map((name) => [name, parse[name]]));
}

export function isCodeInLanguage(language: Language, code: FeatureValue | PartOfSpeech): boolean {
  return !ABSENT_CODES[language].includes(code);
}

export function listFeatureValues(language: Language, name: FeatureName): FeatureValue[] {
  return FEATURE_VALUES[name].filter((value) => isCodeInLanguage(language, value));
}
