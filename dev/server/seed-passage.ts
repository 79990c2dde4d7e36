import { randomUUID } from "node:crypto";
import type { Transaction } from "@chiosa/server/db/database";
import type { PassageRow } from "@chiosa/server/db/schema";
import {
  buildOutput,
  storeOutput,
  type PassageOutput,
} from "@chiosa/server/generation/passage-output";
import { generatePassage } from "@chiosa/server/generation/pipeline/generate-passage";
import { insertPassage } from "@chiosa/server/passages/passage-rows";
import { getWeek } from "@chiosa/server/quota/calendar";
import { createStandInModel } from "../model/stand-in-model";

type PassageText = Pick<PassageRow, "title" | "author" | "language" | "sourceText">;
export type SeedPassage = { text: PassageText; output: PassageOutput };

/** Matches no real input, so capturing a sample shows a generation instead of an instant copy. */
const SEED_INPUT_HASH = "seed";

export async function generateSeedPassage({
  title,
  author,
  language,
  sourceText,
}: PassageText): Promise<SeedPassage> {
  const sentences = await generatePassage({
    model: createStandInModel(),
    language,
    sourceText,
    signal: new AbortController().signal,
  });
  return {
    text: { title, author, language, sourceText },
    output: buildOutput(SEED_INPUT_HASH, sentences),
  };
}

/** Stores a ready passage without using quota, and returns its id. */
export async function insertSeedPassage(
  transaction: Transaction,
  userId: string,
  { text, output }: SeedPassage,
  createdAt: Date,
): Promise<string> {
  const { id } = await insertPassage(transaction, {
    ...text,
    id: randomUUID(),
    userId,
    status: "ready",
    countedWeek: getWeek(createdAt),
    createdAt,
  });
  await storeOutput(transaction, id, output);
  return id;
}
