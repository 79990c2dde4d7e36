import type { Clause } from "@chiosa/contract";
import { CLAUSE_TERMS, type Language } from "@chiosa/grammar";
import { getElement } from "@chiosa/grammar/collections";
import { z } from "zod";
import type { SourceSentence } from "../types";
import {
  createCodeSchema,
  numberSchema,
  optionalTextSchema,
  type ReportProblem,
} from "./answer-fields";
import { coverTokens } from "./cover-tokens";
import { findCycle } from "./find-cycle";
import { parseTokenList, sortIndexes, tokenListSchema } from "./token-list";

/** prompts/structure-prompt.ts describes the fields. */
export const clauseAnswerSchema = z.object({
  t: createCodeSchema(CLAUSE_TERMS, {
    relativa_propria: "relativa",
    protasi: "condizionale",
    ipotetica: "condizionale",
    epesegetica: "dichiarativa",
    parentetica: "incidentale",
  }),
  r: createCodeSchema({ ind: "indipendente", coord: "coordinata", sub: "subordinata" }),
  p: numberSchema,
  i: z.preprocess((value) => value ?? false, z.boolean()),
  w: tokenListSchema,
  s: optionalTextSchema,
  v: optionalTextSchema,
});
type ClauseAnswer = z.infer<typeof clauseAnswerSchema>;

function getParentIndex(answer: ClauseAnswer): number | null {
  return answer.r === "ind" || answer.p === 0 ? null : answer.p - 1;
}

function getRelation(answer: ClauseAnswer): Clause["relation"] {
  if (getParentIndex(answer) === null) return "independent";
  return answer.r === "coord" ? "coordinate" : "subordinate";
}

function computeDegree(answer: ClauseAnswer, answers: ClauseAnswer[]): number {
  const parentIndex = getParentIndex(answer);
  if (parentIndex === null) return 0;
  return computeDegree(getElement(answers, parentIndex), answers) + (answer.r === "sub" ? 1 : 0);
}

function findTreeProblem(answers: ClauseAnswer[]): string | undefined {
  if (answers.some(({ p }) => p < 0 || p > answers.length)) {
    return `"p" deve essere fra 0 e ${answers.length}`;
  }
  const cycle = findCycle(new Map(answers.map(getParentIndex).entries()));
  return (
    cycle && `le reggenti "p" di ${cycle.map((index) => index + 1).join(", ")} formano un circolo`
  );
}

/** Screens add the brackets around an implied word. */
function parseImpliedWord(text: string): string | null {
  return text.replace(/^\[(.*)\]$|^\((.*)\)$/, "$1$2") || null;
}

/** Each token ends in exactly one clause, unless there is no clause at all. */
export function convertClauses(
  language: Language,
  sentence: SourceSentence,
  answers: ClauseAnswer[],
  reportProblem: ReportProblem,
): Clause[] {
  const treeProblem = findTreeProblem(answers);
  if (treeProblem) reportProblem(treeProblem);
  if (treeProblem || answers.length === 0) return [];

  const clauses = answers.map((answer): Clause => ({
    type: answer.t,
    relation: getRelation(answer),
    parentIndex: getParentIndex(answer),
    degree: computeDegree(answer, answers),
    isImplicit: answer.i,
    tokenIndexes: parseTokenList(answer.w, sentence.tokens.length, reportProblem),
    impliedSubject: parseImpliedWord(answer.s),
    impliedVerb: parseImpliedWord(answer.v),
  }));

  // A model may list a subordinate clause's words in the governing clause too: the deepest wins.
  const ownerByToken = new Map<number, Clause>();
  for (const clause of clauses.toSorted((a, b) => a.degree - b.degree)) {
    for (const index of clause.tokenIndexes) ownerByToken.set(index, clause);
  }
  const groups = clauses.map((clause) =>
    clause.tokenIndexes.filter((index) => ownerByToken.get(index) === clause),
  );
  coverTokens(language, sentence, groups, reportProblem);

  return clauses.map((clause, index) => {
    const tokenIndexes = sortIndexes(getElement(groups, index));
    if (tokenIndexes.length === 0 && clause.impliedVerb === null) {
      reportProblem(`la numero ${index + 1} non ha parole proprie né un verbo sottinteso`);
    }
    return { ...clause, tokenIndexes };
  });
}
