import { createCaseConstraint, hasConflict, isFiniteVerb } from "../check/constraints";
import type { Case, LanguageEngine, Mood, SyntaxRule } from "../check/language-engine";
import { createPersonRule, createRelativeRule } from "../check/pronoun-rules";
import { findDependents, findHead, hasPreposition } from "../check/tree";
import type { Features } from "../codes";
import type { Reading, WordClaim } from "../types";
import { findLatinLexeme } from "./lexemes";
import { createSpellingKey } from "./lexicon/spelling";

function createLemmaTest(lemmas: string): (word: { lemma: string }) => boolean {
  const keys = new Set(lemmas.trim().split(/\s+/).map(createSpellingKey));
  return ({ lemma }) => keys.has(createSpellingKey(lemma));
}

const takesSubjunctive = createLemmaTest("quominus dummodo nedum licet utinam quin ne");

const isCollective = createLemmaTest(`
  pars multitudo turba plebs vulgus populus exercitus iuventus nobilitas civitas manus numerus
  equitatus peditatus gens uterque quisque alius alter mille milia`);

const takesAblative = createLemmaTest(`
  utor abutor fruor perfruor fungor defungor vescor careo nitor dignus indignus fretus praeditus`);

const takesDative = createLemmaTest(`
  faveo noceo pareo placeo displiceo parco ignosco studeo suadeo persuadeo servio invideo nubo
  impero irascor minor resisto obsto obsisto occurro succurro subvenio indulgeo oboedio obtempero
  desum obsum praesum prosum licet libet credo insidior immineo auxilior medeor gratulor`);

const GOVERNED_CASES: Case[] = ["gen", "dat", "acc", "abl"];

/** Reads the cases off the preposition's paradigm: "in + abl. o acc.". */
export function getGovernedCases(preposition: WordClaim): Case[] | undefined {
  const lexeme = findLatinLexeme(preposition);
  if (lexeme?.pos !== "prep") return undefined;
  return GOVERNED_CASES.filter((governedCase) => lexeme.paradigm.includes(` ${governedCase}.`));
}

/** Indirect speech turns any subordinate verb subjunctive, so none demands the indicative. */
export function getGovernedMoods(conjunction: WordClaim): Mood[] {
  return takesSubjunctive(conjunction) ? ["subj"] : ["ind", "subj"];
}

export function allowsNumberMismatch(subject: Reading, verb: Features): boolean {
  return verb.number === "pl" && isCollective(subject);
}

export const FUNCTION_CASES: LanguageEngine["functionCases"] = {
  oggetto: ["acc"],
  oggetto_interno: ["acc"],
  specificazione: ["gen"],
  partitivo: ["gen"],
  pertinenza: ["gen"],
  stima: ["gen", "abl"],
  colpa: ["gen", "abl"],
  qualita: ["gen", "abl"],
  prezzo: ["gen", "abl"],
  pena: ["gen", "abl"],
  abbondanza: ["gen", "abl"],
  privazione: ["gen", "abl"],
  termine: ["dat"],
  vantaggio: ["dat"],
  svantaggio: ["dat"],
  dativo_possesso: ["dat"],
  dativo_agente: ["dat"],
  dativo_etico: ["dat"],
  dativo_relazione: ["dat"],
  causa_efficiente: ["abl"],
  mezzo: ["abl"],
  modo: ["abl"],
  origine: ["abl"],
  misura: ["abl", "acc", "gen"],
  moto_da_luogo: ["abl"],
  moto_per_luogo: ["abl", "acc"],
  moto_a_luogo: ["acc", "dat"],
  // Some textbooks call Romae a "genitivo locativo".
  stato_in_luogo: ["abl", "loc", "gen"],
  tempo_determinato: ["abl", "loc"],
  tempo_continuato: ["acc", "abl"],
  accusativo_relazione: ["acc"],
};

/** Tells the dative from the ablative, which often look alike, by the word that governs them. */
const constrainGovernedComplement: SyntaxRule = (claim, index, claims) => {
  const head = findHead(claims, index);
  if (!head || claim.function !== "retto" || hasPreposition(claims, index)) return [];
  if (takesAblative(head.claim))
    return [createCaseConstraint("function", index, ["abl"], head.index)];
  return takesDative(head.claim)
    ? [createCaseConstraint("function", index, ["dat", "acc"], head.index)]
    : [];
};

/** In missi sunt the participle is nominative and has the number of its auxiliary. */
const constrainCompoundForm: SyntaxRule = (claim, index, claims) => {
  const participle = findHead(claims, index);
  // A form of sum with dependents is the verb of a clause of its own.
  const isAuxiliary =
    claim.lemma === "sum" && isFiniteVerb(claim) && findDependents(claims, index).length === 0;
  if (!isAuxiliary || participle?.claim.function !== "predicato" || !participle.claim.case)
    return [];
  return [
    {
      rule: "subject_verb",
      tokenIndex: participle.index,
      otherIndex: index,
      isSatisfied: (token, verb) =>
        !hasConflict(token.case, "nom") && !hasConflict(token.number, verb.number),
    },
  ];
};

export const SYNTAX_RULES: SyntaxRule[] = [
  constrainGovernedComplement,
  constrainCompoundForm,
  createRelativeRule(["qui"], allowsNumberMismatch),
  createPersonRule({ ego: "1", nos: "1", tu: "2", vos: "2" }),
];
