import type { PartOfSpeech } from "../../codes";
import type { Inflection, Lexeme } from "../../types";
import { parseParadigm, splitParadigm } from "../paradigm/parse-paradigm";

/** `rank` is the frequency class: 0 for function words, 1 for the commonest others, up to 5. */
export type Entry = { lexeme: Lexeme; rank: number };

function applyNotes(base: Inflection | undefined, notes: string): Inflection {
  const inflection: Inflection = base ?? { pattern: "defective", stems: { stem: "" }, traits: [] };
  for (const note of notes.split("; ")) {
    const [key = "", value] = note.split("=");
    if (value === undefined) inflection.traits.push(key);
    else if (key === "pattern") inflection.pattern = value;
    else inflection.stems[key] = value;
  }
  return inflection;
}

/**
 * Parses one line of the lexicon: a school citation and, after " | ", notes on what the citation
 * does not show. A note is a trait, "pattern=…", a stem ("supine=alt/alit") or a cell ("voc sg=fili").
 * When the notes start with the pattern, they alone define the inflection.
 */
export function parseEntry(pos: PartOfSpeech, line: string, rank: number): Entry {
  const [paradigm = "", notes] = line.split(" | ");
  const parts = splitParadigm(paradigm);
  const [lemma = ""] = parts;
  const regularInflection = notes?.startsWith("pattern=") ? undefined : parseParadigm(pos, parts);
  const inflection = notes ? applyNotes(regularInflection, notes) : regularInflection;
  const lexeme: Lexeme = { lemma, pos, paradigm, paradigmSource: "lexicon" };
  if (inflection) lexeme.inflection = inflection;
  return { lexeme, rank };
}

/** Parses entries separated by line breaks or by " · ". */
export function parseEntries(pos: PartOfSpeech, rank: number, lines: string): Entry[] {
  return lines
    .trim()
    .split(/\s*[\n·]\s*/)
    .map((line) => parseEntry(pos, line, rank));
}
