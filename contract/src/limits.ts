/** Lengths are in UTF-16 code units. */
export const LIMITS = {
  weeklyFreePassages: 4,
  sourceTextMinLength: 10,
  sourceTextMaxLength: 4000,
  titleMaxLength: 80,
  authorMaxLength: 80,
  passwordMinLength: 8,
  passwordMaxLength: 200,
  signInCodeLength: 6,
  translationMaxLength: 8000,
  wordFieldMaxLength: 120,
  tutorQuestionMaxLength: 1000,
  tutorHistoryLength: 10,
  quizQuestionCount: 5,
  quizAnswerMaxLength: 500,
  passageBatchSize: 20,
} as const;
