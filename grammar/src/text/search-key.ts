import { INVISIBLES, removeDiacritics } from "./characters";

// prettier-ignore
const TRANSLITERATIONS: Partial<Record<string, string>> = {
  α: "a", β: "b", γ: "g", δ: "d", ε: "e", ζ: "z", η: "e", θ: "th", ι: "i", κ: "k", λ: "l", μ: "m",
  ν: "n", ξ: "x", ο: "o", π: "p", ρ: "r", σ: "s", ς: "s", τ: "t", υ: "u", φ: "ph", χ: "ch", ψ: "ps",
  ω: "o", æ: "ae", œ: "oe",
};

/** Folds the ways in which students spell one word: philos and filos, hippos and ippos. */
const SPELLING_FOLDS: readonly (readonly [RegExp, string])[] = [
  [/j/g, "i"],
  [/[vy]/g, "u"],
  [/k/g, "c"],
  [/ph/g, "f"],
  [/([rt])h/g, "$1"],
  [/\bh(?=[aeiou])/g, ""],
];

const IGNORED_INSIDE_WORDS = new RegExp(String.raw`[${INVISIBLES}\[\]<>⟨⟩]`, "g");

/**
 * The words of a Latin, Greek or Italian `text` in lower-case ASCII, separated by single spaces.
 * A query matches a text when their keys match.
 */
export function createSearchKey(text: string): string {
  let key = removeDiacritics(text)
    .toLowerCase()
    .replace(IGNORED_INSIDE_WORDS, "")
    .replace(/γ(?=[γκξχ])/g, "n")
    .replace(/[α-ωæœ]/g, (letter) => TRANSLITERATIONS[letter] ?? letter)
    .replace(/[^a-z0-9]+/g, " ");
  for (const [pattern, replacement] of SPELLING_FOLDS) key = key.replace(pattern, replacement);
  return key.trim();
}
