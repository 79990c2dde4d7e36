import type { PartOfSpeech } from "../src/codes";
import { COMPARABLE_ADJECTIVES, SINGULAR_NOUNS } from "./lemma-lists";
import type { WhitakerRecord } from "./whitaker-records";

/** A line of the lexicon, in the notation that src/latin/lexicon/entry.ts reads. */
export type Citation = { pos: PartOfSpeech; paradigm: string; notes: string[] };

export function getLemma(paradigm: string): string {
  return paradigm.replace(/[, ].*/, "");
}

/** Nominative and genitive endings, then the same for a plural-only noun. */
const NOUN_ENDINGS: Record<string, string[]> = {
  "1.1": ["a, -ae", "ae, -arum"],
  "1.6": ["e, -es", "ae, -arum"],
  "1.7": ["es, -ae", "ae, -arum"],
  "1.8": ["as, -ae", "ae, -arum"],
  "2.1": ["us, -i", "i, -orum"],
  "2.2": ["um, -i", "a, -orum"],
  "2.4": ["us, -i", "i, -orum"],
  "2.5": ["us, -i", "i, -orum"],
  "2.6": ["os, -i", "i, -orum"],
  "2.8": ["on, -i", "a, -orum"],
  "4.1": ["us, -us", "us, -uum"],
  "4.2": ["u, -us"],
};

const GENDER_LABELS: Record<string, string> = { m: "m.", f: "f.", n: "n." };

function citeNounForms({
  stems: [first, stem],
  inflectionClass,
  subtype,
}: WhitakerRecord): (string | undefined)[] {
  const isNeuter = subtype === "n";
  const endings = NOUN_ENDINGS[inflectionClass === "2.4" && isNeuter ? "2.2" : inflectionClass];
  if (inflectionClass === "9.9") return [`${first}, indecl.`];
  if (!first || !stem) return [];
  if (endings) return endings.map((ending) => stem + ending);
  if (inflectionClass === "2.3") return [`${first}, ${stem}i`, `${stem}i, -orum`];
  if (inflectionClass === "5.1") return [`${stem}es, ${stem}ei`];
  if (!inflectionClass.startsWith("3")) return [];
  const pluralEndings =
    { "3.3": "es, -ium", "3.4": "ia, -ium" }[inflectionClass] ?? (isNeuter ? "a, -um" : "es, -um");
  return [`${first}, ${stem}is`, stem + pluralEndings];
}

export function citeNoun(record: WhitakerRecord): Citation[] {
  const { stems, inflectionClass, isPluralOnly } = record;
  const [singular, plural] = citeNounForms(record);
  const gender = GENDER_LABELS[record.subtype] ?? "m. e f.";
  if (plural && isPluralOnly)
    return [{ pos: "noun", paradigm: `${plural}, ${gender} pl.`, notes: [] }];
  if (!singular) return [];

  const notes = [];
  const isName = /^[A-Z]/.test(singular) && record.isPlaceOrPersonalName;
  if (isName || inflectionClass === "5.1" || SINGULAR_NOUNS.has(getLemma(singular)))
    notes.push("singular");
  if (/^3\.[6-9]/.test(inflectionClass)) notes.push(`greek=${stems[1]}`);
  return [{ pos: "noun", paradigm: `${singular}, ${gender}`, notes }];
}

function listDegreeNotes(
  lemma: string,
  { stems: [first, stem, comparative, superlative] }: WhitakerRecord,
): string[] {
  // Adjectives in -eus, -ius and -uus form their degrees with magis and maxime.
  if (/(e|i|[^q]u)us$/.test(lemma)) return [];
  if (COMPARABLE_ADJECTIVES.has(lemma)) return ["comparable"];
  const regularSuperlative = first.endsWith("er") && first !== stem ? `${first}ri` : `${stem}issi`;
  if (comparative === `${stem}i` && superlative === regularSuperlative) return ["comparable"];
  return [
    comparative && `comparative=${comparative}`,
    superlative && `superlative=${superlative}m`,
  ].filter(Boolean);
}

export function citeAdjective(record: WhitakerRecord): Citation[] {
  const [first, stem] = record.stems;
  const paradigm = {
    "0.0": record.subtype === "comparative" ? `${first}or, ${first}us` : `${first}mus, -a, -um`,
    "1.1": `${first}us, -a, -um`,
    "1.2": `${first}, ${stem}a, ${stem}um`,
    "3.1": stem && `${first}, ${stem}is`,
    "3.2": `${first}is, -e`,
    "3.3": `${first}, ${stem}is, ${stem}e`,
    "9.9": `${first}, indecl.`,
  }[record.inflectionClass];
  if (!paradigm || !first) return [];
  return [{ pos: "adj", paradigm, notes: listDegreeNotes(getLemma(paradigm), record) }];
}

export function citeNumeral({ stems, inflectionClass, subtype }: WhitakerRecord): Citation[] {
  const findStem = (sort: string, index: number): string | undefined =>
    subtype === "all" ? stems[index] : subtype === sort ? stems[0] : undefined;
  const cardinalEndings = { "1.4": "i, -ae, -a", "2.0": ", indecl." }[inflectionClass];
  // semel, bis and ter, which belong to the declined cardinals, have no suffix.
  const adverb = findStem("adverb", 3);
  const sorts: [PartOfSpeech, string | undefined, string | undefined][] = [
    ["num", findStem("cardinal", 0), cardinalEndings],
    ["num", findStem("ordinal", 1), "us, -a, -um"],
    ["num", findStem("distributive", 2), "i, -ae, -a"],
    ["adv", adverb, cardinalEndings ? `ies (${adverb}iens)` : ""],
  ];
  return sorts.flatMap(([pos, stem, endings]) =>
    stem && endings !== undefined ? { pos, paradigm: stem + endings, notes: [] } : [],
  );
}
