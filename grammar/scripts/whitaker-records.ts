import { readFileSync } from "node:fs";

/** One record of DICTFILE.GEN. A missing stem is the empty string. */
export type WhitakerRecord = {
  stems: [string, string, string, string];
  pos: string;
  /** Declension or conjugation, and variant: "3.1". */
  inflectionClass: string;
  /** Gender of a noun, degree of an adjective or adverb, sort of a numeral, kind of a verb. */
  subtype: string;
  isPlaceOrPersonalName: boolean;
  isPluralOnly: boolean;
  /** X any, A archaic, B early, C classical, D late, E later, F medieval, G scholarly, H modern. */
  age: string;
  /** From 1, the commonest; 5 and above are rare. */
  frequency: number;
  /** Used only to tell homographs from variants. Never written out. */
  gloss: string;
};

const RECORD_LENGTH = 180;
const STEM_LENGTH = 18;
const OFFSETS = {
  pos: 72,
  class: 76,
  variant: 80,
  subtype: 84,
  nounKind: 85,
  age: 92,
  frequency: 95,
  source: 96,
  gloss: 97,
  glossEnd: 177,
};
const PARTS_OF_SPEECH = "- noun pron - adj num adv verb - - prep conj interj".split(" ");
const DEGREES = "all positive comparative superlative".split(" ");
const SUBTYPES: Record<string, string[]> = {
  noun: "unknown m f n common".split(" "),
  adj: DEGREES,
  adv: DEGREES,
  num: "all cardinal ordinal distributive adverb".split(" "),
  verb: "any sum compound genitive dative ablative transitive intransitive impersonal deponent semideponent perfect".split(
    " ",
  ),
};
const NAME_KINDS = [5, 8, 9];
const DEFAULT_FREQUENCY = 4;

/** A record with no source and the default frequency was never rated, and may be common: hostis. */
function readFrequency(bytes: Buffer): number {
  const frequency = bytes.readUInt8(OFFSETS.frequency);
  const isUnrated = frequency === DEFAULT_FREQUENCY && bytes.readUInt8(OFFSETS.source) === 0;
  return isUnrated ? frequency - 1 : frequency;
}

function parseRecord(bytes: Buffer): WhitakerRecord {
  const readStem = (index: number): string =>
    bytes
      .toString("latin1", index * STEM_LENGTH, (index + 1) * STEM_LENGTH)
      .trim()
      .replace("zzz", "")
      .replaceAll("j", "i")
      .replaceAll("J", "I")
      .replace("iic", "ic");
  const pos = PARTS_OF_SPEECH[bytes.readUInt8(OFFSETS.pos)] ?? "-";
  // An adverb has no class, so its degree comes first.
  const subtypeIndex = bytes.readUInt8(pos === "adv" ? OFFSETS.class : OFFSETS.subtype);
  const gloss = bytes.toString("latin1", OFFSETS.gloss, OFFSETS.glossEnd).trim();
  return {
    stems: [readStem(0), readStem(1), readStem(2), readStem(3)],
    pos,
    inflectionClass: `${bytes.readUInt8(OFFSETS.class)}.${bytes.readUInt8(OFFSETS.variant)}`,
    subtype: SUBTYPES[pos]?.[subtypeIndex] ?? "",
    isPlaceOrPersonalName: NAME_KINDS.includes(bytes.readUInt8(OFFSETS.nounKind)),
    isPluralOnly: pos === "noun" && /^[^;]*\(pl\.?\)/.test(gloss),
    age: "XABCDEFGH".charAt(bytes.readUInt8(OFFSETS.age)),
    frequency: readFrequency(bytes),
    gloss,
  };
}

export function readWhitakerRecords(path: string): WhitakerRecord[] {
  const file = readFileSync(path);
  return Array.from({ length: file.length / RECORD_LENGTH }, (_, index) =>
    parseRecord(file.subarray(index * RECORD_LENGTH, (index + 1) * RECORD_LENGTH)),
  );
}
