// The parts that noun and adjective citations share. Words are decomposed (see ../spelling.ts).
import type { FeatureValue } from "../../codes";
import { MACRON } from "../../text/diacritics";
import {
  adjustAccent,
  countSyllables,
  getAccentPosition,
  hasAccent,
  removeAccent,
} from "../accent";
import { composeWord, decomposeWord, dropLetters, getLetters, NUCLEUS_SOURCE } from "../spelling";

export type Gender = FeatureValue<"gender">;

export type Citation = { forms: string[]; genders: Gender[]; isPlural: boolean };

const GENDER_MARKERS: [Gender, string[]][] = [
  ["m", ["ὁ", "οἱ", "m."]],
  ["f", ["ἡ", "αἱ", "f."]],
  ["n", ["τό", "τὸ", "τά", "τὰ", "n."]],
];
const PLURAL_MARKERS = ["οἱ", "αἱ", "τά", "τὰ", "pl."];
const LAST_RHYME = new RegExp(`${NUCLEUS_SOURCE}[^αεηιουω]*$`);

function isGenderMarker(item: string): boolean {
  return GENDER_MARKERS.some(([, markers]) => markers.includes(item));
}

/** Dictionaries print an ending without a hyphen ("ἀκρίς, ίδος"). It has no breathing. */
function isBareEnding(item: string): boolean {
  return /^([αεηιουω][^\u0313\u0314]*|(μα)?τος)$/.test(item.normalize("NFD"));
}

/** Reads "λόγος, -ου, ὁ" and "θεός, -οῦ, ὁ/ἡ". Remarks in parentheses are ignored. */
export function parseCitation(citation: string): Citation {
  const items = citation
    .normalize("NFC")
    .replace(/\((.*?)\)/g, (_, remark: string) => (isGenderMarker(remark) ? ` ${remark}` : ""))
    .replace(/[‐‑–]/g, "-")
    .split(/[\s,;/]+/);
  return {
    forms: items
      .filter((item) => !isGenderMarker(item))
      .map((item, index) => (index > 0 && isBareEnding(item) ? `-${item}` : item))
      .map(decomposeWord)
      .filter((form) => /^-?h?[α-ω\p{M}]+$/u.test(form)),
    genders: GENDER_MARKERS.filter(([, markers]) =>
      markers.some((marker) => items.includes(marker)),
    ).map(([gender]) => gender),
    isPlural: PLURAL_MARKERS.some((marker) => items.includes(marker)),
  };
}

/** Completes an abbreviated form: σῶμα with -ατος, -ματος or -τος gives σώματος. */
export function expandAbbreviation(nominative: string, form: string): string {
  if (!form.startsWith("-")) return form;
  const suffix = form.slice(1);
  let base = nominative.replace(LAST_RHYME, "");
  if (getLetters(suffix) === "οσ") base = nominative;
  else if (!/^[αεηιουω]/.test(suffix)) {
    base = base.endsWith(suffix.charAt(0))
      ? dropLetters(base, 1)
      : nominative.replace(/[νξρσψ]$/, "");
  }
  return hasAccent(suffix) ? removeAccent(base) + suffix : adjustAccent(base + suffix);
}

/** φύλακ- gives "φύλα-ξι(ν)", γέροντ- "γέρου-σι(ν)", νυκτ- "νυ-ξί(ν)". */
export function buildDativePlural(stem: string): string {
  let sibilant = "σ";
  if (/[πβφ]$/.test(stem)) sibilant = "ψ";
  if (/([κγχ]|κτ)$/.test(stem)) sibilant = "ξ";
  const base = stem
    .replace(/ο\u0301ντ$/, "ου\u0342")
    .replace(/α\u0301ντ$/, "α\u0342")
    .replace(/οντ$/, "ου")
    .replace(/αντ$/, `α${MACRON}`)
    .replace(/(κτ|ν[τθ]|[πβφκγχτδθν])$/, "");
  if (!hasAccent(stem)) return composeWord(`${base}-${sibilant}ί(ν)`);
  return composeWord(`${dropLetters(adjustAccent(`${base}${sibilant}ι`), 2)}-${sibilant}ι(ν)`);
}

/** The bare stem where Greek allows it (ῥῆτορ, γέρον, ἐλπί); else the nominative. */
export function buildVocative(nominative: string, stem: string): string {
  if (/ι\p{M}*[δτθ]$/u.test(stem)) return dropLetters(nominative, 1);
  const isBarytone = getAccentPosition(nominative) > 0;
  return isBarytone && /(ν|ρ|ντ)$/.test(stem) ? adjustAccent(stem.replace(/τ$/, "")) : nominative;
}

/** Barytone dental stems in -ις and -υς have -ν in the accusative: χάριν. */
export function buildAccusativeInNu(nominative: string, stem: string): string | undefined {
  const hasNu = /[τδθ]$/.test(stem) && /[^αεο][ιυ]σ$/.test(nominative);
  return hasNu && countSyllables(stem) > 1 ? `${dropLetters(nominative, 1)}-ν` : undefined;
}
