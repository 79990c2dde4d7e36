import type { RecognitionTask, RecognizedPage } from "@chiosa/contract";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useRecoveredPhoto } from "./use-recovered-photo";
import { useServices } from "@/lib/contexts/services-context";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import type { PhotoPickResult, PhotoSource, PickedPhoto } from "@/lib/services/services";

/** `replacedFileName` names the page that a retake replaces. */
export type PhotoRequest = { source: PhotoSource; replacedFileName?: string };
export type FailureReason = `${PhotoSource}_denied` | "invalid_image" | "no_text" | "unexpected";

type ReadingState =
  | { status: "idle" }
  | { status: "reading"; photoUri: string; fraction: number }
  | { status: "failed"; reason: FailureReason; request: PhotoRequest };

type Options = {
  shouldCrop: boolean;
  onRecognized: (page: RecognizedPage, request: PhotoRequest) => Promise<void>;
};

type PhotoReading = {
  state: ReadingState;
  readPhoto: (request: PhotoRequest) => void;
  /** Cancels a running recognition, or dismisses a failure. */
  resetReading: () => void;
};

const IDLE: ReadingState = { status: "idle" };

/** Picks a photo and recognizes its text on the device. */
export function usePhotoReading({ shouldCrop, onRecognized }: Options): PhotoReading {
  const { photoPicker, textReader } = useServices();
  const [state, setState] = useState<ReadingState>(IDLE);
  const taskRef = useRef<RecognitionTask | null>(null);
  useEffect(() => () => taskRef.current?.cancel(), []);

  /** `photo` replaces the picker. Resolves to null after a success or a cancellation. */
  async function pickAndRecognize(
    request: PhotoRequest,
    photo?: PickedPhoto,
  ): Promise<FailureReason | null> {
    const pick: PhotoPickResult = photo
      ? { status: "picked", photo }
      : await photoPicker.pickPhoto(request.source, { crop: shouldCrop });
    if (pick.status === "cancelled") return null;
    if (pick.status === "permission_denied") return `${request.source}_denied`;

    const onProgress = (fraction: number): void =>
      setState({ status: "reading", photoUri: pick.photo.uri, fraction });
    onProgress(0);
    taskRef.current = textReader.readPhoto({ photo: pick.photo, onProgress });
    const result = await taskRef.current.result;
    if (result.status === "cancelled") return null;
    if (result.status === "invalid_image") return "invalid_image";
    if (result.page.lines.length === 0) return "no_text";

    await onRecognized(result.page, request);
    return null;
  }

  const reading = useAsyncAction(async (request: PhotoRequest, photo?: PickedPhoto) => {
    const reason = await pickAndRecognize(request, photo).catch((): FailureReason => "unexpected");
    setState(reason ? { status: "failed", reason, request } : IDLE);
  });

  const [recoveredPhoto, clearRecoveredPhoto] = useRecoveredPhoto();
  const readRecoveredPhoto = useEffectEvent((photo: PickedPhoto) => {
    clearRecoveredPhoto();
    reading.run({ source: "camera" }, photo);
  });
  useEffect(() => {
    if (recoveredPhoto) readRecoveredPhoto(recoveredPhoto);
  }, [recoveredPhoto]);

  function resetReading(): void {
    taskRef.current?.cancel();
    setState(IDLE);
  }

  return { state, readPhoto: reading.run, resetReading };
}
