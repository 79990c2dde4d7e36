// An edit that waits in the outbox, and its effect on the device until the server has it.
import {
  replaceWordCorrection,
  type Passage,
  type PassageSummary,
  type Sentence,
  type WordCorrection,
} from "@chiosa/contract";
import { createSummaryEntry, getOpening, type CatalogEntry } from "../store/catalog-entry";

export type PassageSource = Pick<Passage, "language" | "sourceText">;
export type PassageDetails = Partial<Pick<Passage, "title" | "author" | "isFavorite">>;

export type MutationContent =
  | { type: "create"; draft: PassageSource & Pick<Passage, "title" | "author"> }
  | { type: "update"; details: PassageDetails }
  | { type: "edit_source"; source: PassageSource; baseSourceText: string }
  | { type: "delete" }
  | { type: "correct_translation"; sentenceId: string; translation: string | null }
  | {
      type: "correct_word";
      sentenceId: string;
      tokenIndex: number;
      correction: WordCorrection | null;
    };

/** `id` is the idempotency key that the server deduplicates by. */
export type Mutation = MutationContent & { id: string; passageId: string; createdAt: string };
type MutationOf<Type extends Mutation["type"]> = Extract<Mutation, { type: Type }>;

/** `message` is the server's Italian explanation. */
export type RefusedMutation = { mutation: Mutation; message: string };

export function createEmptyPassage(summary: PassageSummary): Passage {
  return {
    ...summary,
    wholeTranslation: null,
    sentences: [],
    vocabulary: [],
    studyAttempts: [],
    tutorMessages: [],
    quizRuns: [],
  };
}

function createDraftSummary({ passageId, draft, createdAt }: MutationOf<"create">): PassageSummary {
  return {
    ...draft,
    id: passageId,
    revision: 0,
    isFavorite: false,
    status: "draft",
    errorMessage: null,
    progress: null,
    countedWeek: null,
    createdAt,
    updatedAt: createdAt,
  };
}

function applyDetails<Target extends Required<PassageDetails>>(
  target: Target,
  details: PassageDetails,
): Target {
  const { title = target.title, author = target.author, isFavorite = target.isFavorite } = details;
  return { ...target, title, author, isFavorite };
}

function correctSentence(
  sentence: Sentence,
  mutation: MutationOf<"correct_translation" | "correct_word">,
): Sentence {
  if (sentence.id !== mutation.sentenceId) return sentence;
  if (mutation.type === "correct_translation") {
    return { ...sentence, translationCorrection: mutation.translation };
  }
  const { tokenIndex, correction } = mutation;
  const wordCorrections = replaceWordCorrection(sentence.wordCorrections, tokenIndex, correction);
  return { ...sentence, wordCorrections };
}

function applyMutation(passage: Passage | undefined, mutation: Mutation): Passage | undefined {
  if (mutation.type === "create")
    return passage ?? createEmptyPassage(createDraftSummary(mutation));
  if (!passage || mutation.type === "delete") return undefined;
  if (mutation.type === "update") return applyDetails(passage, mutation.details);
  if (mutation.type === "edit_source") return { ...passage, ...mutation.source };
  const sentences = passage.sentences.map((sentence) => correctSentence(sentence, mutation));
  return { ...passage, sentences };
}

export function applyMutations(
  passage: Passage | undefined,
  mutations: Mutation[],
): Passage | undefined {
  return mutations.reduce(applyMutation, passage);
}

export function applyMutationToEntry(
  entry: CatalogEntry | undefined,
  mutation: Mutation,
): CatalogEntry | undefined {
  if (mutation.type === "create") return entry ?? createSummaryEntry(createDraftSummary(mutation));
  if (!entry || mutation.type === "delete") return undefined;
  if (mutation.type === "update") return applyDetails(entry, mutation.details);
  if (mutation.type !== "edit_source") return entry;
  const { language, sourceText } = mutation.source;
  return { ...entry, language, opening: getOpening(sourceText) };
}

/** The text that the student typed for this edit. Empty when there is none. */
export function getTypedText(mutation: Mutation): string {
  switch (mutation.type) {
    case "create":
      return mutation.draft.sourceText;
    case "edit_source":
      return mutation.source.sourceText;
    case "update":
      return [mutation.details.title, mutation.details.author].filter(Boolean).join(", ");
    case "correct_translation":
      return mutation.translation ?? "";
    case "correct_word":
      return mutation.correction
        ? `${mutation.correction.lemma}: ${mutation.correction.meaning}`
        : "";
    case "delete":
      return "";
  }
}
