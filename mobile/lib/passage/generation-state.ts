import type { GenerationProgress, Passage } from "@chiosa/contract";
import { splitPassageSentences } from "@chiosa/grammar";

/** True once the passage has been ready, also while it regenerates or after that fails. */
export function hasAnalysis(passage: Passage): boolean {
  return passage.wholeTranslation !== null;
}

/** The end of the source text that the first generation has not translated yet. */
export function getUntranslatedText(passage: Passage): string {
  if (hasAnalysis(passage)) return "";
  const { language, sourceText, sentences } = passage;
  const nextSentence = splitPassageSentences(language, sourceText)[sentences.length];
  return nextSentence ? sourceText.slice(nextSentence.start) : "";
}

/** Each sentence counts twice: once translated and once analyzed. */
export function getProgressFraction(progress: GenerationProgress | null): number {
  if (!progress?.sentenceCount) return 0;
  return (progress.translatedCount + progress.analyzedCount) / (2 * progress.sentenceCount);
}
