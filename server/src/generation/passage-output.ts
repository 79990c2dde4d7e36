import { randomUUID } from "node:crypto";
import type { SentenceAnalysis, VocabularyEntry } from "@chiosa/contract";
import { desc, eq } from "drizzle-orm";
import type { Database, Transaction } from "../db/database";
import { passageOutputs, type PassageRow } from "../db/schema";
import { computeSha256 } from "../sha256";
import { buildVocabulary } from "./pipeline/build-vocabulary";
import { PROMPT_VERSION, type GeneratedSentence } from "./pipeline/generate-passage";
import { replaceSentences, type SentenceContent } from "./replace-sentences";

/** All that the model produced for one text, and nothing that a student added. */
export type PassageOutput = {
  inputHash: string;
  sentences: SentenceContent[];
  vocabulary: VocabularyEntry[];
};

export function computeInputHash(
  modelName: string,
  { language, sourceText }: Pick<PassageRow, "language" | "sourceText">,
): string {
  return computeSha256(JSON.stringify([modelName, PROMPT_VERSION, language, sourceText]));
}

export function toSentenceContent({
  original,
  translation,
  analysis,
}: GeneratedSentence): SentenceContent {
  if (!analysis) return { original, translation, analysis };
  // Lexemes are stored once for the passage, in its vocabulary.
  const { lexemes, ...storedAnalysis } = analysis;
  return { original, translation, analysis: storedAnalysis };
}

export function buildOutput(inputHash: string, generated: GeneratedSentence[]): PassageOutput {
  return {
    inputHash,
    sentences: generated.map(toSentenceContent),
    vocabulary: buildVocabulary(generated.flatMap((sentence) => sentence.analysis ?? [])),
  };
}

function assignNewIds(analysis: SentenceAnalysis): SentenceAnalysis {
  return {
    ...analysis,
    tokens: analysis.tokens.map((token) => ({ ...token, id: randomUUID() })),
    constructions: analysis.constructions.map((construction) => ({
      ...construction,
      id: randomUUID(),
    })),
  };
}

/** Copies the newest output of any user's passage with the same input, if there is one. */
export async function copyExistingOutput(
  database: Database,
  inputHash: string,
): Promise<PassageOutput | undefined> {
  const existing = await database.query.passageOutputs.findFirst({
    columns: { vocabulary: true },
    where: eq(passageOutputs.inputHash, inputHash),
    orderBy: desc(passageOutputs.createdAt),
    with: {
      passage: {
        columns: {},
        with: {
          sentences: {
            columns: { original: true, translation: true, analysis: true },
            orderBy: (sentence) => sentence.index,
          },
        },
      },
    },
  });
  if (!existing) return undefined;
  const sentences = existing.passage.sentences.map((sentence) => ({
    ...sentence,
    analysis: sentence.analysis && assignNewIds(sentence.analysis),
  }));
  return { inputHash, sentences, vocabulary: existing.vocabulary };
}

export async function storeOutput(
  transaction: Transaction,
  passageId: string,
  { inputHash, sentences, vocabulary }: PassageOutput,
): Promise<void> {
  await replaceSentences(transaction, passageId, sentences);
  await transaction.delete(passageOutputs).where(eq(passageOutputs.passageId, passageId));
  await transaction.insert(passageOutputs).values({ passageId, inputHash, vocabulary });
}
