// Writes the file that docs/export-format.md describes.
import {
  applyCorrections,
  type Passage,
  type Sentence,
  type VocabularyEntry,
} from "@chiosa/contract";
import { selectEntries, selectEntriesById } from "../../store/selectors";
import { StorageError } from "../../store/storage-error";
import type { UserSession } from "../../store/user-session";
import { getTypedText } from "../../sync/mutation";
import { listLemmaUses } from "../learning-index";

const EXPORT_FORMAT = { format: "chiosa-library", version: 1 };

type ExportedSentence = Omit<Sentence, "translationCorrection" | "wordCorrections"> & {
  /** The model's values that the student's corrections replaced. */
  replaced: { translation: string | null } & Pick<Sentence, "tokens">;
};

type ExportedPassage = Omit<Passage, "revision" | "progress" | "sentences" | "vocabulary"> & {
  vocabulary: Pick<VocabularyEntry, "lemma" | "pos" | "paradigm" | "meaning" | "count">[];
  sentences: ExportedSentence[];
};

function exportSentence(sentence: Sentence): ExportedSentence {
  const { translationCorrection, wordCorrections, ...corrected } = applyCorrections(sentence);
  const correctedIndexes = wordCorrections.map(({ tokenIndex }) => tokenIndex);
  return {
    ...corrected,
    replaced: {
      translation: translationCorrection === null ? null : sentence.translation,
      tokens: sentence.tokens.filter(({ index }) => correctedIndexes.includes(index)),
    },
  };
}

function exportPassage({ revision, progress, ...passage }: Passage): ExportedPassage {
  const sentences = passage.sentences.map(exportSentence);
  const translations = sentences.map(({ translation }) => translation);
  const wholeTranslation = passage.wholeTranslation === null ? null : translations.join(" ");
  const vocabulary = listLemmaUses(passage.language, sentences).map(
    ([, lemma, pos, paradigm, meaning, count]) => ({ lemma, pos, paradigm, meaning, count }),
  );
  return { ...passage, sentences, wholeTranslation, vocabulary };
}

/** Reads and appends one passage at a time. Rejects if a passage is unreadable. */
export async function writeExport(
  { store, repository }: UserSession,
  append: (chunk: string) => void,
): Promise<void> {
  const state = store.getState();
  const header = JSON.stringify({
    ...EXPORT_FORMAT,
    exportedAt: new Date().toISOString(),
    email: state.account.value?.email,
    refusedEdits: state.outbox.refused.map(({ mutation, message }) => ({
      passageId: mutation.passageId,
      createdAt: mutation.createdAt,
      text: getTypedText(mutation),
      message,
    })),
  });
  append(`${header.slice(0, -1)},"passages":[`);
  let separator = "\n";
  for (const { id } of selectEntries(state)) {
    const passage = await repository.readPassage(id);
    const isDeletedMeanwhile = !selectEntriesById(store.getState()).has(id);
    if (isDeletedMeanwhile) continue;
    if (!passage) throw new StorageError("unreadable", `Passage ${id} has no record`);
    append(separator + JSON.stringify(exportPassage(passage)));
    separator = ",\n";
  }
  append("\n]}\n");
}
