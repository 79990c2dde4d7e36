import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { SPACING } from "@/lib/theme/theme";

/** A small heading above full-width rows. */
export function ListCaption({ text }: { text: string }): ReactNode {
  return (
    <AppText role="heading" variant="captionStrong" color="textMuted" style={styles.caption}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
