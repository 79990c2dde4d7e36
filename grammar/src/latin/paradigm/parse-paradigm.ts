import type { PartOfSpeech } from "../../codes";
import type { Inflection } from "../../types";
import { parseAdjective, parseNoun } from "./parse-nominal";
import { parseVerb } from "./parse-verb";

function parseAdverb([stem, comparative, superlative]: string[]): Inflection | undefined {
  if (stem === undefined || !comparative?.endsWith("s")) return undefined;
  return {
    pattern: "adverb",
    stems: { stem, comparative, ...(superlative && { superlative }) },
    traits: [],
  };
}

const PARSERS: Partial<Record<PartOfSpeech, (parts: string[]) => Inflection | undefined>> = {
  noun: parseNoun,
  adj: parseAdjective,
  pron: parseAdjective,
  num: parseAdjective,
  verb: parseVerb,
  adv: parseAdverb,
};

/** The words of a citation, without length marks or punctuation. An abbreviation keeps its hyphen. */
export function splitParadigm(paradigm: string): string[] {
  return (
    paradigm
      .normalize("NFD")
      .replace(/[\u0300-\u036f]/g, "")
      .replace(/[‐‑–]/g, "-")
      .match(/-?[a-z]+/gi) ?? []
  );
}

/**
 * Reads the words of a school citation, from the lexicon or from the model. Undefined when the word does not
 * inflect or the citation is not understood.
 */
export function parseParadigm(pos: PartOfSpeech, parts: string[]): Inflection | undefined {
  return PARSERS[pos]?.(parts);
}
