import { createCaseConstraint, isFiniteVerb } from "../check/constraints";
import type { Case, LanguageEngine, Mood, SyntaxRule } from "../check/language-engine";
import { createPersonRule, createRelativeRule } from "../check/pronoun-rules";
import { findHead } from "../check/tree";
import type { Features } from "../codes";
import type { Reading, WordClaim } from "../types";
import { findKnownEntries } from "./claimed-entries";

const GOVERNED_CASES: Case[] = ["gen", "dat", "acc"];

const CONJUNCTIONS_WITH_AN = ["ἐάν", "ἤν", "ἄν", "ἐάνπερ", "ὅταν", "ὁπόταν", "ἐπειδάν", "ἐπάν"];
const CONJUNCTIONS_WITHOUT_SUBJUNCTIVE = ["ὅτε", "ὁπότε", "ἐπεί", "ἐπειδή", "διότι", "εἴπερ"];

const COLLECTIVES = [
  ...["πλῆθος", "ὄχλος", "δῆμος", "λαός", "πόλις", "βουλή", "μέρος"],
  ...["στρατός", "στρατιά", "στράτευμα", "στρατόπεδον", "ἕκαστος", "ἑκάτερος", "ἄλλος"],
];

/** Reads the cases off the preposition's paradigm: "διά + gen. o acc.". */
export function getGovernedCases(preposition: WordClaim): Case[] | undefined {
  const [entry] = findKnownEntries(preposition);
  if (entry?.lexeme.pos !== "prep") return undefined;
  return GOVERNED_CASES.filter((name) => entry.lexeme.paradigm.includes(name));
}

export function getGovernedMoods({ lemma }: WordClaim): Mood[] | undefined {
  if (CONJUNCTIONS_WITH_AN.includes(lemma)) return ["subj"];
  return CONJUNCTIONS_WITHOUT_SUBJUNCTIVE.includes(lemma) ? ["ind", "opt", "imp"] : undefined;
}

/** A neuter plural takes a singular verb (schema attico), and a collective may take a plural. */
export function allowsNumberMismatch(subject: Reading, verb: Features): boolean {
  if (verb.number === "pl") return COLLECTIVES.includes(subject.lemma);
  return (
    verb.number === "sg" && isFiniteVerb(verb) && (subject.gender ?? subject.person ?? "n") === "n"
  );
}

export const FUNCTION_CASES: LanguageEngine["functionCases"] = {
  // Schools call the genitive of ἀκούω and the dative of βοηθέω an object too.
  oggetto: GOVERNED_CASES,
  oggetto_interno: ["acc"],
  specificazione: ["gen"],
  partitivo: ["gen"],
  pertinenza: ["gen"],
  stima: ["gen"],
  colpa: ["gen"],
  prezzo: ["gen"],
  materia: ["gen"],
  origine: ["gen"],
  allontanamento: ["gen"],
  privazione: ["gen", "acc"],
  abbondanza: ["gen", "dat"],
  termine: ["dat"],
  vantaggio: ["dat"],
  svantaggio: ["dat"],
  dativo_possesso: ["dat"],
  dativo_agente: ["dat"],
  dativo_etico: ["dat"],
  dativo_relazione: ["dat"],
  causa_efficiente: ["dat"],
  mezzo: ["dat"],
  compagnia: ["dat"],
  modo: ["dat", "acc"],
  tempo_determinato: GOVERNED_CASES,
  tempo_continuato: ["acc", "gen"],
  accusativo_relazione: ["acc"],
};

function isPastIndicative({ mood, tense }: Features): boolean {
  return mood === "ind" && tense !== "pres" && tense !== "perf" && tense !== "fut";
}

/** A purpose clause has the indicative only when it is unreal, and so in a past tense. */
const constrainPurposeClause: SyntaxRule = (claim, index, claims) => {
  const head = findHead(claims, index);
  if (!head || claim.lemma !== "ἵνα") return [];
  return [
    {
      rule: "conjunction",
      tokenIndex: head.index,
      otherIndex: index,
      isSatisfied: (verb) => (verb.mood !== "ind" && verb.mood !== "imp") || isPastIndicative(verb),
    },
  ];
};

/** ὦ goes with the vocative, or with the genitive in an exclamation. */
const constrainAddress: SyntaxRule = (claim, index, claims) => {
  const head = findHead(claims, index);
  const isAddress =
    claim.surface.toLowerCase() === "ὦ" && head?.claim.pos === "noun" && head.index > index;
  return isAddress ? [createCaseConstraint("function", head.index, ["voc", "gen"], index)] : [];
};

const relativeRule = createRelativeRule(["ὅς", "ὅσπερ"], allowsNumberMismatch);

/** A genitive plural has often absorbed its antecedent: οὐδὲν ὧν λέγουσι. */
const constrainRelative: SyntaxRule = (claim, index, claims) =>
  claim.case === "gen" && claim.number === "pl" ? [] : relativeRule(claim, index, claims);

export const SYNTAX_RULES: SyntaxRule[] = [
  constrainPurposeClause,
  constrainAddress,
  constrainRelative,
  createPersonRule({ ἐγώ: "1", ἔγωγε: "1", ἡμεῖς: "1", σύ: "2", ὑμεῖς: "2" }),
];
