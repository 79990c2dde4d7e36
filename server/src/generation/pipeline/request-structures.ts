import { getElement } from "@chiosa/grammar/collections";
import { requestJson } from "../../model/request-json";
import { convertSentenceAnswers } from "./answers/answer-fields";
import { convertStructure, structureAnswerSchema } from "./answers/structure-answer";
import { buildSentenceInput, formatAnalysisInput } from "./prompts/prompt-inputs";
import { buildStructurePrompt } from "./prompts/structure-prompt";
import type { PassageContext, SentenceStructure, TranslatedSentence } from "./types";

const MAX_OUTPUT_TOKENS = 8000;

/** The clauses, constructions and literal translation of each sentence of `batch`, in one call. */
export function requestStructures(
  context: PassageContext,
  batch: TranslatedSentence[],
): Promise<SentenceStructure[]> {
  const { model, language, signal } = context;
  const inputs = batch.map(buildSentenceInput);
  return requestJson(
    model,
    {
      task: "structure",
      system: buildStructurePrompt(language),
      messages: [{ role: "user", content: formatAnalysisInput(context, inputs) }],
      maxOutputTokens: MAX_OUTPUT_TOKENS,
      priority: "background",
      signal,
    },
    structureAnswerSchema,
    ({ frasi }) =>
      convertSentenceAnswers(batch, frasi, (answer, index, reportProblem) =>
        convertStructure(language, getElement(batch, index), answer, reportProblem),
      ),
  );
}
