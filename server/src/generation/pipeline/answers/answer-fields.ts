// Fields that the answers share. Each accepts the variants that a model writes when its endpoint
// does not enforce the schema.
import { removeDiacritics } from "@chiosa/grammar";
import { z } from "zod";
import { InvalidAnswerError } from "../../../model/request-with-retry";
import type { SourceSentence } from "../types";

/** Records a problem in the words that the retry shows to the model. */
export type ReportProblem = (problem: string) => void;

export const numberSchema = z.coerce.number().int();

/** Null, a missing field and a lone dash all mean "none". */
export const optionalTextSchema = z.preprocess(
  (value) => (value === "-" ? "" : (value ?? "")),
  z.string().trim(),
);

export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.preprocess((value) => value ?? [], z.array(itemSchema));
}

function normalizeTerm(term: string): string {
  return removeDiacritics(term.toLowerCase())
    .split(/[^a-z]+/)
    .filter((word) => !["", "complemento", "proposizione", "di", "d"].includes(word))
    .join("_");
}

/** Accepts a code or its Italian term in `terms`, in any case and with any separator. */
export function createCodeSchema<Code extends string>(
  terms: Record<Code, string>,
  synonyms: Record<string, NoInfer<Code>> = {},
): z.ZodType<Code> {
  const codes = Object.keys(terms) as Code[];
  const codeByTerm = new Map<string, Code>([
    ...Object.entries(synonyms),
    ...codes.map((code) => [normalizeTerm(terms[code]), code] as const),
    ...codes.map((code) => [normalizeTerm(code), code] as const),
  ]);
  return z.preprocess(
    (value) => (typeof value === "string" && codeByTerm.get(normalizeTerm(value))) || value,
    z.enum(codes, { error: (issue) => `${JSON.stringify(issue.input)} non è un codice ammesso` }),
  );
}

/**
 * Converts the entry of `answers` for each of `sentences`. Throws `InvalidAnswerError` with all
 * the reported problems, so that one retry can correct them together.
 */
export function convertSentenceAnswers<Answer extends { n: number }, Result>(
  sentences: SourceSentence[],
  answers: Answer[],
  convert: (answer: Answer, index: number, reportProblem: ReportProblem) => Result,
): Result[] {
  const problems: string[] = [];
  const isSingleSentence = sentences.length === 1 && answers.length === 1;
  const results = sentences.flatMap((sentence, index) => {
    const number = sentence.index + 1;
    const reportProblem: ReportProblem = (problem) => problems.push(`frase ${number}: ${problem}`);
    const answer = answers.find(({ n }) => n === number || isSingleSentence);
    if (answer) return [convert(answer, index, reportProblem)];
    reportProblem("manca nella risposta");
    return [];
  });
  if (problems.length > 0) throw new InvalidAnswerError(problems);
  return results;
}
