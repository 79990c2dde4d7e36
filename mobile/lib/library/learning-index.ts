import type { Passage, StudyAttempt, Token } from "@chiosa/contract";
import { createLookupKey, type ConstructionType, type Language } from "@chiosa/grammar";
import { groupBy } from "@chiosa/grammar/collections";
import { defineIndex } from "./passage-index";

/** One meaning of a lemma in one passage. A tuple, since a library holds about 100,000 of them. */
export type LemmaUse = [
  lookupKey: string,
  lemma: string,
  pos: Token["pos"],
  paradigm: string,
  meaning: string,
  count: number,
];

/** What the lexicon and the progress view need of a passage. */
export type LearningDocument = {
  lemmaUses: LemmaUse[];
  /** One item for each occurrence. */
  constructionTypes: ConstructionType[];
  attempts: Pick<StudyAttempt, "score" | "createdAt">[];
};

export function listLemmaUses(language: Language, sentences: { tokens: Token[] }[]): LemmaUse[] {
  const tokenGroups = groupBy(
    sentences.flatMap(({ tokens }) => tokens),
    ({ lemma, paradigm, meaning }) => `${lemma}|${paradigm}|${meaning}`,
  );
  return [...tokenGroups.values()].map((group) => {
    const { lemma, pos, paradigm, meaning } = group[0];
    return [createLookupKey(language, lemma), lemma, pos, paradigm, meaning, group.length];
  });
}

export function buildLearningDocument(passage: Passage): LearningDocument {
  const { language, sentences, studyAttempts } = passage;
  return {
    lemmaUses: listLemmaUses(language, sentences),
    constructionTypes: sentences.flatMap(({ constructions }) =>
      constructions.map(({ type }) => type),
    ),
    attempts: studyAttempts.map(({ score, createdAt }) => ({ score, createdAt })),
  };
}

export const getLearningIndex = defineIndex({
  name: "learning",
  version: 1,
  buildDocument: buildLearningDocument,
});
