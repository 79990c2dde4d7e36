import { formatTag, type Features, type InflectedForm, type Language } from "@chiosa/grammar";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Card } from "@/lib/components/card";
import { useTheme } from "@/lib/contexts/theme-context";
import { ANCIENT_FONTS, RADIUS, SPACING } from "@/lib/theme/theme";
import { includesAny } from "./marked-forms";
import { describeHeading, type InflectionTable } from "./table-layout";

/** An upper estimate of the mean width of a letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.6;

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

type Props = { language: Language; tables: InflectionTable[]; markedForms: InflectedForm[] };

/** School tables with aligned columns. They scroll sideways when too wide for the screen. */
export function InflectionGrid({ language, tables, markedForms }: Props): ReactNode {
  const { t } = useTranslation("word");
  const { colors, text } = useTheme();
  const { fontScale } = useWindowDimensions();

  function abbreviateFeatures(features: Features): string {
    const code = features.case ?? features.number;
    if (!code) return describeHeading(language, features);
    const abbreviation = t(`inflection.abbreviations.${code}`);
    return features.person ? `${features.person}ª ${abbreviation}` : abbreviation;
  }

  // Rows are laid out independently, so their columns align only if given equal widths.
  function estimateWidth(texts: string[], { fontSize }: { fontSize: number }): number {
    const letterCount = Math.max(0, ...texts.map(({ length }) => length));
    return letterCount * fontSize * fontScale * LETTER_WIDTH_RATIO;
  }

  const allRows = tables.flatMap((table) => table.rows);
  const labelStyle = {
    width:
      SPACING.xs +
      estimateWidth(
        [...tables.map(({ caption }) => caption), ...allRows.map(({ features }) => features)].map(
          abbreviateFeatures,
        ),
        text.caption,
      ),
  };

  function getCellStyle(columnIndex: number): ViewStyle[] {
    const forms = allRows.flatMap((row) => row.cells[columnIndex] ?? []);
    const heading = describeHeading(language, tables[0]?.columns[columnIndex] ?? {});
    const formWidth = estimateWidth(
      forms.map((form) => form.stem + form.ending),
      text.ancientSmall,
    );
    return [
      styles.cell,
      { width: Math.max(formWidth + SPACING.lg, estimateWidth([heading], text.caption)) },
    ];
  }

  const scrollRef = useRef<ScrollView>(null);
  function scrollToMarkedColumn(): void {
    const lastColumn = allRows.flatMap((row) => row.cells.at(-1) ?? []);
    if (includesAny(lastColumn, markedForms)) scrollRef.current?.scrollToEnd();
  }

  return (
    <Card style={styles.card}>
      <ScrollView
        ref={scrollRef}
        horizontal
        onContentSizeChange={scrollToMarkedColumn}
        tabIndex={0}
        contentContainerStyle={styles.tables}
      >
        {tables.map(({ caption, columns, rows }) => (
          <View key={formatTag(caption)} role="table">
            <View role="row" style={[styles.row, { backgroundColor: colors.surfaceMuted }]}>
              <AppText role="cell" variant="captionStrong" style={labelStyle}>
                {abbreviateFeatures(caption)}
              </AppText>
              {columns.map((features, columnIndex) => (
                <View key={columnIndex} role="columnheader" style={getCellStyle(columnIndex)}>
                  <AppText variant="caption" style={styles.heading}>
                    {describeHeading(language, features)}
                  </AppText>
                </View>
              ))}
            </View>
            {rows.map(({ features, cells }) => (
              <View
                key={formatTag(features)}
                role="row"
                style={[styles.row, styles.bodyRow, { borderColor: colors.hairline }]}
              >
                <AppText role="rowheader" variant="caption" color="textMuted" style={labelStyle}>
                  {abbreviateFeatures(features)}
                </AppText>
                {cells.map((forms, columnIndex) => (
                  <View key={columnIndex} role="cell" style={getCellStyle(columnIndex)}>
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
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  tables: { flexGrow: 1, flexDirection: "column" },
  row: { flexDirection: "row", alignItems: "center", paddingLeft: SPACING.md, paddingVertical: 6 },
  bodyRow: { borderTopWidth: StyleSheet.hairlineWidth },
  cell: { flexGrow: 1, alignItems: "flex-start" },
  heading: { paddingLeft: SPACING.xs },
  form: { paddingHorizontal: SPACING.xs, borderRadius: RADIUS.small },
  ending: { fontFamily: ANCIENT_FONTS.bold },
});
