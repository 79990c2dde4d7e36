import { getStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Screen } from "@/lib/components/screen";
import { TabHeader } from "@/lib/components/top-bar";
import { useToast } from "@/lib/contexts/toast-context";
import { useFormDraft } from "@/lib/store/use-form-draft";
import { CaptureReview } from "./capture-review";
import { CaptureStart, type Framing } from "./capture-start";
import { ReadingFailure } from "./photo/reading-failure";
import { ReadingProgress } from "./photo/reading-progress";
import { usePhotoReading } from "./photo/use-photo-reading";
import { useCapture } from "./use-capture";

/** On iOS the picker crops only to a square, and downscales the result. */
const DEFAULT_FRAMING: Framing = Platform.OS === "ios" ? "whole" : "crop";

export function CaptureScreen(): ReactNode {
  const { t } = useTranslation("capture");
  const { showToast } = useToast();
  const capture = useCapture();
  const [framing, setFraming] = useFormDraft<Framing>("capture:framing", DEFAULT_FRAMING);
  const { state, readPhoto, resetReading } = usePhotoReading({
    shouldCrop: framing === "crop",
    onRecognized: capture.addRecognizedPage,
  });

  function openEditor(): void {
    resetReading();
    capture.setTranscript(capture.transcript);
  }

  async function pasteFromClipboard(): Promise<void> {
    const pastedText = await getStringAsync().catch(() => "");
    openEditor();
    if (pastedText.trim() === "") showToast(t("editor.emptyClipboard"));
    else capture.form.appendPastedText(pastedText);
  }

  if (state.status === "idle" && capture.passageId !== null) {
    return (
      <Screen isTab>
        <CaptureReview passageId={capture.passageId} capture={capture} onReadPhoto={readPhoto} />
      </Screen>
    );
  }
  return (
    <Screen isTab>
      <TabHeader title={t("start.title")} />
      {state.status === "idle" && (
        <CaptureStart
          framing={framing}
          onFramingChange={setFraming}
          onPickPhoto={(source) => readPhoto({ source })}
          onPaste={() => void pasteFromClipboard()}
          onType={openEditor}
        />
      )}
      {state.status === "reading" && (
        <ReadingProgress
          photoUri={state.photoUri}
          fraction={state.fraction}
          onCancel={resetReading}
        />
      )}
      {state.status === "failed" && (
        <ReadingFailure
          reason={state.reason}
          source={state.request.source}
          onRetake={() => readPhoto(state.request)}
          onPaste={() => void pasteFromClipboard()}
          onBack={resetReading}
        />
      )}
    </Screen>
  );
}
