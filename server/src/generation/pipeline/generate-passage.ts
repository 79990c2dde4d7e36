import { createHash } from "node:crypto";
import { setMaxListeners } from "node:events";
import { LANGUAGES, type Language } from "@chiosa/grammar";
import { getElement } from "@chiosa/grammar/collections";
import type { Model, ModelRequest } from "../../model/model";
import { requestWithRetry } from "../../model/request-with-retry";
import { analyzeBatch } from "./analyze-batch";
import { readTranslations } from "./answers/translation-answer";
import { planBatches } from "./plan-calls";
import { buildTranslationMessages } from "./prompts/prompt-inputs";
import { buildStructurePrompt } from "./prompts/structure-prompt";
import { buildTranslationPrompt } from "./prompts/translation-prompt";
import { buildWordsPrompt, REPAIR_INSTRUCTION } from "./prompts/words-prompt";
import { splitPassage } from "./split-passage";
import type {
  AnalyzedSentence,
  GeneratedSentence,
  PassageContext,
  TranslatedSentence,
} from "./types";

export type { AnalyzedSentence, GeneratedSentence };

/** Changes whenever a prompt does. */
export const PROMPT_VERSION = createHash("sha256")
  .update(LANGUAGES.map(buildTranslationPrompt).join())
  .update(LANGUAGES.map(buildWordsPrompt).join())
  .update(LANGUAGES.map(buildStructurePrompt).join())
  .update(REPAIR_INSTRUCTION)
  .digest("hex")
  .slice(0, 12);

export type GenerationOptions = {
  model: Model;
  language: Language;
  sourceText: string;
  signal: AbortSignal;
  /**
   * Called, and awaited, when a sentence is translated and again when it is analyzed. If the
   * translation is retried, the calls start again from index 0 and replace the earlier ones.
   */
  onSentence?: (sentence: GeneratedSentence) => void | Promise<void>;
};

/** Never rejects: a failure aborts the passage's signal. */
type StartAnalysis = (
  context: PassageContext,
  batch: TranslatedSentence[],
) => Promise<AnalyzedSentence[]>;

function buildTranslationRequest({ language, sentences, signal }: PassageContext): ModelRequest {
  const characterCount = sentences.reduce((sum, { original }) => sum + original.length, 0);
  return {
    task: "translation",
    system: buildTranslationPrompt(language),
    messages: buildTranslationMessages(sentences),
    // About three times the usual need, with room for each sentence's tags.
    maxOutputTokens: 200 + characterCount + 10 * sentences.length,
    signal,
  };
}

/** Starts the analysis of each batch when its last translation arrives. */
async function startAnalyses(
  context: PassageContext,
  translations: AsyncIterable<string>,
  onSentence: GenerationOptions["onSentence"],
  startAnalysis: StartAnalysis,
): Promise<Promise<AnalyzedSentence[]>[]> {
  const attemptController = new AbortController();
  const signal = AbortSignal.any([context.signal, attemptController.signal]);
  // Every queued call listens to this signal.
  setMaxListeners(0, signal);

  const batches = planBatches(context.sentences);
  const analyses: Promise<AnalyzedSentence[]>[] = [];
  let batch: TranslatedSentence[] = [];
  let index = 0;
  try {
    for await (const translation of translations) {
      const sentence = getElement(context.sentences, index);
      await onSentence?.({ index, original: sentence.original, translation, analysis: null });
      index++;
      batch.push({ ...sentence, translation });
      if (batch.length === getElement(batches, analyses.length).length) {
        analyses.push(startAnalysis({ ...context, signal }, batch));
        batch = [];
      }
    }
    return analyses;
  } catch (error) {
    // A model that merged two sentences has misaligned the later ones, so nothing is kept.
    attemptController.abort(error);
    await Promise.all(analyses);
    throw error;
  }
}

/**
 * Translates `sourceText` in one streamed call and analyzes its sentences in parallel. Rejects
 * with the first `ModelError`, or with `signal.reason`, after canceling the other calls.
 */
export async function generatePassage(options: GenerationOptions): Promise<AnalyzedSentence[]> {
  const { model, language, sourceText, onSentence } = options;
  const sentences = splitPassage(language, sourceText);
  if (sentences.length === 0) throw new RangeError("sourceText has no words");

  const failureController = new AbortController();
  const signal = AbortSignal.any([options.signal, failureController.signal]);
  const context = { model, language, sentences, signal };

  const startAnalysis: StartAnalysis = async (batchContext, batch) => {
    try {
      const analyzedSentences = await analyzeBatch(batchContext, batch);
      for (const sentence of analyzedSentences) await onSentence?.(sentence);
      return analyzedSentences;
    } catch (error) {
      if (!batchContext.signal.aborted) failureController.abort(error);
      return [];
    }
  };

  const analyses = await requestWithRetry(model, buildTranslationRequest(context), (chunks) =>
    startAnalyses(context, readTranslations(chunks, sentences.length), onSentence, startAnalysis),
  );
  const analyzedBatches = await Promise.all(analyses);
  signal.throwIfAborted();
  return analyzedBatches.flat();
}
