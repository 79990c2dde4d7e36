import type { Sentence, VocabularyEntry } from "@chiosa/contract";
import { describeFeatures, type Language } from "@chiosa/grammar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { ProvenanceBadge } from "@/lib/components/badge";
import { Chip } from "@/lib/components/chip";
import { WrappingRow } from "@/lib/components/field";
import { capitalize } from "@/lib/i18n/capitalize";
import { SPACING } from "@/lib/theme/theme";
import { describeWordClass, listWrittenParts, type AnalyzedWord } from "./analyzed-word";
import { formatParadigm } from "./format-paradigm";
import type { Selection } from "./selection";
import { StatusBadge } from "./word-check";

type Props = {
  language: Language;
  sentence: Sentence;
  word: AnalyzedWord;
  entry: VocabularyEntry | undefined;
  onSelect: (selection: Selection) => void;
};

/** What a student needs first: the meaning here, and the parse as it is said aloud. */
export function WordSummary({ language, sentence, word, entry, onSelect }: Props): ReactNode {
  const { t } = useTranslation("word");
  const { token, status } = word;
  const parts = listWrittenParts(sentence, token);
  const parse = describeFeatures(language, word.features);
  return (
    <View style={styles.summary}>
      <WrappingRow>
        <AppText variant="partOfSpeech" color="textMuted">
          {describeWordClass(language, token.pos, entry?.inflection)}
        </AppText>
        <StatusBadge status={status} />
      </WrappingRow>
      {parts.length > 1 && (
        <WrappingRow>
          <AppText variant="ancientSmall">
            {sentence.original.slice(token.start, token.end)} =
          </AppText>
          {parts.map(({ index, surface }) => (
            <Chip
              key={index}
              isAncient
              label={surface}
              isSelected={index === token.index}
              onPress={() => onSelect({ sentenceIndex: sentence.index, tokenIndex: index })}
            />
          ))}
        </WrappingRow>
      )}
      {token.meaning !== "" && (
        <WrappingRow>
          <AppText variant="heading">{token.meaning}</AppText>
          {status !== "corrected" && <ProvenanceBadge provenance="generated" />}
        </WrappingRow>
      )}
      {parse !== "" && (
        <AppText>
          {capitalize(parse)}
          {t("fromParadigm")}
          <AppText variant="ancientSmall">{formatParadigm(token.paradigm)}</AppText>
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
});
