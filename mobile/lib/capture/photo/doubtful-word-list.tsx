import { useMemo, useState, type ReactNode } from "react";
import type { Language } from "@chiosa/grammar";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Icon } from "@/lib/components/icon";
import { Touchable } from "@/lib/components/touchable";
import { useTheme } from "@/lib/contexts/theme-context";
import { RADIUS, SPACING } from "@/lib/theme/theme";
import type { Transcript } from "./captured-page";
import { DoubtfulWordDialog } from "./doubtful-word-dialog";
import { findDoubtfulWords, resolveDoubtfulWord } from "./doubtful-words";
import { WordImage } from "./word-image";

const IMAGE_HEIGHT = 36;

type Props = Transcript & { language: Language; onChange: (transcript: Transcript) => void };

export function DoubtfulWordList({ pages, text, language, onChange }: Props): ReactNode {
  const { t } = useTranslation("capture");
  const { colors } = useTheme();
  const words = useMemo(() => findDoubtfulWords({ pages, text }), [pages, text]);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const openWord = openIndex === null ? undefined : words[openIndex];
  if (words.length === 0) return null;

  function resolveOpenWord(spelling: string): void {
    if (!openWord) return;
    // The resolved word leaves the list, so the same index then opens the next one.
    if (openWord === words.at(-1)) setOpenIndex(null);
    onChange(resolveDoubtfulWord({ pages, text }, openWord, spelling));
  }

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Icon name="warning" size={18} color={colors.warning} />
        <AppText role="heading" variant="captionStrong" color="warning">
          {t("doubtful.title", { count: words.length })}
        </AppText>
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {words.map((word, index) => (
          <Touchable
            key={index}
            aria-label={t("doubtful.open", { word: word.span.text })}
            onPress={() => setOpenIndex(index)}
            style={[styles.word, { backgroundColor: colors.warningSoft }]}
          >
            <WordImage word={word} height={IMAGE_HEIGHT} />
            <AppText variant="ancientSmall" isCentered>
              {word.span.text}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
      {openWord && (
        <DoubtfulWordDialog
          word={openWord}
          language={language}
          onResolve={resolveOpenWord}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  strip: { marginHorizontal: -SPACING.lg },
  stripContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  word: { gap: SPACING.xs, padding: SPACING.xs, borderRadius: RADIUS.surface },
});
