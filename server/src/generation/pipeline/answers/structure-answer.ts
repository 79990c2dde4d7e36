import { randomUUID } from "node:crypto";
import type { CompoundForm, Construction } from "@chiosa/contract";
import { CONSTRUCTION_TERMS, pickFeatures, type Language } from "@chiosa/grammar";
import { z } from "zod";
import type { SentenceStructure, SourceSentence } from "../types";
import {
  createCodeSchema,
  createListSchema,
  numberSchema,
  optionalTextSchema,
  type ReportProblem,
} from "./answer-fields";
import { clauseAnswerSchema, convertClauses } from "./clauses-answer";
import { convertLiteralPhrases, phraseAnswerSchema } from "./literal-answer";
import { parseTokenList, sortIndexes, tokenListSchema } from "./token-list";
import { parseWordTag } from "./word-tag";

const constructionAnswerSchema = z.object({
  t: createCodeSchema(CONSTRUCTION_TERMS, {
    perifrastica_attiva: "perifrastica",
    perifrastica_passiva: "perifrastica",
    infinitiva_oggettiva: "infinitiva",
    infinitiva_soggettiva: "infinitiva",
    relativa_impropria: "relativa",
  }),
  w: tokenListSchema,
  x: z.string().trim().min(1),
});

/** A construction outside the list may be correct, but the app has no term for it. */
function removeUnlistedConstructions(value: unknown): unknown {
  if (!Array.isArray(value)) return value;
  const typeSchema = constructionAnswerSchema.pick({ t: true });
  return value.filter((construction) => typeSchema.safeParse(construction).success);
}

/** prompts/structure-prompt.ts describes the fields. */
export const sentenceStructureSchema = z.object({
  n: numberSchema,
  proposizioni: z.array(clauseAnswerSchema),
  composte: createListSchema(z.object({ w: tokenListSchema, t: z.string() })),
  costrutti: z.preprocess(removeUnlistedConstructions, createListSchema(constructionAnswerSchema)),
  letterale: z.array(phraseAnswerSchema),
  nota: optionalTextSchema,
});
export type SentenceStructureAnswer = z.infer<typeof sentenceStructureSchema>;

export const structureAnswerSchema = z.object({ frasi: z.array(sentenceStructureSchema) });

export function convertStructure(
  language: Language,
  sentence: SourceSentence,
  answer: SentenceStructureAnswer,
  reportProblem: ReportProblem,
): SentenceStructure {
  function createReporter(field: keyof SentenceStructureAnswer): ReportProblem {
    return (problem) => reportProblem(`in "${field}" ${problem}`);
  }

  function parseSpan(list: string, field: keyof SentenceStructureAnswer): number[] {
    const reportFieldProblem = createReporter(field);
    const indexes = parseTokenList(list, sentence.tokens.length, reportFieldProblem);
    if (indexes.length === 0) reportFieldProblem(`c'è un elemento senza parole in "w"`);
    return sortIndexes(indexes);
  }

  const compoundForms = answer.composte.map(({ w, t }): CompoundForm => ({
    ...pickFeatures(parseWordTag(language, `verb ${t}`, createReporter("composte"))),
    tokenIndexes: parseSpan(w, "composte"),
  }));
  const constructions = answer.costrutti.map(({ t, w, x }): Construction => {
    const tokenIndexes = parseSpan(w, "costrutti");
    const startToken = Math.min(...tokenIndexes);
    const endToken = Math.max(...tokenIndexes);
    return { id: randomUUID(), type: t, startToken, endToken, tokenIndexes, note: x };
  });
  const { proposizioni, letterale } = answer;
  return {
    compoundForms,
    constructions,
    clauses: convertClauses(language, sentence, proposizioni, createReporter("proposizioni")),
    literalPhrases: convertLiteralPhrases(
      language,
      sentence,
      letterale,
      createReporter("letterale"),
    ),
    translationNote: answer.nota,
  };
}
