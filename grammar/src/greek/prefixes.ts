// Verbal prefixes, on decomposed words (see spelling.ts).
import { composeWord, decomposeWord, joinParts, startsWithVowel } from "./spelling";

/** Each prefix, with every spelling that `attachPrefix` can give it. */
const PREFIX_SPELLINGS: [prefix: string, spellings: string[]][] = [
  ["αμφι", ["αμφι", "αμφ"]],
  ["αντι", ["αντι", "αντ", "ανθ"]],
  ["ανα", ["ανα", "αν"]],
  ["απο", ["απο", "απ", "αφ"]],
  ["δια", ["δια", "δι"]],
  ["εισ", ["εισ"]],
  ["εσ", ["εσ"]],
  ["εκ", ["εκ", "εξ"]],
  ["εν", ["εν", "εμ", "εγ", "ελ"]],
  ["επι", ["επι", "επ", "εφ"]],
  ["κατα", ["κατα", "κατ", "καθ"]],
  ["μετα", ["μετα", "μετ", "μεθ"]],
  ["παρα", ["παρα", "παρ"]],
  ["περι", ["περι"]],
  ["προσ", ["προσ"]],
  ["προ", ["προ"]],
  ["συν", ["συν", "συμ", "συγ", "συλ", "συρ", "συσ", "συ"]],
  ["ξυν", ["ξυν", "ξυμ", "ξυγ", "ξυλ", "ξυρ", "ξυσ", "ξυ"]],
  ["hυπερ", ["hυπερ"]],
  ["hυπο", ["hυπο", "hυπ", "hυφ"]],
];

const MAX_PREFIX_COUNT = 3;

export type PrefixSplit = { prefixes: string[]; base: string };

function attachBeforeVowel(prefix: string, word: string): string {
  const isRough = word.startsWith("h");
  let spelling = prefix === "εκ" ? "εξ" : prefix;
  if (prefix !== "περι" && prefix !== "προ") spelling = spelling.replace(/[αιο]$/, "");
  if (isRough) spelling = spelling.replace(/π$/, "φ").replace(/τ$/, "θ");
  return joinParts(spelling, isRough ? word.slice(1) : word);
}

/** What the ν of ἐν or σύν becomes before `word`. */
function assimilateNu(prefix: string, word: string): string {
  if (/^[πβφψμ]/.test(word)) return "μ";
  if (/^[κγχξ]/.test(word)) return "γ";
  if (word.startsWith("λ")) return "λ";
  if (prefix === "εν") return "ν";
  if (/^(ζ|σ[^αεηιουω])/.test(word)) return "";
  return /^[ρσ]/.test(word) ? word.charAt(0) : "ν";
}

function attachPrefix(word: string, prefix: string): string {
  if (startsWithVowel(word)) return attachBeforeVowel(prefix, word);
  if (prefix.endsWith("ν")) return prefix.slice(0, -1) + assimilateNu(prefix, word) + word;
  return word.startsWith("ρ") && /[αιο]$/.test(prefix) ? `${prefix}ρ${word}` : prefix + word;
}

export function attachPrefixes(prefixes: string[], word: string): string {
  return prefixes.reduceRight(attachPrefix, word);
}

/** The words that give the unaccented `word` after one prefix, whose breathing it may hide. */
function splitFirstPrefix(word: string): PrefixSplit[] {
  const splits: PrefixSplit[] = [];
  for (const [prefix, spellings] of PREFIX_SPELLINGS) {
    for (const spelling of spellings) {
      if (!word.startsWith(spelling)) continue;
      const rest = word.slice(spelling.length).replace(/^ρ(ρ)|^([ιυ])\u0308/, "$1$2");
      const bases = rest === "" || startsWithVowel(rest) ? [rest, `h${rest}`] : [rest];
      for (const base of bases) {
        if (base && attachPrefix(base, prefix) === word) splits.push({ prefixes: [prefix], base });
      }
    }
  }
  return splits;
}

/** Every way to read an unaccented word as prefixes and a base, fewest prefixes first. */
export function listPrefixSplits(word: string): PrefixSplit[] {
  const splits: PrefixSplit[] = [{ prefixes: [], base: word }];
  // The loop also visits the splits that it appends.
  for (const { prefixes, base } of splits) {
    if (prefixes.length === MAX_PREFIX_COUNT) break;
    for (const split of splitFirstPrefix(base)) {
      splits.push({ prefixes: [...prefixes, ...split.prefixes], base: split.base });
    }
  }
  return splits;
}

/**
 * Splits off as many of the prefixes of `verb` as its unaccented `form` has: ἀποθνῄσκω has none in
 * τέθνηκα. The base of `verb` tells παρ-άγω from παρα-γράφω.
 */
export function detachPrefixes(verb: PrefixSplit, form: string): PrefixSplit {
  const wholeForm = { prefixes: [], base: form };
  if (verb.prefixes.length === 0) return wholeForm;
  const splits = listPrefixSplits(form).filter(({ prefixes }) =>
    prefixes.every((prefix, index) => prefix === verb.prefixes[index]),
  );
  const prefixCount = splits.at(-1)?.prefixes.length;
  const longest = splits.filter(({ prefixes }) => prefixes.length === prefixCount);
  const hasVowelBase = startsWithVowel(verb.base);
  return (
    longest.find(({ base }) => startsWithVowel(base) === hasVowelBase) ?? longest[0] ?? wholeForm
  );
}

/** How `Inflection.stems` stores a split of the present. */
export function formatPrefixSplit({ prefixes, base }: PrefixSplit): Record<string, string> {
  if (prefixes.length === 0) return {};
  return { prefixes: prefixes.map(composeWord).join(" "), base: composeWord(base) };
}

export function parsePrefixSplit(stems: Record<string, string>): PrefixSplit {
  return {
    prefixes: stems.prefixes?.split(" ").map(decomposeWord) ?? [],
    base: decomposeWord(stems.base ?? stems.present?.split("/")[0] ?? ""),
  };
}
