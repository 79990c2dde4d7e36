import type { Passage, Sentence } from "@chiosa/contract";
import { splitPassageSentences } from "@chiosa/grammar";
import type { PassageSource } from "@/lib/sync/mutation";

function hasStudentWork(passage: Passage, sentence: Sentence): boolean {
  return (
    sentence.translationCorrection !== null ||
    sentence.wordCorrections.length > 0 ||
    [...passage.studyAttempts, ...passage.tutorMessages].some(
      ({ sentenceId }) => sentenceId === sentence.id,
    )
  );
}

/** The sentences with attempts, chats or corrections that changing the source to `source` deletes. */
export function findDroppedSentences(passage: Passage, source: PassageSource): Sentence[] {
  const unmatchedTexts = splitPassageSentences(source.language, source.sourceText).map(
    ({ text }) => text,
  );
  const droppedSentences: Sentence[] = [];
  for (const sentence of passage.sentences) {
    const index = unmatchedTexts.indexOf(sentence.original);
    if (index >= 0) unmatchedTexts.splice(index, 1);
    else if (hasStudentWork(passage, sentence)) droppedSentences.push(sentence);
  }
  return droppedSentences;
}
