import convertedSections from "../../../data/latin-lexicon.json";
import type { PartOfSpeech } from "../../codes";
import { createWordSet } from "../../text/characters";
import { parseEntry, type Entry } from "./entry";
import { FUNCTION_WORDS } from "./function-words";
import { IRREGULAR_NOMINALS } from "./irregular-nominals";
import { IRREGULAR_VERBS } from "./irregular-verbs";
import { PROPER_NAMES } from "./proper-names";

const SCHOOL_ENTRIES = [
  ...FUNCTION_WORDS,
  ...IRREGULAR_VERBS,
  ...IRREGULAR_NOMINALS,
  ...PROPER_NAMES,
];

/** Whitaker also lists declined function words (nemo, suus, alter) as nouns and adjectives. */
const REPLACED_WORDS = new Set(
  SCHOOL_ENTRIES.flatMap(({ lexeme: { lemma, pos, inflection }, rank }) =>
    [pos, ...(rank === 0 && inflection ? ["noun", "adj"] : [])].map(
      (replacedPos) => `${replacedPos} ${lemma}`,
    ),
  ),
);

/** Forms of other words that Whitaker lists as lemmas, and ghost words that he ranks as common. */
const EXCLUDED_LEMMAS = createWordSet(`
  maximus minimus pessimus plurimus plus proximus postremus supremus summus infimus imus vires nil
  Deus prex faux delicia aevus caelus coelus collus frenus vasus vasum caedis aedis assis
  careor secor voto coco attigo abnueo amploctor ausum`);

const CONVERTED_ENTRIES = convertedSections
  .flatMap(({ pos, rank, lines }) =>
    lines.map((line) => parseEntry(pos as PartOfSpeech, line, rank)),
  )
  .filter(
    ({ lexeme }) =>
      !EXCLUDED_LEMMAS.has(lexeme.lemma) && !REPLACED_WORDS.has(`${lexeme.pos} ${lexeme.lemma}`),
  );

/** A school entry replaces every converted entry with its lemma and part of speech. */
export const LEXICON: Entry[] = [...SCHOOL_ENTRIES, ...CONVERTED_ENTRIES];
