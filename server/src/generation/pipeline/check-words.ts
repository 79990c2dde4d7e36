import type { Language } from "@chiosa/grammar";
import { checkSentence } from "@chiosa/grammar/analysis";
import { getElement } from "@chiosa/grammar/collections";
import type { CheckedWord, ClaimedWord } from "./types";

export function checkWords(language: Language, claims: ClaimedWord[]): CheckedWord[] {
  const checks = checkSentence(language, claims);
  return claims.map((claim, index) => ({ claim, check: getElement(checks, index) }));
}
