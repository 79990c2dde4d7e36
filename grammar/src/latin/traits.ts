// How the traits of a lemma (gender, deponent, plural only…) select and relabel the endings.
import { FEATURE_VALUES, type Features, type FeatureValue } from "../codes";
import { formatTag } from "../tags";
import type { Inflection } from "../types";
import type { Ending } from "./endings/ending-table";
import { isCellKey, type Stem } from "./stems";

const PERFECT_TENSES: (FeatureValue<"tense"> | undefined)[] = ["perf", "plup", "futperf"];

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
  if (traits.includes("deponent")) {
    // A deponent keeps the active participles and the future infinitive.
    return voice === "act" && mood !== "part" && !(mood === "inf" && tense === "fut");
  }
  return false;
}

function isUnusual({ traits }: Inflection, stem: Stem, features: Features): boolean {
  const { mood, voice, person, number, degree } = features;
  const isPassive = voice === "pass" || mood === "gerundive";
  if (features.case === "loc" && !traits.includes("locative")) return true;
  if (number === "sg" && traits.includes("plural")) return true;
  if (number === "pl" && traits.includes("singular")) return true;
  if (degree === "comp") return stem.key !== "comparative" && !traits.includes("comparable");
  if (degree === "sup") return stem.key !== "superlative" && !traits.includes("comparable");
  if (traits.includes("impersonal")) {
    const isThirdSingular = person === "3" && number === "sg" && mood !== "imp";
    return isPassive || !(isThirdSingular || mood === "inf");
  }
  if (traits.includes("semideponent"))
    return voice === (isPerfectSystem(features) ? "act" : "pass");
  // fio serves as the passive of facio in the present system.
  if (traits.includes("suppletive-passive")) return voice === "pass" && !isPerfectSystem(features);
  return isPassive && traits.includes("intransitive");
}

function relabelFeatures(inflection: Inflection, features: Features): Features {
  const { traits } = inflection;
  if (features.voice) {
    const isDeponent =
      traits.includes("deponent") ||
      (traits.includes("semideponent") && features.voice === "pass" && isPerfectSystem(features));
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
