import type { RecognizedPage } from "@chiosa/contract";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import { useToast } from "@/lib/contexts/toast-context";
import { useFormDraft } from "@/lib/store/use-form-draft";
import { usePassageActions } from "@/lib/store/use-passage-actions";
import type { SourceValues } from "./editor/source-values";
import { useSourceForm, type SourceForm } from "./editor/use-source-form";
import {
  addPage,
  createCapturedPage,
  replacePage,
  type CapturedPage,
  type Transcript,
} from "./photo/captured-page";
import { usePageImages } from "./photo/use-page-images";
import type { PhotoRequest } from "./photo/use-photo-reading";

/** The id is fixed from the start, so that a request repeated after a lost response is idempotent. */
type CaptureDraft = { passageId: string; pages: CapturedPage[] };

export type Capture = {
  /** Null until the student starts a passage. */
  passageId: string | null;
  form: SourceForm;
  transcript: Transcript;
  /** Also starts the passage. */
  setTranscript: (transcript: Transcript) => void;
  addRecognizedPage: (page: RecognizedPage, request: PhotoRequest) => Promise<void>;
  /** Hands the photos to the saved passage and returns to the start. */
  finishCapture: () => Promise<void>;
  discardCapture: () => void;
};

const EMPTY_VALUES: SourceValues = { sourceText: "", language: "la", title: "", author: "" };

/** The passage being captured. Its text and photos survive a restart. */
export function useCapture(): Capture {
  const { t } = useTranslation("capture");
  const { showToast } = useToast();
  const { attachPhotos } = usePassageActions();
  const { saveImage, getImageUri, deleteImage } = usePageImages();
  const [draft, setDraft, clearDraft] = useFormDraft<CaptureDraft | null>("capture:photos", null);
  const form = useSourceForm("capture:source", EMPTY_VALUES);
  const pages = draft?.pages ?? [];
  const transcript = { pages, text: form.values.sourceText };
  const reportUnsavedPhoto = (): void => showToast(t("photo.notSaved"));

  function setTranscript(newTranscript: Transcript): void {
    form.setText(newTranscript.text);
    setDraft({ passageId: draft?.passageId ?? randomUUID(), pages: newTranscript.pages });
    for (const { fileName } of pages) {
      if (!newTranscript.pages.some((page) => page.fileName === fileName)) deleteImage(fileName);
    }
  }

  async function addRecognizedPage(
    recognizedPage: RecognizedPage,
    { source, replacedFileName }: PhotoRequest,
  ): Promise<void> {
    const page = createCapturedPage(recognizedPage, `${randomUUID()}.jpg`, source);
    await saveImage(page.fileName, recognizedPage.image.uri).catch(reportUnsavedPhoto);
    setTranscript(
      replacedFileName
        ? replacePage(transcript, replacedFileName, page)
        : addPage(transcript, page),
    );
    form.offerDetails(recognizedPage);
  }

  function discardCapture(): void {
    clearDraft();
    form.resetForm(EMPTY_VALUES);
    for (const { fileName } of pages) deleteImage(fileName);
  }

  async function attachPageImages(): Promise<void> {
    if (!draft || pages.length === 0) return;
    const uris = await Promise.all(pages.map(({ fileName }) => getImageUri(fileName)));
    await attachPhotos(
      draft.passageId,
      uris.filter((uri) => uri !== null),
    );
  }

  async function finishCapture(): Promise<void> {
    await attachPageImages().catch(reportUnsavedPhoto);
    discardCapture();
  }

  return {
    passageId: draft?.passageId ?? null,
    form,
    transcript,
    setTranscript,
    addRecognizedPage,
    finishCapture,
    discardCapture,
  };
}
