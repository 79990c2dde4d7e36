import { memoizeBounded } from "../bounded-cache";
import type { LanguageEngine } from "../check/language-engine";
import type { Lexeme, WordClaim } from "../types";
import { checkForm } from "./check-form";
import { findKnownEntries } from "./claimed-entries";
import { allowsViolation } from "./constructions";
import { splitCrasis } from "./crasis";
import { convertToReadings, isListedForm, searchLexicon } from "./readings";
import {
  allowsNumberMismatch,
  FUNCTION_CASES,
  getGovernedCases,
  getGovernedMoods,
  SYNTAX_RULES,
} from "./syntax";

function findLexeme(claim: WordClaim): Lexeme | undefined {
  if (findKnownEntries(claim).length === 0) return undefined;
  const { lexeme } = checkForm(claim);
  return lexeme.paradigmSource === "lexicon" ? lexeme : undefined;
}

export const greekEngine: LanguageEngine = {
  language: "grc",
  splitWord: splitCrasis,
  findReadings: memoizeBounded((surface) => convertToReadings(searchLexicon(surface))),
  findLexeme,
  needsParadigm: (surface) => !isListedForm(surface),
  checkForm,
  getGovernedCases,
  getGovernedMoods,
  functionCases: FUNCTION_CASES,
  allowsNumberMismatch,
  syntaxRules: SYNTAX_RULES,
  allowsViolation,
};
