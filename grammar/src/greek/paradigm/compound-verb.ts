import type { Inflection } from "../../types";
import { assignAccent, removeAccent } from "../accent";
import { parseVariants } from "../ending-table";
import { attachPrefixes, formatPrefixSplit, parsePrefixSplit } from "../prefixes";
import { composeWord, decomposeWord } from "../spelling";
import { PART_NAMES } from "./verb-paradigm";

const PREFIXED_KEYS = [...PART_NAMES, "imperfect", "pluperfect", "rootPerfect", "verbalAdjective"];

/**
 * The inflection of `base` after the decomposed `prefixes`. `isUnusedPart` receives each decomposed
 * principal part of the compound.
 */
export function createCompoundVerb(
  prefixes: string[],
  base: Inflection,
  isUnusedPart: (part: string) => boolean,
): Inflection {
  const attachToCell = (key: string, cell: string): string => {
    const variants = parseVariants(cell).map(({ text, isRare }) => {
      const [form = "", ...givenStem] = text.split(" ");
      const part = attachPrefixes(prefixes, decomposeWord(form));
      // Only a present's accent can move onto a prefix.
      const accented = key === "present" ? assignAccent(removeAccent(part), 0) : part;
      const variant = [composeWord(accented), ...givenStem].join(" ");
      return isRare || isUnusedPart(part) ? `[${variant}]` : variant;
    });
    return variants.join("/") || cell;
  };
  const stems = Object.entries(base.stems).map(
    ([key, cell]) => [key, PREFIXED_KEYS.includes(key) ? attachToCell(key, cell) : cell] as const,
  );
  const split = parsePrefixSplit(base.stems);
  const compoundSplit = { ...split, prefixes: [...prefixes, ...split.prefixes] };
  return { ...base, stems: { ...Object.fromEntries(stems), ...formatPrefixSplit(compoundSplit) } };
}
