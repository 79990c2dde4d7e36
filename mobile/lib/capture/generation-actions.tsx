import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/button";
import { ErrorNotice, OfflineNotice } from "@/lib/components/notice";
import { useIsOnline } from "@/lib/store/use-is-online";
import { SPACING } from "@/lib/theme/theme";
import { DuplicateDialog } from "./duplicate-dialog";
import type { Submission } from "./use-submission";

export function GenerationActions({ submission }: { submission: Submission }): ReactNode {
  const { t } = useTranslation(["capture", "common"]);
  const isOnline = useIsOnline();
  const { canGenerate, isGenerating, startGeneration, errorMessage, duplicatePrompt } = submission;
  const repeatsOfflineNotice = !isOnline && errorMessage === t("common:offline");

  return (
    <>
      {!isOnline && <OfflineNotice />}
      {!repeatsOfflineNotice && <ErrorNotice message={errorMessage} />}
      <View style={styles.buttons}>
        {isOnline && !isGenerating && (
          <Button
            variant="secondary"
            label={t("submit.tryFirst")}
            onPress={() => startGeneration("study")}
            disabled={!canGenerate}
            style={styles.button}
          />
        )}
        <Button
          variant={isOnline ? "primary" : "secondary"}
          icon="generated"
          label={t(isGenerating ? "submit.generating" : "submit.translate")}
          onPress={() => startGeneration("translation")}
          isLoading={isGenerating}
          disabled={!canGenerate || !isOnline}
          style={styles.button}
        />
        {!isOnline && (
          <Button
            label={t("submit.saveDraft")}
            onPress={submission.saveDraft}
            isLoading={submission.isSavingDraft}
            style={styles.button}
          />
        )}
      </View>
      {duplicatePrompt && <DuplicateDialog {...duplicatePrompt} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1 },
});
