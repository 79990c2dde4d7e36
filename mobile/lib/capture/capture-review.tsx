import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/lib/components/confirm-dialog";
import { IconButton } from "@/lib/components/icon-button";
import { TabHeader } from "@/lib/components/top-bar";
import { SourceEditor } from "./editor/source-editor";
import { GenerationActions } from "./generation-actions";
import { AddPhotoButton } from "./photo/add-photo-button";
import { removePage, toggleLine } from "./photo/captured-page";
import { DoubtfulWordList } from "./photo/doubtful-word-list";
import { PageCard } from "./photo/page-card";
import type { PhotoRequest } from "./photo/use-photo-reading";
import { QuotaCounter } from "./quota-counter";
import type { Capture } from "./use-capture";
import { SaveDraftButton } from "./save-draft-button";
import { useSubmission } from "./use-submission";

type Props = { passageId: string; capture: Capture; onReadPhoto: (request: PhotoRequest) => void };

export function CaptureReview({ passageId, capture, onReadPhoto }: Props): ReactNode {
  const { t } = useTranslation("capture");
  const { form, transcript, setTranscript, discardCapture } = capture;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const submission = useSubmission({
    passageId,
    form,
    onSaved: capture.finishCapture,
    onDiscarded: discardCapture,
    openRoute: (href) => router.navigate(href),
  });

  function requestDiscard(): void {
    const { sourceText, title, author } = form.values;
    const isEmpty = transcript.pages.length === 0 && `${sourceText}${title}${author}`.trim() === "";
    if (isEmpty) discardCapture();
    else setIsConfirmingDiscard(true);
  }

  const photos = (
    <>
      {transcript.pages.map((page) => (
        <PageCard
          key={page.fileName}
          page={page}
          onToggleLine={(index) => setTranscript(toggleLine(transcript, page.fileName, index))}
          onRetake={() => onReadPhoto({ source: page.source, replacedFileName: page.fileName })}
          onRemove={() => setTranscript(removePage(transcript, page.fileName))}
        />
      ))}
      <DoubtfulWordList {...transcript} language={form.values.language} onChange={setTranscript} />
    </>
  );

  return (
    <>
      <TabHeader title={t("review.title")}>
        <IconButton icon="close" label={t("review.discard")} onPress={requestDiscard} />
      </TabHeader>
      <SourceEditor
        form={form}
        aboveText={photos}
        belowText={<AddPhotoButton onPick={(source) => onReadPhoto({ source })} />}
        belowDetails={
          <>
            <QuotaCounter />
            <SaveDraftButton submission={submission} />
          </>
        }
        actions={<GenerationActions submission={submission} />}
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          title={t("review.discardTitle")}
          message={t("review.discardMessage")}
          confirmLabel={t("review.discardConfirm")}
          onConfirm={discardCapture}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
