// The terms that Italian schools use for the codes of codes.ts. The app shows them; prompts quote them.
import type { FeatureName, Features, FeatureValue, Language, PartOfSpeech } from "./codes";

export const PART_OF_SPEECH_TERMS: Record<PartOfSpeech, string> = {
  noun: "sostantivo",
  adj: "aggettivo",
  pron: "pronome",
  verb: "verbo",
  adv: "avverbio",
  prep: "preposizione",
  conj: "congiunzione",
  interj: "interiezione",
  num: "numerale",
  art: "articolo",
  particle: "particella",
};

export const FEATURE_NAME_TERMS: Record<FeatureName, string> = {
  mood: "modo",
  tense: "tempo",
  voice: "diatesi",
  person: "persona",
  case: "caso",
  gender: "genere",
  number: "numero",
  degree: "grado",
};

const FEATURE_VALUE_TERMS: Record<FeatureValue, string> = {
  ind: "indicativo",
  subj: "congiuntivo",
  opt: "ottativo",
  imp: "imperativo",
  inf: "infinito",
  part: "participio",
  gerund: "gerundio",
  gerundive: "gerundivo",
  supine: "supino",
  vadj: "aggettivo verbale",
  pres: "presente",
  impf: "imperfetto",
  fut: "futuro",
  aor: "aoristo",
  perf: "perfetto",
  plup: "piuccheperfetto",
  futperf: "futuro perfetto",
  act: "attiva",
  mid: "media",
  pass: "passiva",
  mp: "medio-passiva",
  dep: "deponente",
  1: "1ª",
  2: "2ª",
  3: "3ª",
  nom: "nominativo",
  gen: "genitivo",
  dat: "dativo",
  acc: "accusativo",
  voc: "vocativo",
  abl: "ablativo",
  loc: "locativo",
  m: "maschile",
  f: "femminile",
  n: "neutro",
  sg: "singolare",
  du: "duale",
  pl: "plurale",
  pos: "positivo",
  comp: "comparativo",
  sup: "superlativo",
};

/** After a tense the voice is masculine ("perfetto attivo"); after "diatesi" it is feminine. */
const VOICE_ADJECTIVES: Record<FeatureValue<"voice">, string> = {
  act: "attivo",
  mid: "medio",
  pass: "passivo",
  mp: "medio-passivo",
  dep: "deponente",
};

/** The term for one feature of `features`, or undefined when that feature is absent. */
export function describeFeature(
  language: Language,
  features: Features,
  name: FeatureName,
): string | undefined {
  const value = features[name];
  if (language === "la" && value === "fut" && features.mood === "ind") return "futuro semplice";
  if (language === "la" && value === "futperf") return "futuro anteriore";
  return value && FEATURE_VALUE_TERMS[value];
}

/** The parse as a student says it: "indicativo perfetto attivo, 3ª persona singolare". */
export function describeFeatures(language: Language, features: Features): string {
  const describe = (name: FeatureName): string | undefined =>
    describeFeature(language, features, name);
  const groups = [
    [describe("mood"), describe("tense"), features.voice && VOICE_ADJECTIVES[features.voice]],
    [
      features.person && `${describe("person")} persona`,
      describe("case"),
      describe("gender"),
      describe("number"),
    ],
    [features.degree !== "pos" && describe("degree")],
  ];
  return groups
    .map((terms) => terms.filter(Boolean).join(" "))
    .filter(Boolean)
    .join(", ");
}
