import type { Inflection } from "../../types";
import { listNuclei, removeAccent } from "../accent";
import { listAugmentedStems } from "../augment";
import { parseVariants } from "../ending-table";
import { detachPrefixes, formatPrefixSplit, listPrefixSplits, type PrefixSplit } from "../prefixes";
import { findPresentPattern } from "../principal-parts";
import { CIRCUMFLEX, decompose, getLetters, removeLengthMarks, startsWithVowel } from "../spelling";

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

function getFirstForm(cell: string | undefined): string {
  return decompose(parseVariants(cell)[0]?.text.replace(GIVEN_STEM, "") ?? "");
}

function isPerfect(letters: string, present: string, parts: Parts): boolean {
  if (parts.aorist !== undefined || present.endsWith("μαι")) return true;
  if (/[ηω]μι$/.test(present) || letters.endsWith("ηνεγκα")) return false;
  return /([κφχθγδπ]|[οω][λνρ]?)α$/.test(letters);
}

/** Citations leave out the parts that a verb lacks, so a part is told by its ending. */
function identifyPart(form: string, parts: Parts): PartName | undefined {
  const letters = getLetters(form);
  const present = getLetters(getFirstForm(parts.present));
  const isContractMiddle = letters.endsWith("ωμαι") && form.includes(CIRCUMFLEX);
  if (isContractMiddle || (/(ω|ου?μαι)$/.test(letters) && !letters.endsWith("δεδομαι"))) {
    return "future";
  }
  if (letters.endsWith("μαι")) return "perfectMiddle";
  if (/([αεοι]μην|ε(β|στ|φθ|τλ|πτ)ην|[αουω]ν)$/.test(letters)) return "aorist";
  if (letters.endsWith("ην")) return "passive";
  if (letters.endsWith("α")) return isPerfect(letters, present, parts) ? "perfect" : "aorist";
  return undefined;
}

function assignParts([present, ...cells]: string[]): Parts {
  const parts: Parts = { present };
  for (const cell of cells) {
    const name = identifyPart(getFirstForm(cell), parts);
    // A past tense in -ον that is cited before the future is the imperfect.
    const followsImperfect = /(ον|ουν|ων|ο?υ?μην)$/.test(getLetters(getFirstForm(parts.aorist)));
    if (name === "future" && parts.future === undefined && followsImperfect) delete parts.aorist;
    if (name !== undefined) parts[name] ??= cell;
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
      // A few vowels take the syllabic augment: ἀνέῳξα.
      return /^h?ε[αιω]/.test(past.base) || augments.includes(getFirstVowel(past.base));
    });
}

/**
 * Reads "λύω, λύσω, ἔλυσα, λέλυκα, λέλυμαι, ἐλύθην", with any of the later parts missing.
 * `imperfect` shows the place of the augment for a verb that has no aorist.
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
