import type { PassageSummary } from "@chiosa/contract";
import { ApiError, hasErrorCode, type Api, type ApiErrorCode } from "../services/api";
import { selectPendingMutations } from "../store/selectors";
import { outboxSlice } from "../store/user-slices";
import { getTypedText, type Mutation } from "./mutation";
import type { SyncContext } from "./sync-context";

const { removeMutation, refuseMutation } = outboxSlice.actions;

/** Repeating the request cannot change these answers. */
const REFUSAL_CODES: ApiErrorCode[] = [
  "invalid_input",
  "not_found",
  "conflict",
  "too_large",
  "quota_exceeded",
  "plus_required",
];
/** These may concern one passage only, so the others' mutations are still sent. */
const DEFERRAL_CODES: ApiErrorCode[] = ["rate_limited", "internal"];

/** Resolves to the passage's new summary, or to null for a deletion. */
async function sendMutation(api: Api, mutation: Mutation): Promise<PassageSummary | null> {
  const { id: mutationId, passageId, createdAt } = mutation;
  const params = { id: "sentenceId" in mutation ? mutation.sentenceId : passageId };
  switch (mutation.type) {
    case "create":
      return api.createPassage({ body: { ...mutation.draft, id: passageId, createdAt } });
    case "update":
      return api.updatePassage({ params, body: { ...mutation.details, mutationId } });
    case "edit_source": {
      // A conflict draft arrives with the change feed.
      const body = { ...mutation.source, baseSourceText: mutation.baseSourceText, mutationId };
      return (await api.editSource({ params, body })).passage;
    }
    case "correct_translation": {
      const { translation } = mutation;
      return api.correctTranslation({ params, body: { translation, mutationId } });
    }
    case "correct_word": {
      const { tokenIndex, correction } = mutation;
      return api.correctWord({ params, body: { tokenIndex, correction, mutationId } });
    }
    case "delete":
      await api.deletePassage({ params }).catch((error: unknown) => {
        if (!hasErrorCode(error, "not_found")) throw error;
      });
      return null;
  }
}

/** The mutation leaves the outbox only after its effect is stored, so it is never out of view. */
async function pushMutation(context: SyncContext, mutation: Mutation): Promise<void> {
  const { api, store, repository } = context;
  try {
    const summary = await sendMutation(api, mutation);
    if (summary) await repository.saveSummary(summary, mutation);
    else await repository.deletePassages([mutation.passageId]);
  } catch (error) {
    if (!(error instanceof ApiError && REFUSAL_CODES.includes(error.code))) throw error;
    if (getTypedText(mutation))
      store.dispatch(refuseMutation({ mutation, message: error.message }));
  }
  store.dispatch(removeMutation(mutation.id));
}

/**
 * Sends `mutations` one at a time, in order. A deferred mutation holds back only the later ones
 * of its own passage. Resolves to the errors of the deferred mutations.
 */
export async function pushMutations(
  context: SyncContext,
  mutations: Mutation[],
): Promise<ApiError[]> {
  const deferralErrors = new Map<string, ApiError>();
  for (const mutation of mutations) {
    const { id, passageId, type } = mutation;
    const passageMutations = selectPendingMutations(context.store.getState(), passageId);
    if (type !== "delete" && passageMutations.some((other) => other.type === "delete")) {
      context.store.dispatch(removeMutation(id));
    } else if (!deferralErrors.has(passageId)) {
      await pushMutation(context, mutation).catch((error: unknown) => {
        if (!(error instanceof ApiError && DEFERRAL_CODES.includes(error.code))) throw error;
        deferralErrors.set(passageId, error);
      });
    }
  }
  return [...deferralErrors.values()];
}
