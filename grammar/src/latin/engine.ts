import type { LanguageEngine } from "../check/language-engine";
import { checkLatinForm } from "./check-form";
import { splitEnclitic } from "./enclitics";
import { findLatinLexeme, needsLatinParadigm } from "./lexemes";
import { findLatinReadings } from "./readings";
import {
  allowsNumberMismatch,
  FUNCTION_CASES,
  getGovernedCases,
  getGovernedMoods,
  SYNTAX_RULES,
} from "./syntax";

export const latinEngine: LanguageEngine = {
  language: "la",
  splitWord: splitEnclitic,
  findReadings: findLatinReadings,
  findLexeme: findLatinLexeme,
  needsParadigm: needsLatinParadigm,
  checkForm: checkLatinForm,
  getGovernedCases,
  getGovernedMoods,
  functionCases: FUNCTION_CASES,
  allowsNumberMismatch,
  syntaxRules: SYNTAX_RULES,
};
