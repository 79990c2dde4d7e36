import {
  ACUTE,
  CIRCUMFLEX,
  DIAERESIS,
  GRAVE,
  IOTA_SUBSCRIPT,
  ROUGH_BREATHING,
  SMOOTH_BREATHING,
} from "@chiosa/grammar";

export type Selection = { start: number; end: number };
/** Returns the edited text and the offset of the caret in it. */
export type TextEdit = (text: string, selection: Selection) => { text: string; caret: number };

/** A letter takes one mark of each slot. Unicode composes the marks only in this order. */
const SLOTS = ["breathing", "accent", "subscript"] as const;

const DIACRITICS = {
  smooth: { mark: SMOOTH_BREATHING, slot: "breathing", letters: "αεηιουω" },
  rough: { mark: ROUGH_BREATHING, slot: "breathing", letters: "αεηιουωρ" },
  // A diaeresis and a breathing exclude each other.
  diaeresis: { mark: DIAERESIS, slot: "breathing", letters: "ιυ" },
  acute: { mark: ACUTE, slot: "accent", letters: "αεηιουω" },
  grave: { mark: GRAVE, slot: "accent", letters: "αεηιουω" },
  circumflex: { mark: CIRCUMFLEX, slot: "accent", letters: "αηιυω" },
  iotaSubscript: { mark: IOTA_SUBSCRIPT, slot: "subscript", letters: "αηω" },
} as const;
export type Modifier = keyof typeof DIACRITICS | "capital";

const LAST_LETTER = /[^\u0300-\u036F][\u0300-\u036F]*$/;

function modifyLetter(letter: string, modifier: Modifier): string {
  const [base = "", ...marks] = letter.normalize("NFD");
  if (modifier === "capital") {
    const newBase = base === base.toLowerCase() ? base.toUpperCase() : base.toLowerCase();
    return [newBase, ...marks].join("").normalize("NFC");
  }
  const diacritic = DIACRITICS[modifier];
  if (!diacritic.letters.includes(base.toLowerCase())) return letter;

  const newMarks = Object.values(DIACRITICS)
    .filter(({ mark, slot }) =>
      slot === diacritic.slot
        ? mark === diacritic.mark && !marks.includes(mark)
        : marks.includes(mark),
    )
    .sort((first, second) => SLOTS.indexOf(first.slot) - SLOTS.indexOf(second.slot))
    .map(({ mark }) => mark);
  return [base, ...newMarks].join("").normalize("NFC");
}

export function createInsertion(characters: string): TextEdit {
  return (text, { start, end }) => ({
    text: text.slice(0, start) + characters + text.slice(end),
    caret: start + characters.length,
  });
}

/** Toggles `modifier` on the letter before the caret, if that letter can take it. */
export function createModification(modifier: Modifier): TextEdit {
  return (text, { end }) => {
    const head = text
      .slice(0, end)
      .replace(LAST_LETTER, (letter) => modifyLetter(letter, modifier));
    return { text: head + text.slice(end), caret: head.length };
  };
}
