import { formatTag, type Features, type InflectedForm, type Language } from "@chiosa/grammar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Card } from "@/lib/components/card";
import { useTheme } from "@/lib/contexts/theme-context";
import { ANCIENT_FONTS, RADIUS, SPACING } from "@/lib/theme/theme";
import { describeHeading, type InflectionTable } from "./table-layout";

/** The mean width of a letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.57;

function FormText({ form, isMarked }: { form: InflectedForm; isMarked: boolean }): ReactNode {
  const { t } = useTranslation("word");
  const { colors } = useTheme();
  return (
    <AppText
      variant="ancientSmall"
      color={isMarked ? "onAccent" : "text"}
      role={isMarked ? "note" : undefined}
      aria-label={
        isMarked ? t("inflection.markedForm", { form: form.stem + form.ending }) : undefined
      }
      style={[styles.form, isMarked && { backgroundColor: colors.accent }]}
    >
      {form.stem}
      <Text style={[styles.ending, !isMarked && { color: colors.accent }]}>{form.ending}</Text>
    </AppText>
  );
}

type Props = { language: Language; table: InflectionTable; markedForms: InflectedForm[] };

/** One school table. It scrolls sideways when its forms are too long for the screen. */
export function InflectionGrid({ language, table, markedForms }: Props): ReactNode {
  const { t } = useTranslation("word");
  const { colors, text } = useTheme();
  const letterWidth =
    text.ancientSmall.fontSize * useWindowDimensions().fontScale * LETTER_WIDTH_RATIO;

  function describeRow(features: Features): string {
    if (features.case) return t(`inflection.abbreviations.${features.case}`);
    if (features.person && features.number) {
      return `${features.person}ª ${t(`inflection.abbreviations.${features.number}`)}`;
    }
    return describeHeading(language, features);
  }

  // Rows are laid out independently, so their columns align only if given equal widths.
  function estimateWidth(texts: string[]): number {
    return Math.max(...texts.map(({ length }) => length)) * letterWidth + SPACING.sm;
  }

  const caption = table.caption.number ? t(`inflection.abbreviations.${table.caption.number}`) : "";
  const labelWidth = estimateWidth([
    caption,
    ...table.rows.map((row) => describeRow(row.features)),
  ]);
  const columns = table.columns.map((features, index) => {
    const forms = table.rows.flatMap((row) => row.cells[index] ?? []);
    const heading = describeHeading(language, features);
    const texts = [...heading.split("-"), ...forms.map((form) => form.stem + form.ending)];
    return { heading, style: [styles.cell, { width: estimateWidth(texts) }] };
  });

  return (
    <Card style={styles.card}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.fill}>
        <View role="table" style={styles.fill}>
          <View role="row" style={[styles.row, { backgroundColor: colors.surfaceMuted }]}>
            <AppText role="cell" variant="captionStrong" style={{ width: labelWidth }}>
              {caption}
            </AppText>
            {columns.map(({ heading, style }) => (
              <View key={heading} role={heading ? "columnheader" : "cell"} style={style}>
                <AppText variant="caption" style={styles.form}>
                  {heading}
                </AppText>
              </View>
            ))}
          </View>
          {table.rows.map(({ features, cells }) => (
            <View
              key={formatTag(features)}
              role="row"
              style={[styles.row, styles.bodyRow, { borderColor: colors.hairline }]}
            >
              <AppText
                role="rowheader"
                variant="caption"
                color="textMuted"
                style={{ width: labelWidth }}
              >
                {describeRow(features)}
              </AppText>
              {cells.map((forms, columnIndex) => (
                <View key={columnIndex} role="cell" style={columns[columnIndex]?.style}>
                  {forms.map((form, index) => (
                    <FormText key={index} form={form} isMarked={markedForms.includes(form)} />
                  ))}
                  {forms.length === 0 && (
                    <AppText color="textMuted" style={styles.form}>
                      —
                    </AppText>
                  )}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  fill: { flexGrow: 1 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  bodyRow: { borderTopWidth: StyleSheet.hairlineWidth },
  cell: { flexGrow: 1, alignItems: "flex-start" },
  form: { paddingHorizontal: SPACING.xs, borderRadius: RADIUS.small },
  ending: { fontFamily: ANCIENT_FONTS.bold },
});
