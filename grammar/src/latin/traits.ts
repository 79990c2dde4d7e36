// How the traits of a lemma (gender, deponent, plural only…) select and relabel the endings.
import { FEATURE_VALUES, type Features, type FeatureValue } from "../codes";
import { formatTag } from "../tags";
import type { Inflection } from "../types";
import type { Ending } from "./endings/ending-table";
import { isCellKey, type Stem } from "./stems";

const PERFECT_TENSES: (FeatureValue<"tense"> | undefined)[] = ["perf", "plup", "futperf"];
const DIRECT_CASES: (FeatureValue<"case"> | undefined)[] = ["nom", "acc", "voc"];

export function hasDeponentForms(traits: string[]): boolean {
  return traits.includes("deponent") || traits.includes("semideponent");
}

function isPerfectSystem(features: Features): boolean {
  return PERFECT_TENSES.includes(features.tense);
}

export function listGenders({ traits }: Inflection): FeatureValue<"gender">[] {
  return FEATURE_VALUES.gender.filter((gender) => traits.includes(gender));
}

/** True when the entry gives an irregular stem or form for the cell. */
function isReplaced({ stems }: Inflection, stem: Stem, features: Features): boolean {
  if (features.degree === "comp") return "comparative" in stems && stem.key !== "comparative";
  if (features.degree === "sup") return "superlative" in stems && stem.key !== "superlative";
  return Object.keys(stems).some(
    (key) =>
      isCellKey(key) &&
      key.split(" ").every((code) => formatTag(features).split(" ").includes(code)),
  );
}

function isMissing({ traits }: Inflection, features: Features): boolean {
  const { mood, tense, voice } = features;
  if (features.case === "loc") return !traits.includes("locative") && !traits.includes("name");
  if (!traits.includes("deponent")) return false;
  // A deponent keeps the active participles and future infinitive, and revertor its active perfect.
  if (mood === "inf" && tense === "fut") return voice === "pass";
  return voice === "act" && mood !== "part" && !isPerfectSystem(features);
}

function isUnusualVerbForm({ traits }: Inflection, stem: Stem, features: Features): boolean {
  const { mood, tense, voice, person, number } = features;
  if (traits.includes("impersonal")) {
    const isThirdSingular = person === "3" && number === "sg" && mood !== "imp";
    return voice === "pass" || !(isThirdSingular || (mood === "inf" && tense !== "fut"));
  }
  if (mood === "gerundive") return traits.includes("intransitive");
  if (traits.includes("semideponent"))
    return voice === (isPerfectSystem(features) ? "act" : "pass");
  if (voice !== "pass" || traits.includes("deponent")) return false;
  // fio serves as the passive of facio in the present system.
  const isSupplied = traits.includes("suppletive-passive") && stem.key === "present";
  return isSupplied || traits.includes("intransitive");
}

function isUnusual(inflection: Inflection, stem: Stem, features: Features): boolean {
  const { traits } = inflection;
  const { gender, number, degree } = features;
  if (features.case === "loc" && !traits.includes("locative")) return true;
  if (number === "sg" && traits.includes("plural")) return true;
  if (number === "pl" && traits.includes("singular")) return !isCellKey(stem.key);
  if (degree === "comp") return stem.key !== "comparative" && !traits.includes("comparable");
  if (degree === "sup") return stem.key !== "superlative" && !traits.includes("comparable");
  if (traits.includes("no-neuter-plural"))
    return gender === "n" && number === "pl" && DIRECT_CASES.includes(features.case);
  return isUnusualVerbForm(inflection, stem, features);
}

function relabelFeatures(inflection: Inflection, features: Features): Features {
  const { traits } = inflection;
  if (features.voice) {
    const isDeponent = isPerfectSystem(features)
      ? features.voice === "pass" && hasDeponentForms(traits)
      : traits.includes("deponent");
    return isDeponent ? { ...features, voice: "dep" } : features;
  }
  const [gender, secondGender] = listGenders(inflection);
  return gender && !secondGender ? { gender, ...features } : features;
}

/** The ending as this lemma uses it, or undefined when the lemma lacks that form. */
export function applyTraits(
  inflection: Inflection,
  stem: Stem,
  ending: Ending,
): Ending | undefined {
  const { features } = ending;
  const isRegular = !isCellKey(stem.key);
  if (isRegular && (isMissing(inflection, features) || isReplaced(inflection, stem, features))) {
    return undefined;
  }
  return {
    ...ending,
    features: relabelFeatures(inflection, features),
    isRare: ending.isRare || stem.isRare || isUnusual(inflection, stem, features),
  };
}
