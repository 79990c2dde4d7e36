// Writes data/latin-lexicon.json from the DICTFILE.GEN of Whitaker's Words. See data/README.md.
import { writeFileSync } from "node:fs";
import { createSpellingKey } from "../src/latin/lexicon/spelling";
import { createLookupKey } from "../src/text/lookup-key";
import { citeAdjective, citeNoun, citeNumeral, getLemma, type Citation } from "./cite-nominals";
import { citeVerb } from "./cite-verbs";
import { BYFORM_LEMMAS } from "./lemma-lists";
import { readWhitakerRecords, type WhitakerRecord } from "./whitaker-records";

type Variants = [WhitakerRecord, ...WhitakerRecord[]];

const OUTPUT_URL = new URL("../data/latin-lexicon.json", import.meta.url);
const MODERN_AGES = /[GH]/;
const NON_CLASSICAL_AGES = /[ADEF]/;
const GREEK_NOUN_CLASSES = /^[12]\.[678]$/;
const RARE_RANK = 4;
const MAX_RANK = 5;
const GLOSS_PREFIX_LENGTH = 8;

function getRank({ pos, inflectionClass, age, frequency }: WhitakerRecord): number {
  // Whitaker gives a Greek byform (bibliothece) the frequency of the Latin word.
  const isRare =
    NON_CLASSICAL_AGES.test(age) || (pos === "noun" && GREEK_NOUN_CLASSES.test(inflectionClass));
  return Math.min(Math.max(frequency, isRare ? RARE_RANK : 1), MAX_RANK);
}

/** Italian dictionaries cite affero, exspecto and occurri, not adfero, expecto and occucurri. */
function countUnusualSpellings({ stems }: WhitakerRecord): number {
  if (stems[0].startsWith("exs")) return -1;
  if (/.cucurr/.test(stems[2])) return stems.length;
  return stems.filter((stem) => createSpellingKey(stem) !== createLookupKey("la", stem)).length;
}

function createWordKey({
  stems,
  pos,
  inflectionClass,
  subtype,
  isPluralOnly,
}: WhitakerRecord): string {
  const kind = pos !== "verb" || /deponent|impersonal|perfect/.test(subtype) ? subtype : "";
  const keyStems = (stems[0] ? stems.slice(0, 2) : stems).map(createSpellingKey);
  return [pos, inflectionClass, kind, /^[A-Z]/.test(stems[0]), isPluralOnly, ...keyStems].join();
}

/** Two verbs with one present are homographs when both their meaning and their parts differ. */
function isVariantOf(usual: WhitakerRecord, record: WhitakerRecord): boolean {
  const hasSameStems = record.stems.every(
    (stem, index) => createSpellingKey(stem) === createSpellingKey(usual.stems[index] ?? ""),
  );
  const addsPart = record.stems.some((stem, index) => stem && !usual.stems[index]);
  const hasSameMeaning = record.gloss.startsWith(usual.gloss.slice(0, GLOSS_PREFIX_LENGTH));
  return hasSameStems || (!addsPart && (record.pos !== "verb" || hasSameMeaning));
}

function groupVariants(records: WhitakerRecord[]): Variants[] {
  const groupsByWord = new Map<string, Variants[]>();
  for (const record of records) {
    const key = createWordKey(record);
    const groups = groupsByWord.get(key) ?? [];
    const group = groups.find(([usual]) => isVariantOf(usual, record));
    if (group) group.push(record);
    else groupsByWord.set(key, [...groups, [record]]);
  }
  return [...groupsByWord.values()].flat();
}

function citeVariants(variants: Variants): Citation[] {
  const [record] = variants;
  switch (record.pos) {
    case "noun":
      return citeNoun(record);
    case "adj":
      return citeAdjective(record);
    case "num":
      return citeNumeral(record);
    case "verb":
      return citeVerb(variants);
    case "adv":
    case "interj":
      return [{ pos: record.pos, paradigm: record.stems.filter(Boolean).join(", "), notes: [] }];
    default:
      return [];
  }
}

const [inputPath] = process.argv.slice(2);
if (!inputPath) throw new Error("Usage: convert-whitaker.ts PATH/DICTFILE.GEN");

const records = readWhitakerRecords(inputPath)
  // A gloss that starts with "|" continues the previous record.
  .filter(
    ({ age, gloss, stems }) =>
      !MODERN_AGES.test(age) && !gloss.startsWith("|") && /^[a-z]+$/i.test(stems.join("")),
  )
  .sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      countUnusualSpellings(first) - countUnusualSpellings(second),
  );

const linesBySection = new Map<string, { pos: string; rank: number; lines: string[] }>();
const seenLines = new Set<string>();
for (const variants of groupVariants(records)) {
  for (const { pos, paradigm, notes } of citeVariants(variants)) {
    const isByform = BYFORM_LEMMAS[pos]?.has(getLemma(paradigm));
    const rank = Math.max(getRank(variants[0]), isByform ? RARE_RANK : 1);
    const line = notes.length > 0 ? `${paradigm} | ${notes.join("; ")}` : paradigm;
    if (seenLines.has(`${pos} ${line}`)) continue;
    seenLines.add(`${pos} ${line}`);
    const section = linesBySection.get(`${rank} ${pos}`) ?? { pos, rank, lines: [] };
    section.lines.push(line);
    linesBySection.set(`${rank} ${pos}`, section);
  }
}

const sections = [...linesBySection.values()].map((section) => ({
  ...section,
  lines: section.lines.sort(),
}));
writeFileSync(OUTPUT_URL, `${JSON.stringify(sections, null, 1).replace(/^ +/gm, "")}\n`);
console.log(`Wrote ${seenLines.size} entries to ${OUTPUT_URL.pathname}`);
