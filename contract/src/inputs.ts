// The rules of each field that a student types. Forms and routes share them, messages included.
import { LANGUAGES } from "@chiosa/grammar";
import { z } from "zod";
import { LIMITS } from "./limits";

/** PostgreSQL can store neither NUL nor a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes("\0") && !/[\uD800-\uDFFF]/u.test(text);
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Puoi scrivere al massimo ${maxLength} caratteri`)
    .refine(isStorableText, "Il testo contiene caratteri non validi");
}

export const idSchema = z.uuid();
export const timestampSchema = z.iso.datetime();
export const indexSchema = z.int().nonnegative();
export const languageSchema = z.enum(LANGUAGES);

const INVALID_EMAIL_MESSAGE = "Scrivi un indirizzo email valido";
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL_MESSAGE)
  .regex(z.regexes.email, INVALID_EMAIL_MESSAGE);

const passwordSchema = z
  .string()
  .max(
    LIMITS.passwordMaxLength,
    `La password può avere al massimo ${LIMITS.passwordMaxLength} caratteri`,
  );
export const currentPasswordSchema = passwordSchema.min(1, "Scrivi la password");
export const newPasswordSchema = passwordSchema.min(
  LIMITS.passwordMinLength,
  `Scegli una password di almeno ${LIMITS.passwordMinLength} caratteri`,
);

export const signInCodeSchema = z
  .string()
  .trim()
  .regex(
    new RegExp(`^\\d{${LIMITS.signInCodeLength}}$`),
    `Il codice ha ${LIMITS.signInCodeLength} cifre`,
  );

export const sourceTextSchema = createTextSchema(LIMITS.sourceTextMaxLength).min(
  LIMITS.sourceTextMinLength,
  `Il testo deve avere almeno ${LIMITS.sourceTextMinLength} caratteri`,
);
/** May be empty: the passage is then shown by its opening words. */
export const titleSchema = createTextSchema(LIMITS.titleMaxLength);
export const authorSchema = createTextSchema(LIMITS.authorMaxLength);
export const translationSchema = createTextSchema(LIMITS.translationMaxLength).min(
  1,
  "Scrivi la tua traduzione",
);
export const wordFieldSchema = createTextSchema(LIMITS.wordFieldMaxLength).min(
  1,
  "Compila questo campo",
);
export const tutorQuestionSchema = createTextSchema(LIMITS.tutorQuestionMaxLength).min(
  1,
  "Scrivi la tua domanda",
);
export const quizAnswerSchema = createTextSchema(LIMITS.quizAnswerMaxLength).min(
  1,
  "Scrivi la tua risposta",
);
export const receiptSchema = createTextSchema(20_000).min(1);
