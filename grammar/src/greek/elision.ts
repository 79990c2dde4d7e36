import { memoizeBounded } from "../bounded-cache";
import { ACUTE } from "../text/diacritics";
import { createLookupKey, ELISION_MARK } from "../text/lookup-key";
import { countSyllables, getAccentPosition, hasAccent, removeAccent } from "./accent";
import { composeWord, decomposeWord, getLetters } from "./spelling";
import { foldSpelling } from "./word-key";

/** One word that a surface may stand for. `key` is as `createWordKey` gives it. */
export type Spelling = { key: string; letters: string; fullForm?: string };

const ELIDED_VOWELS = ["α", "ε", "ο", "ι", "αι"];

function createSpelling(word: string, fullForm?: string): Spelling {
  const key = foldSpelling(word);
  return { key, letters: getLetters(key), ...(fullForm !== undefined && { fullForm }) };
}

/** A rough breathing aspirates the consonants before it: ἐφ’ ἵππου, νύχθ’ ὅλην. */
function removeAspiration(stem: string): string {
  return stem.replace(/[φχθ]+$/, (cluster) =>
    cluster.replace("φ", "π").replace("χ", "κ").replace("θ", "τ"),
  );
}

/** An elided oxytone loses its accent (ἀλλ’) or throws it back as an acute (πόλλ’). */
function restoreElidedVowel(stem: string): string[] {
  const mayBeOxytone = !hasAccent(stem) || (getAccentPosition(stem) === 0 && stem.includes(ACUTE));
  // Of the monosyllables, only those in -ε elide. ὅτι never does.
  const vowels = countSyllables(stem) === 0 || getLetters(stem) === "οτ" ? ["ε"] : ELIDED_VOWELS;
  return [
    ...vowels.map((vowel) => stem + vowel),
    ...(mayBeOxytone ? vowels.map((vowel) => removeAccent(stem) + vowel + ACUTE) : []),
  ];
}

/** The words behind a surface: itself, or each word that could be elided or contracted to it. */
export const listSpellings = memoizeBounded((surface): Spelling[] => {
  const word = decomposeWord(createLookupKey("grc", surface));
  let fullForms: string[] = [];
  if (word.endsWith(ELISION_MARK)) {
    const stem = word.slice(0, -1);
    fullForms = [...new Set([stem, removeAspiration(stem)])].flatMap(restoreElidedVowel);
  } else if (word.startsWith(ELISION_MARK)) {
    // Aphaeresis: ποῦ ’στι, ὦ ’γαθέ.
    fullForms = ["ε", `ε${ACUTE}`, "α", `α${ACUTE}`].map((vowel) => vowel + word.slice(1));
  }
  if (fullForms.length > 0) return fullForms.map((form) => createSpelling(form, composeWord(form)));

  // The ο of πρό contracts with the augment: προὔλεγον.
  const uncontracted = word.replace(/^πρου(?!\u0308)/, "προε");
  const spelling = createSpelling(word);
  return uncontracted === word
    ? [spelling]
    : [spelling, createSpelling(uncontracted, composeWord(uncontracted))];
});
