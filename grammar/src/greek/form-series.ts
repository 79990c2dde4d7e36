import { FEATURE_NAMES, type Features } from "../codes";
import { ACUTE, CIRCUMFLEX } from "../text/diacritics";
import {
  addAccentMark,
  adjustAccent,
  countSyllables,
  hasAccent,
  isLongNucleus,
  listNuclei,
  assignAccent,
  removeAccent,
} from "./accent";
import type { Ending } from "./ending-table";
import { joinParts } from "./spelling";

/** Where the accent goes when the ending has none. */
type AccentRule =
  /** The form is complete as written. */
  | { kind: "written" }
  /** Where the stem has it; on the ending when the stem has none. */
  | { kind: "nominal"; isContracted: boolean }
  /** Recessive in finite forms, but never before an augment or a prefix's last syllable. */
  | { kind: "verbal"; simpleStem: string; isAugmented: boolean };

/**
 * One decomposed stem with the endings that it takes. A lemma is a list of series: its table
 * builds every form, and a search builds only those whose letters match.
 */
export type FormSeries = {
  stem: string;
  endings: Ending[];
  /** Added to those of each ending. */
  features: Features;
  accent: AccentRule;
  /** Accepted in a text but never shown in a table. */
  isRare: boolean;
  /** Cells in which an irregular form replaces the one of this series. */
  replacedCells?: Features[];
};

export function getCellFeatures(series: FormSeries, ending: Ending): Features {
  return { ...series.features, ...ending.features };
}

export function isCellReplaced(series: FormSeries, features: Features): boolean {
  return (series.replacedCells ?? []).some((cell) =>
    FEATURE_NAMES.every((name) => cell[name] === undefined || cell[name] === features[name]),
  );
}

/** Turns a whole form, optionally hyphenated before its ending, into a series of one cell. */
export function createWholeFormSeries({ text, features, isRare }: Ending): FormSeries {
  const [stem = "", ending = ""] = text.split("-");
  const endings = [{ text: ending, features, isRare }];
  return { stem, endings, features: {}, accent: { kind: "written" }, isRare };
}

function accentOxytone(word: string, features: Features, isContracted: boolean): string {
  const nuclei = listNuclei(word);
  const isOblique = features.case === "gen" || features.case === "dat";
  // The contracted dual in -ώ is irregularly acute: νώ.
  const isCircumflex =
    (isOblique || (isContracted && !word.endsWith("ω"))) && isLongNucleus(nuclei.at(-1) ?? "");
  return addAccentMark(word, nuclei.length - 1, isCircumflex ? CIRCUMFLEX : ACUTE);
}

/** The accented, decomposed form of one cell. */
export function buildForm(series: FormSeries, ending: Ending): string {
  const { stem, accent } = series;
  if (accent.kind === "written") return stem + ending.text;
  if (hasAccent(ending.text)) return joinParts(removeAccent(stem), ending.text);

  const word = joinParts(stem, ending.text);
  if (accent.kind === "nominal") {
    return hasAccent(stem)
      ? adjustAccent(word)
      : accentOxytone(word, ending.features, accent.isContracted);
  }

  const { mood, tense } = getCellFeatures(series, ending);
  const stemSyllableCount = countSyllables(stem);
  const prefixSyllableCount = stemSyllableCount - countSyllables(accent.simpleStem);
  if (mood === "inf" || mood === "part") {
    return assignAccent(word, Math.max(stemSyllableCount - 1, prefixSyllableCount));
  }
  // The aorist imperative in -οῦ keeps its accent after a monosyllable: προσθοῦ, but ἀπόθου.
  if (mood === "imp" && tense === "aor" && ending.text === "ου" && stemSyllableCount === 1) {
    return assignAccent(word, 1);
  }
  return assignAccent(word, prefixSyllableCount - (accent.isAugmented ? 0 : 1), mood === "opt");
}
