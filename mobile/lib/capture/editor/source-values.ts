import {
  LIMITS,
  authorSchema,
  languageSchema,
  sourceTextSchema,
  titleSchema,
} from "@chiosa/contract";
import { findTextProblem, type TextProblem } from "@chiosa/grammar";
import { z } from "zod";

export const sourceValuesSchema = z.object({
  sourceText: sourceTextSchema,
  /** Stored with the form, so that an edit synced in the meantime is seen as a conflict. */
  baseSourceText: z.string().optional(),
  language: languageSchema,
  title: titleSchema,
  author: authorSchema,
});
export type SourceValues = z.infer<typeof sourceValuesSchema>;

export type SourceProblem = TextProblem | "too_long";

/** What blocks generation. A text below the minimum length is left to the field's own error. */
export function findSourceProblem({ language, sourceText }: SourceValues): SourceProblem | null {
  const { length } = sourceText.trim();
  if (length < LIMITS.sourceTextMinLength) return null;
  const textProblem = findTextProblem(language, sourceText);
  return textProblem ?? (length > LIMITS.sourceTextMaxLength ? "too_long" : null);
}
