import { randomUUID } from "node:crypto";
import { getVocabularyKey, type Token } from "@chiosa/contract";
import type { SourceToken } from "@chiosa/grammar";
import { getElement } from "@chiosa/grammar/collections";
import { checkWords } from "./check-words";
import { reconcileCompoundForms } from "./compound-forms";
import { repairWords } from "./repair-words";
import { requestStructures } from "./request-structures";
import { requestWords } from "./request-words";
import type {
  AnalyzedSentence,
  CheckedSentence,
  CheckedWord,
  PassageContext,
  SentenceStructure,
  TranslatedSentence,
} from "./types";

function buildToken(sourceToken: SourceToken, { claim, check }: CheckedWord): Token {
  const { lexeme, otherReadings, ...outcome } = check;
  return {
    id: randomUUID(),
    ...claim,
    ...sourceToken,
    lemma: lexeme.lemma,
    paradigm: lexeme.paradigm,
    ...outcome,
    otherReadings: otherReadings.length > 0 ? otherReadings : undefined,
  };
}

function buildAnalyzedSentence(
  { index, original, translation, tokens: sourceTokens, words }: CheckedSentence,
  structure: SentenceStructure,
): AnalyzedSentence {
  const lexemeByKey = new Map(
    words.map(({ check }) => [getVocabularyKey(check.lexeme), check.lexeme]),
  );
  const tokens = words.map((word) => buildToken(getElement(sourceTokens, word.claim.index), word));
  const analysis = {
    tokens,
    ...structure,
    compoundForms: reconcileCompoundForms(structure.compoundForms, tokens),
    lexemes: [...lexemeByKey.values()],
  };
  return { index, original, translation, analysis };
}

async function analyzeWords(
  context: PassageContext,
  batch: TranslatedSentence[],
): Promise<CheckedSentence[]> {
  const claimsBySentence = await requestWords(context, batch);
  const checkedSentences = batch.map((sentence, index) => ({
    ...sentence,
    words: checkWords(context.language, getElement(claimsBySentence, index)),
  }));
  return repairWords(context, checkedSentences);
}

/** The structure call runs beside the word calls and their repair. */
export async function analyzeBatch(
  context: PassageContext,
  batch: TranslatedSentence[],
): Promise<AnalyzedSentence[]> {
  const [structures, sentences] = await Promise.all([
    requestStructures(context, batch),
    analyzeWords(context, batch),
  ]);
  return sentences.map((sentence, index) =>
    buildAnalyzedSentence(sentence, getElement(structures, index)),
  );
}
