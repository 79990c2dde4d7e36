import convertedSections from "../../../data/latin-lexicon.json";
import type { PartOfSpeech } from "../../codes";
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

/** Forms and uses of other words that Whitaker lists as lemmas, and byforms that he ranks as common. */
const EXCLUDED_LEMMAS = {
  adj: "maximus minimus pessimus plurimus plus proximus postremus supremus summus infimus imus",
  noun: "vires nil Deus mille delicia aevus caelus coelus collus frenus vasus vasum caedis aedis assis",
  verb: "careor secor voto coco attigo abnueo amploctor",
  adv: "ad cum quod",
  interj: "a",
};

const EXCLUDED_WORDS = new Set([
  ...Object.entries(EXCLUDED_LEMMAS).flatMap(([pos, lemmas]) =>
    lemmas.split(" ").map((lemma) => `${pos} ${lemma}`),
  ),
  ...SCHOOL_ENTRIES.map(({ lexeme }) => `${lexeme.pos} ${lexeme.lemma}`),
  // Whitaker lists declined function words (nemo, suus, alter) as nouns and adjectives.
  ...FUNCTION_WORDS.flatMap(({ lexeme, rank }) =>
    rank === 0 && lexeme.inflection ? [`noun ${lexeme.lemma}`, `adj ${lexeme.lemma}`] : [],
  ),
]);

const CONVERTED_ENTRIES = convertedSections
  .flatMap(({ pos, rank, lines }) =>
    lines.map((line) => parseEntry(pos as PartOfSpeech, line, rank)),
  )
  .filter(({ lexeme }) => !EXCLUDED_WORDS.has(`${lexeme.pos} ${lexeme.lemma}`));

/** A school entry replaces every converted entry with its lemma and part of speech. */
export const LEXICON: Entry[] = [...SCHOOL_ENTRIES, ...CONVERTED_ENTRIES];
