import type { Inflection } from "../../types";
import { placeAccent, removeAccent } from "../accent";
import { parseVariants } from "../ending-table";
import { attachPrefixes, formatPrefixSplit, parsePrefixSplit } from "../prefixes";
import { compose, decompose } from "../spelling";
import { PART_NAMES } from "./verb-paradigm";

const PREFIXED_KEYS = [...PART_NAMES, "imperfect", "pluperfect", "rootPerfect", "verbalAdjective"];

function attachToCell(prefixes: string[], cell: string, isRecessive: boolean): string {
  const variants = parseVariants(cell).map(({ text, isRare }) => {
    const compound = text.replace(/^\S+/, (form) => {
      const word = attachPrefixes(prefixes, decompose(form));
      return compose(isRecessive ? placeAccent(removeAccent(word), 0) : word);
    });
    return isRare ? `[${compound}]` : compound;
  });
  return variants.join("/") || cell;
}

/** The inflection of `base` after the decomposed `prefixes`. Only a present's accent can move. */
export function createCompoundVerb(prefixes: string[], base: Inflection): Inflection {
  const stems = Object.entries(base.stems).map(
    ([key, cell]) =>
      [
        key,
        PREFIXED_KEYS.includes(key) ? attachToCell(prefixes, cell, key === "present") : cell,
      ] as const,
  );
  const split = parsePrefixSplit(base.stems);
  const compoundSplit = { ...split, prefixes: [...prefixes, ...split.prefixes] };
  return { ...base, stems: { ...Object.fromEntries(stems), ...formatPrefixSplit(compoundSplit) } };
}
