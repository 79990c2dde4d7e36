import {
  FEATURE_NAMES,
  FEATURE_VALUES,
  PARTS_OF_SPEECH,
  parseTag,
  type FeatureName,
  type Features,
  type FeatureValue,
  type Language,
  type PartOfSpeech,
} from "@chiosa/grammar";
import type { ReportProblem } from "./answer-fields";

const CODE_SYNONYMS: Partial<Record<FeatureValue | PartOfSpeech, string>> = {
  noun: "propn sost",
  adj: "agg",
  adv: "avv",
  verb: "aux",
  conj: "cconj sconj",
  interj: "intj",
  particle: "ptcl partic",
  subj: "sub cong",
  imp: "imper impv",
  part: "ptcp participle",
  impf: "imperf",
  perf: "pf",
  plup: "pluperf plupf plpf ppf",
  act: "att",
  mid: "med",
  m: "masc",
  f: "fem",
  n: "neut",
  sg: "sing",
  du: "dual",
  pl: "plur",
  sup: "superl",
};
const CODE_BY_SYNONYM = new Map(
  Object.entries(CODE_SYNONYMS).flatMap(([code, synonyms]) =>
    synonyms.split(" ").map((synonym) => [synonym, code] as const),
  ),
);
/** Subclasses that a model may add and that are not stored. */
const IGNORED_CODES = "indecl rel dem pers poss refl indef interr impers neg encl".split(" ");
const KNOWN_CODES = new Set<string>([
  ...PARTS_OF_SPEECH,
  ...Object.values(FEATURE_VALUES).flat(),
  ...IGNORED_CODES,
]);

type FeatureRule = { required: FeatureName[]; optional: FeatureName[] };

const UNINFLECTED: FeatureRule = { required: [], optional: [] };
// Nothing is required of a nominal, since it may be indeclinable.
const NOMINAL: FeatureRule = { required: [], optional: ["case", "gender", "number", "degree"] };
const FINITE: FeatureRule = {
  required: ["mood", "tense", "person", "number"],
  optional: ["voice"],
};
const VERBAL_NOUN: FeatureRule = { required: ["mood"], optional: ["case"] };
const VERBAL_ADJECTIVE: FeatureRule = {
  required: ["mood"],
  optional: ["case", "gender", "number"],
};

/** By mood for a verb, otherwise by part of speech. Any other feature is dropped. */
const FEATURE_RULES: Record<PartOfSpeech | FeatureValue<"mood">, FeatureRule> = {
  noun: NOMINAL,
  adj: NOMINAL,
  pron: NOMINAL,
  num: NOMINAL,
  art: NOMINAL,
  adv: { required: [], optional: ["degree"] },
  prep: UNINFLECTED,
  conj: UNINFLECTED,
  interj: UNINFLECTED,
  particle: UNINFLECTED,
  verb: { required: ["mood"], optional: [] },
  ind: FINITE,
  subj: FINITE,
  opt: FINITE,
  imp: FINITE,
  inf: { required: ["mood", "tense"], optional: ["voice"] },
  part: { required: ["mood", "tense", "case", "number"], optional: ["voice", "gender", "degree"] },
  gerund: VERBAL_NOUN,
  supine: VERBAL_NOUN,
  gerundive: VERBAL_ADJECTIVE,
  vadj: VERBAL_ADJECTIVE,
};

function splitCodes(tag: string): string[] {
  const codes = tag.toLowerCase().match(/\p{L}+|\d/gu) ?? [];
  return codes.map((code) => CODE_BY_SYNONYM.get(code) ?? code);
}

function findCodes<Code extends string>(values: readonly Code[], codes: string[]): Code[] {
  return codes.flatMap((code) => values.filter((value) => value === code));
}

/** Greek distinguishes middle from passive only in the aorist and the future. */
function normalizeGreekVoice(features: Features): Features {
  if (features.voice === undefined || features.voice === "act") return features;
  if (features.tense !== "aor" && features.tense !== "fut") return { ...features, voice: "mp" };
  return { ...features, voice: features.voice === "pass" ? "pass" : "mid" };
}

/** Parses a tag such as "verb ind perf act 3 sg". The codes may be in any order. */
export function parseWordTag(
  language: Language,
  tag: string,
  reportProblem: ReportProblem,
): Features & { pos: PartOfSpeech } {
  const codes = [...new Set(splitCodes(tag))];
  for (const code of codes) {
    if (!KNOWN_CODES.has(code)) reportProblem(`"${code}" in "${tag}" non è un codice ammesso`);
  }
  const [mood] = findCodes(FEATURE_VALUES.mood, codes);
  const [statedPos] = findCodes(PARTS_OF_SPEECH, codes);
  if (!mood && !statedPos) reportProblem(`in "${tag}" manca la parte del discorso`);
  const pos = mood ? "verb" : (statedPos ?? "noun");

  const { required, optional } = FEATURE_RULES[mood ?? pos];
  const featureCodes = FEATURE_NAMES.flatMap((name) => {
    if (!required.includes(name) && !optional.includes(name)) return [];
    const values = findCodes<FeatureValue>(FEATURE_VALUES[name], codes);
    // The context may not decide a gender ("m/f"), and "mid/pass" is the medio-passive.
    if (values.length > 1 && name === "gender") return [];
    if (values.length > 1 && name === "voice") return language === "grc" ? ["mp"] : ["dep"];
    if (values.length > 1 || (values.length === 0 && required.includes(name))) {
      reportProblem(`in "${tag}" serve un solo codice fra ${FEATURE_VALUES[name].join(" ")}`);
    }
    return values;
  });
  const features = parseTag(featureCodes.join(" "));
  return { pos, ...(language === "grc" ? normalizeGreekVoice(features) : features) };
}
