import { createSearchKey } from "@chiosa/grammar";
import type { MarkingAnswer, MarkingData } from "@chiosa/server/practice/quiz/mark-answer";
import type { QuestionsAnswer, QuestionsData } from "@chiosa/server/practice/quiz/write-questions";

const QUESTION_OPENINGS = {
  function: "Che funzione ha",
  paradigm: "Qual è il paradigma di",
  form: "Che forma è",
  construction: "Che costrutto è",
};
const OPTIONAL_TERMS = listTerms("complemento di persona attivo");

function listTerms(text: string): string[] {
  return createSearchKey(text.replaceAll("ª", "")).match(/[a-z0-9]+/g) ?? [];
}

export function answerQuestions({ argomenti: topics }: QuestionsData): QuestionsAnswer {
  return { domande: topics.map((topic) => `${QUESTION_OPENINGS[topic.tipo]} «${topic.parole}»?`) };
}

/** Right when every term of the key is written, abbreviated or, for an ending, spelled out. */
export function answerMarking({
  soluzione: expectedAnswer,
  risposta: userAnswer,
}: MarkingData): MarkingAnswer {
  const writtenTerms = listTerms(userAnswer);
  const isWritten = (expected: string): boolean =>
    writtenTerms.some(
      (term) => term.endsWith(expected) || (term.length >= 3 && expected.startsWith(term)),
    );
  return {
    giusta: listTerms(expectedAnswer).every(
      (term) => OPTIONAL_TERMS.includes(term) || isWritten(term),
    ),
    spiegazione: `Secondo l'analisi: ${expectedAnswer}.`,
  };
}
