import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useTheme } from "@/lib/contexts/theme-context";
import { RADIUS, SPACING } from "@/lib/theme/theme";
import { AppText } from "./app-text";

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...props}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.hairline },
        style,
      ]}
    />
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline }} />;
}

/** A card of rows separated by hairlines, under an optional heading. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <View style={styles.group}>
      {title ? (
        <AppText role="heading" variant="captionStrong" color="textMuted">
          {title}
        </AppText>
      ) : null}
      <Card style={styles.rows}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.surface,
    borderWidth: StyleSheet.hairlineWidth,
  },
  group: { gap: SPACING.sm },
  rows: { gap: 0, padding: 0, overflow: "hidden" },
});
