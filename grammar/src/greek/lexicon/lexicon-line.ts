import type { PartOfSpeech } from "../../codes";
import type { Inflection, Lexeme } from "../../types";
import { parseAdjectiveParadigm } from "../paradigm/adjective-paradigm";
import { parseCitation } from "../paradigm/citation";
import { parseNounParadigm } from "../paradigm/noun-paradigm";
import { formatVerbParadigm, parseVerbParadigm } from "../paradigm/verb-paradigm";
import { isCapitalized, removeLengthMarks } from "../spelling";

/**
 * Entries of one part of speech, separated by line breaks or semicolons. Each is a school citation,
 * then notes after "|": a trait ("middle"), or a key and value ("imperfect: εἶχον").
 */
export type LexiconSection = { pos: PartOfSpeech; traits?: string[]; text: string };

type LexiconLine = { lexeme: Lexeme; inflection: Inflection; aliases: string[] };

export function splitLines(text: string): string[] {
  return text
    .split(/[;\n]/)
    .map((line) => line.trim())
    .filter(Boolean);
}

export function removeWrittenLengthMarks(written: string): string {
  return removeLengthMarks(written.normalize("NFD")).normalize("NFC");
}

export function getHeadword(paradigm: string): string {
  return paradigm.split(/[\s,/]/, 1)[0] ?? "";
}

function parseRegularInflection(
  pos: PartOfSpeech,
  citation: string,
  imperfect: string | undefined,
): Inflection | undefined {
  if (pos === "verb") return parseVerbParadigm(citation, imperfect);
  if (pos === "noun") return parseNounParadigm(parseCitation(citation));
  const options = { hasComparison: pos === "adj", hasLengthMarks: true };
  return parseAdjectiveParadigm(parseCitation(citation).forms, options);
}

/** The citation of an uninflected word lists its spellings: "ἐκ, ἐξ + gen.". */
function parseSpellings(citation: string, hasDegrees: boolean): Inflection {
  const spellings = citation.replace(/ \+.*/, "").replace(/, /g, "/");
  return { pattern: "adverb", stems: { [hasDegrees ? "=pos" : "="]: spellings }, traits: [] };
}

export function parseLexiconLine(line: string, section: LexiconSection): LexiconLine {
  const [citation = "", ...notes] = line.split(" | ");
  const traits = [...(section.traits ?? []), ...notes.filter((note) => !note.includes(": "))];
  const values = notes.filter((note) => note.includes(": ")).map((note) => note.split(": "));
  const { pattern, also, ...stems } = Object.fromEntries(values) as Record<string, string>;
  const { pos } = section;

  const hasDegrees = "=comp" in stems;
  let regular: Inflection | undefined;
  if (traits.includes("uninflected")) regular = parseSpellings(citation, hasDegrees);
  else if (pattern !== undefined && pos !== "verb") {
    regular = { pattern, stems: {}, traits: pos === "noun" ? parseCitation(citation).genders : [] };
  } else regular = parseRegularInflection(pos, citation, stems.imperfect);
  if (regular === undefined) throw new SyntaxError(`Lexicon line "${line}" fits no pattern`);

  const inflection = {
    pattern: pattern ?? regular.pattern,
    stems: { ...regular.stems, ...stems },
    traits: [...regular.traits, ...traits, ...(isCapitalized(citation) ? ["proper"] : [])],
  };
  const isCitedByParts = pos === "verb" && !traits.includes("impersonal");
  const paradigm = isCitedByParts
    ? formatVerbParadigm(inflection)
    : removeWrittenLengthMarks(citation);
  const hasTable = hasDegrees || !traits.includes("uninflected");
  const lexeme: Lexeme = {
    lemma: getHeadword(paradigm),
    pos,
    paradigm,
    paradigmSource: "lexicon",
    ...(hasTable && { inflection }),
  };
  return { lexeme, inflection, aliases: also?.split(" ") ?? [] };
}
