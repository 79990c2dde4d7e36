import convertedSections from "../../../data/latin-lexicon.json";
import type { PartOfSpeech } from "../../codes";
import { CORRECTED_NOMINALS } from "./corrected-nominals";
import { CORRECTED_VERBS } from "./corrected-verbs";
import { parseEntry, type Entry } from "./entry";
import { FUNCTION_WORDS } from "./function-words";
import { IRREGULAR_NOMINALS } from "./irregular-nominals";
import { IRREGULAR_VERBS } from "./irregular-verbs";
import { PROPER_NAMES } from "./proper-names";

const SCHOOL_ENTRIES = [
  ...FUNCTION_WORDS,
  ...IRREGULAR_VERBS,
  ...CORRECTED_VERBS,
  ...IRREGULAR_NOMINALS,
  ...CORRECTED_NOMINALS,
  ...PROPER_NAMES,
];

/** Whitaker's misprints, and forms, uses and spellings of other words that he lists as lemmas. */
const EXCLUDED_LEMMAS = {
  adj: `maximus minimus pessimus plurimus plus proximus postremus supremus summus infimus imus
    romanus aliquod nequior nequissimus latebros pacifier vetust premagnus Veneri Habraeus Seubus`,
  noun: `vires nil Deus mille delicia aevus caelus coelus collus frenus vasus vasum caedis aedis assis
    romanus genae elementa complura complures clamos bas terg auger fanus genes xvir nunnulli
    Achilleus Aristotoles Mercuria Xeres Seubus Mamereus Massieum`,
  verb: `careor secor voto coco attigo abnueo amploctor adsumo adlicio adnitor adsisto conluceo existo
    apparet placet restat valet abfero abfugio atopto comminisco conplecto convalo dedecit effloro
    exardo fulgueo fulguo ininnascor insillo insulio pelluceeo perdoco prociedo putro recalesceo
    rehendo subllabor transgradior tranveho`,
  adv: "ad cum quod crebo tolerabiter",
  num: "quindeci",
  interj: "a",
};

const EXCLUDED_WORDS = new Set([
  ...Object.entries(EXCLUDED_LEMMAS).flatMap(([pos, lemmas]) =>
    lemmas.split(/\s+/).map((lemma) => `${pos} ${lemma}`),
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
