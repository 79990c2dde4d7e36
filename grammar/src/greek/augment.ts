// Augment and reduplication, on unaccented decomposed stems without prefixes.
import { decomposeWord, startsWithVowel } from "./spelling";

/** Each initial vowel with its augments, the regular one first. Diphthongs precede vowels. */
const TEMPORAL_AUGMENTS = Object.entries({
  αι: "ῃ",
  ᾳ: "ῃ",
  αυ: "ηυ",
  ει: "ει ῃ",
  ευ: "ηυ ευ",
  οι: "ῳ οι",
  ου: "ου",
  ᾱ: "η",
  α: "η",
  ε: "η ει",
  ο: "ω",
  ῑ: "ῑ",
  ι: "ῑ ι",
  ῡ: "ῡ",
  υ: "ῡ υ",
  η: "η",
  ω: "ω εω",
}).map(([vowel, augments]) => ({
  vowel: decomposeWord(vowel),
  augments: augments.split(" ").map(decomposeWord),
}));

function splitBreathing(stem: string): [breathing: string, rest: string] {
  return stem.startsWith("h") ? ["h", stem.slice(1)] : ["", stem];
}

/** The augmented stems that `stem` may have, the regular one first. */
export function listAugmentedStems(stem: string): string[] {
  if (!startsWithVowel(stem)) return [stem.startsWith("ρ") ? `ερ${stem}` : `ε${stem}`];
  const [breathing, rest] = splitBreathing(stem);
  const rule = TEMPORAL_AUGMENTS.find(({ vowel }) => rest.startsWith(vowel));
  if (rule === undefined) return [stem];
  return rule.augments.map((augment) => breathing + augment + rest.slice(rule.vowel.length));
}

/**
 * Undoes the augment. A temporal augment is ambiguous (η is from α or ε), so the vowel comes from
 * the first of `relatedStems` that can explain it. Undefined when none does.
 */
export function removeAugment(stem: string, relatedStems: string[]): string | undefined {
  const [breathing, rest] = splitBreathing(stem);
  if (rest === "") return stem;
  if (/^ε[βγδζθκλμνξπρστφχψ]/.test(rest)) return rest.slice(rest.startsWith("ερρ") ? 2 : 1);
  for (const relatedStem of relatedStems) {
    const [, related] = splitBreathing(relatedStem);
    const rule = TEMPORAL_AUGMENTS.find(({ vowel }) => related.startsWith(vowel));
    const augment = rule?.augments.find((candidate) => rest.startsWith(candidate));
    if (rule && augment) {
      return breathing + rule.vowel + rest.slice(augment.length).replace(/^\u0304/, "");
    }
  }
  return undefined;
}

/** The perfect stems that `stem` may have, the regular one first. */
export function listReduplicatedStems(stem: string): string[] {
  const takesConsonant = /^([βγδθκλμνπστφχ][αεηιουω]|[βγδθκπτφχ][λρ]|[θκπ][μν])/.test(stem);
  if (!takesConsonant) return listAugmentedStems(stem);
  const consonant = stem.charAt(0).replace("θ", "τ").replace("φ", "π").replace("χ", "κ");
  return [`${consonant}ε${stem}`];
}
