import type { Passage } from "@chiosa/contract";
import { CONSTRUCTION_TERMS } from "@chiosa/grammar";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Field } from "@/lib/components/field";
import { Sheet } from "@/lib/components/sheet";
import { SPACING } from "@/lib/theme/theme";
import { ConstructionLine } from "@/lib/word/construction/construction-line";
import { HIGHLIGHTS } from "@/lib/word/selection";
import { WORD_MARKS, WordText } from "@/lib/word/word-text";

function LegendRow({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.sample}>{children}</View>
      <AppText style={styles.label}>{label}</AppText>
    </View>
  );
}

type Props = { passage: Passage; onClose: () => void };

export function LegendSheet({ passage, onClose }: Props): ReactNode {
  const { t } = useTranslation("passage");
  const constructions = passage.sentences.flatMap((sentence) => sentence.constructions);
  const types = [...new Set(constructions.map(({ type }) => type))];
  const sampleWord = t(`legend.sample.${passage.language}`);
  return (
    <Sheet title={t("legend.title")} onClose={onClose}>
      <View style={styles.body}>
        {types[0] && (
          <Field label={t("legend.constructions")}>
            {types.map((type) => (
              <LegendRow key={type} label={CONSTRUCTION_TERMS[type]}>
                <View style={styles.line}>
                  <ConstructionLine type={type} />
                </View>
              </LegendRow>
            ))}
            <LegendRow label={t("legend.gap")}>
              <View style={styles.line}>
                <ConstructionLine type={types[0]} isGap />
              </View>
            </LegendRow>
          </Field>
        )}
        <Field label={t("legend.words")}>
          {HIGHLIGHTS.map((highlight) => (
            <LegendRow key={highlight} label={t(`legend.${highlight}`)}>
              <WordText variant="ancientSmall" text={sampleWord} highlight={highlight} />
            </LegendRow>
          ))}
          {WORD_MARKS.map((mark) => (
            <LegendRow key={mark} label={t(`legend.${mark}`)}>
              <WordText variant="ancientSmall" text={sampleWord} mark={mark} />
            </LegendRow>
          ))}
        </Field>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  row: { minHeight: 32, flexDirection: "row", alignItems: "center", gap: SPACING.md },
  sample: { minWidth: 80, alignItems: "flex-start" },
  line: { width: 64 },
  label: { flex: 1 },
});
