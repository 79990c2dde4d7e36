import { CIRCUMFLEX } from "../../text/diacritics";
import type { Inflection } from "../../types";
import { listNuclei, removeAccent } from "../accent";
import { listAugmentedStems, listReduplicatedStems } from "../augment";
import { parseVariants } from "../ending-table";
import {
  attachPrefixes,
  detachPrefixes,
  formatPrefixSplit,
  listPrefixSplits,
  type PrefixSplit,
} from "../prefixes";
import { findPresentPattern } from "../principal-parts";
import { decomposeWord, getLetters, removeLengthMarks, startsWithVowel } from "../spelling";

/** The keys of `Inflection.stems` that a citation shows, in school order. */
export const PART_NAMES = [
  "present",
  "future",
  "aorist",
  "perfect",
  "perfectMiddle",
  "passive",
] as const;
type PartName = (typeof PART_NAMES)[number];
type Parts = Partial<Record<PartName, string>>;

const GIVEN_STEM = / \(.*\)/;
/** The repeated consonant, ε, and the stem's own consonant. */
const REDUPLICATED_START_LENGTH = 3;

function getFirstForm(cell: string | undefined): string {
  return decomposeWord(parseVariants(cell)[0]?.text.replace(GIVEN_STEM, "") ?? "");
}

/** True when `letters` repeat the first consonant of `present`, after any prefixes: τέθηλα. */
function isReduplicated(letters: string, present: string): boolean {
  return listPresentSplits(present).some(({ prefixes, base }) => {
    const [stem = ""] = listReduplicatedStems(base);
    const start = getLetters(attachPrefixes(prefixes, stem.slice(0, REDUPLICATED_START_LENGTH)));
    return !startsWithVowel(stem) && letters.startsWith(start);
  });
}

/** Tells a perfect in -α from a weak aorist. */
function isPerfect(letters: string, parts: Parts): boolean {
  const present = getFirstForm(parts.present);
  if (/([σξψ]|ηνεγκ)α$/.test(letters)) return false;
  if (parts.aorist !== undefined || present.endsWith("μαι")) return true;
  if (/[ηω]μι$/.test(getLetters(present))) return false;
  return /([κφχθγδπ]|[οω][λνρ]?)α$/.test(letters) || isReduplicated(letters, present);
}

/** Citations leave out the parts that a verb lacks, so a part is told by its ending. */
function identifyPart(form: string, parts: Parts): PartName | undefined {
  const letters = getLetters(form);
  // After a perfect, πέπομαι is no future and ἐδάμην no middle.
  const followsPerfect = (parts.perfect ?? parts.perfectMiddle) !== undefined;
  const isContractMiddle = /(ω|ου)μαι$/.test(letters) && form.includes(CIRCUMFLEX);
  if (isContractMiddle || /(ω|[σξψ]ομαι)$/.test(letters)) return "future";
  if (letters.endsWith("ομαι") && !followsPerfect) return "future";
  if (letters.endsWith("μαι")) return "perfectMiddle";
  if (/([αεοι]μ|ε(β|στ|φθ|τλ|πτ))ην$/.test(letters)) {
    return followsPerfect && parts.aorist ? "passive" : "aorist";
  }
  if (/[αουω]ν$/.test(letters)) return "aorist";
  if (letters.endsWith("ην")) return "passive";
  if (letters.endsWith("α")) return isPerfect(letters, parts) ? "perfect" : "aorist";
  return undefined;
}

function assignParts([present, ...cells]: string[]): Parts {
  const parts: Parts = { present };
  for (const cell of cells) {
    const name = identifyPart(getFirstForm(cell), parts);
    // A past tense in -ον that is cited before the future is the imperfect.
    const followsImperfect = /(ον|ουν|ων|ο?υ?μην)$/.test(getLetters(getFirstForm(parts.aorist)));
    if (name === "future" && parts.future === undefined && followsImperfect) delete parts.aorist;
    if (name !== undefined) parts[name] = parts[name] ? `${parts[name]}/${cell}` : cell;
  }
  return parts;
}

/** The splits of a present that leave a base with a syllable before its ending. */
export function listPresentSplits(present: string): PrefixSplit[] {
  return listPrefixSplits(removeAccent(present)).filter(
    ({ prefixes, base }) =>
      prefixes.length === 0 || /[αεηιουω].*(ω|.μι|.μαι)$/.test(getLetters(base)),
  );
}

function getFirstVowel(word: string): string {
  return removeLengthMarks(listNuclei(word)[0] ?? "");
}

/** The prefixes are those after which `pastForm` has its augment: ἐπεθύμησα, but ἠπείχθην. */
function findPrefixSplit(present: string, pastForm: string): PrefixSplit | undefined {
  return listPresentSplits(present)
    .reverse()
    .find(({ prefixes, base }) => {
      if (prefixes.length === 0) return true;
      const past = detachPrefixes({ prefixes, base }, removeAccent(pastForm));
      if (past.prefixes.length < prefixes.length) return false;
      if (!startsWithVowel(base)) return /^h?ε/.test(past.base);
      const augments = listAugmentedStems(base).map(getFirstVowel);
      // A few vowels take the syllabic augment (ἀνέῳξα), or are lost in the aorist (ὑπεσχόμην).
      return /^h?ε([αιω]|σχο)/.test(past.base) || augments.includes(getFirstVowel(past.base));
    });
}

/**
 * Reads "λύω, λύσω, ἔλυσα, λέλυκα, λέλυμαι, ἐλύθην", with any of the later parts missing.
 * `imperfect` shows the position of the augment for a verb that has no aorist.
 */
export function parseVerbParadigm(citation: string, imperfect?: string): Inflection {
  const parts = assignParts(citation.split(", "));
  const present = getFirstForm(parts.present);
  const pastForm = getFirstForm(parts.aorist ?? parts.passive ?? imperfect);
  const { prefixes = [], base = present } = findPrefixSplit(present, pastForm) ?? {};
  const isAugmentUnknown = pastForm === "" && listPresentSplits(present).length > 1;
  return {
    pattern: findPresentPattern(base) ?? "verb_defective",
    stems: { ...parts, ...formatPrefixSplit({ prefixes, base }) },
    traits: isAugmentUnknown ? ["unknown_augment"] : [],
  };
}

/** The citation of a verb, without rare variants, given stems and length marks. */
export function formatVerbParadigm({ stems }: Inflection): string {
  const cells = PART_NAMES.map((name) =>
    parseVariants(stems[name])
      .filter(({ isRare }) => !isRare)
      .map(({ text }) => text.replace(GIVEN_STEM, ""))
      .join("/"),
  );
  return removeLengthMarks(cells.filter(Boolean).join(", ").normalize("NFD")).normalize("NFC");
}
