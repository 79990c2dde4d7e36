import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/button";
import { SPACING } from "@/lib/theme/theme";
import { CaptureButton } from "../capture-button";

export function LibraryShortcuts(): ReactNode {
  const { t } = useTranslation("library");
  return (
    <View style={styles.shortcuts}>
      <CaptureButton />
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="vocabulary"
          label={t("lexicon.title")}
          onPress={() => router.navigate("/lexicon")}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="progress"
          label={t("progress.title")}
          onPress={() => router.navigate("/progress")}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1 },
});
