import {
  ROUTES,
  translationSchema,
  wordCorrectionSchema,
  type Passage,
  type WordCorrection,
} from "@chiosa/contract";
import { ApiError, type Api } from "../services/api";
import type { MutationContent, PassageDetails, PassageSource } from "../sync/mutation";
import { downloadPassages } from "../sync/pull-changes";
import type { SyncEngine } from "../sync/sync-engine";
import type { PassageRepository } from "./passage-repository";
import { selectEntriesById } from "./selectors";
import type { SlicePersistence } from "./slice-persistence";
import { localSlice, outboxSlice, type UserStore } from "./user-slices";

type SourceEdit = PassageSource & {
  /** The text from which the student started editing. Defaults to the stored text. */
  baseSourceText?: string;
};
export type PassageInput = SourceEdit & { id: string; title?: string; author?: string };

/**
 * `createAndGenerate`, `generate` and `refreshPassage` need the server and reject with an
 * `ApiError`. The others work offline, resolve once the edit is durable on the device, and
 * otherwise reject with a `StorageError`.
 */
export type PassageActions = {
  createAndGenerate: (input: PassageInput) => Promise<void>;
  /** Saving an existing id updates that passage. */
  saveDraft: (input: PassageInput) => Promise<void>;
  generate: (id: string) => Promise<void>;
  updatePassage: (id: string, details: PassageDetails) => Promise<void>;
  editSource: (id: string, source: SourceEdit) => Promise<void>;
  deletePassage: (id: string) => Promise<void>;
  correctWord: (
    passageId: string,
    sentenceId: string,
    tokenIndex: number,
    correction: WordCorrection | null,
  ) => Promise<void>;
  correctTranslation: (passageId: string, sentenceId: string, text: string | null) => Promise<void>;
  refreshPassage: (id: string) => Promise<void>;
  /** Replaces the passage's photos with copies of the images at `uris`. */
  attachPhotos: (id: string, uris: string[]) => Promise<void>;
};

type ActionOptions = {
  api: Api;
  store: UserStore;
  persistence: SlicePersistence;
  repository: PassageRepository;
  engine: SyncEngine;
  createId: () => string;
  savePhoto: (fileName: string, sourceUri: string) => Promise<void>;
  deletePhoto: (fileName: string) => Promise<void>;
};

const draftSchema = ROUTES.createPassage.body.omit({ id: true, createdAt: true, generate: true });
const sourceSchema = draftSchema.pick({ language: true, sourceText: true });
const detailsSchema = ROUTES.updatePassage.body.omit({ mutationId: true });

export function createPassageActions(options: ActionOptions): PassageActions {
  const { api, store, persistence, repository, engine, createId } = options;

  async function enqueueMutation(passageId: string, content: MutationContent): Promise<void> {
    const id = createId();
    const createdAt = new Date().toISOString();
    store.dispatch(outboxSlice.actions.addMutation({ ...content, id, passageId, createdAt }));
    try {
      await persistence.flush(outboxSlice.name);
    } catch (error) {
      store.dispatch(outboxSlice.actions.removeMutation(id));
      throw error;
    }
    engine.requestSync();
  }

  async function updatePassage(id: string, details: PassageDetails): Promise<void> {
    await enqueueMutation(id, { type: "update", details: detailsSchema.parse(details) });
  }

  function refreshPassage(id: string): Promise<void> {
    return downloadPassages({ api, store, repository }, [id]);
  }

  async function readOrDownloadPassage(id: string): Promise<Passage> {
    const passage =
      (await repository.readPassage(id)) ??
      (await refreshPassage(id).then(() => repository.readPassage(id)));
    if (!passage) throw new ApiError("offline", `Passage ${id} is not stored on this device`);
    return passage;
  }

  async function editSource(id: string, input: SourceEdit): Promise<void> {
    const source = sourceSchema.parse(input);
    const passage = await readOrDownloadPassage(id);
    const { baseSourceText = passage.sourceText } = input;
    const isTextUnchanged = [baseSourceText, passage.sourceText].includes(source.sourceText);
    if (isTextUnchanged && passage.language === source.language) return;
    await enqueueMutation(id, { type: "edit_source", source, baseSourceText });
  }

  async function saveDraft({ id, ...input }: PassageInput): Promise<void> {
    const draft = draftSchema.parse(input);
    const entry = selectEntriesById(store.getState()).get(id);
    if (!entry) return enqueueMutation(id, { type: "create", draft });
    await editSource(id, input);
    if (draft.title !== entry.title || draft.author !== entry.author) {
      await updatePassage(id, draft);
    }
  }

  async function generate(id: string): Promise<void> {
    await engine.pushPassage(id);
    await repository.saveSummary(await api.generatePassage({ params: { id } }));
    engine.requestSync();
  }

  async function createAndGenerate(input: PassageInput): Promise<void> {
    if (!selectEntriesById(store.getState()).has(input.id)) {
      await repository.saveSummary(await api.createPassage({ body: { ...input, generate: true } }));
      engine.requestSync();
    }
    // After a saved draft or a lost response the id exists already, possibly with an older text.
    await saveDraft(input);
    const status = selectEntriesById(store.getState()).get(input.id)?.status;
    if (status === "draft" || status === "failed") await generate(input.id);
  }

  async function attachPhotos(id: string, uris: string[]): Promise<void> {
    const replacedFileNames = store.getState().local.photos[id] ?? [];
    const fileNames: string[] = [];
    for (const uri of uris) {
      const fileName = `${createId()}.jpg`;
      await options.savePhoto(fileName, uri);
      fileNames.push(fileName);
    }
    store.dispatch(localSlice.actions.setPhotos({ id, fileNames }));
    await persistence.flush(localSlice.name);
    await Promise.all(replacedFileNames.map(options.deletePhoto));
  }

  return {
    createAndGenerate,
    saveDraft,
    generate,
    updatePassage,
    editSource,
    attachPhotos,
    deletePassage: (id) => enqueueMutation(id, { type: "delete" }),
    refreshPassage,
    async correctWord(passageId, sentenceId, tokenIndex, input) {
      const correction = wordCorrectionSchema.nullable().parse(input);
      await enqueueMutation(passageId, {
        type: "correct_word",
        sentenceId,
        tokenIndex,
        correction,
      });
    },
    async correctTranslation(passageId, sentenceId, text) {
      const translation = translationSchema.nullable().parse(text);
      await enqueueMutation(passageId, { type: "correct_translation", sentenceId, translation });
    },
  };
}
