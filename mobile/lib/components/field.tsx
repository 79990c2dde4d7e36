import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./app-text";
import { capitalize } from "@/lib/i18n/capitalize";
import { SPACING } from "@/lib/theme/theme";

type Props = PropsWithChildren<{ label: string; badge?: ReactNode }>;

/** A read-only value under its label. */
export function Field({ label, badge, children }: Props): ReactNode {
  const labelText = (
    <AppText variant="label" color="textMuted">
      {capitalize(label)}
    </AppText>
  );
  return (
    <View style={styles.field}>
      {badge ? (
        <WrappingRow>
          {labelText}
          {badge}
        </WrappingRow>
      ) : (
        labelText
      )}
      {children}
    </View>
  );
}

export function FieldRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.fieldRow}>{children}</View>;
}

/** Chips, badges or short texts on as many lines as they need. */
export function WrappingRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.wrappingRow}>{children}</View>;
}

const styles = StyleSheet.create({
  field: { maxWidth: "100%", gap: 2 },
  fieldRow: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xl, rowGap: SPACING.md },
  wrappingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
});
