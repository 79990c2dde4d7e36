import type { Language } from "../codes";
import { GREEK_LETTERS, LATIN_LETTERS } from "./characters";
import { isItalianText } from "./italian";

export type TextProblem = "italian" | "wrong_script" | "no_words";

const LETTER_PATTERNS: Record<Language, RegExp> = {
  la: new RegExp(`[${LATIN_LETTERS}]`, "g"),
  grc: new RegExp(`[${GREEK_LETTERS}]`, "g"),
};

function countLetters(language: Language, text: string): number {
  return text.match(LETTER_PATTERNS[language])?.length ?? 0;
}

/** Greek when most letters are in Greek script, otherwise Latin. */
export function guessLanguage(text: string): Language {
  return countLetters("grc", text) > countLetters("la", text) ? "grc" : "la";
}

/** The reason why `text` cannot be translated from `language`, or null when it can. */
export function findTextProblem(language: Language, text: string): TextProblem | null {
  const scriptLanguage = guessLanguage(text);
  if (countLetters(scriptLanguage, text) === 0) return "no_words";
  if (scriptLanguage === "la" && isItalianText(text)) return "italian";
  return scriptLanguage === language ? null : "wrong_script";
}
