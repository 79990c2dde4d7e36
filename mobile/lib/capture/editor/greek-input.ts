export type Selection = { start: number; end: number };
/** Returns the edited text and the offset of the caret in it. */
export type TextEdit = (text: string, selection: Selection) => { text: string; caret: number };

/** A letter takes one mark of each slot. Unicode composes the marks only in this order. */
const SLOTS = ["breathing", "accent", "subscript"] as const;

const DIACRITICS = {
  smooth: { mark: "\u0313", slot: "breathing", letters: "αεηιουω" },
  rough: { mark: "\u0314", slot: "breathing", letters: "αεηιουωρ" },
  // A diaeresis and a breathing exclude each other.
  diaeresis: { mark: "\u0308", slot: "breathing", letters: "ιυ" },
  acute: { mark: "\u0301", slot: "accent", letters: "αεηιουω" },
  grave: { mark: "\u0300", slot: "accent", letters: "αεηιουω" },
  circumflex: { mark: "\u0342", slot: "accent", letters: "αηιυω" },
  iotaSubscript: { mark: "\u0345", slot: "subscript", letters: "αηω" },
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
