import { createLookupKey, PART_OF_SPEECH_TERMS, type Language } from "@chiosa/grammar";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { RowGroup } from "@/lib/components/card";
import { LoadingState } from "@/lib/components/empty-state";
import { Screen } from "@/lib/components/screen";
import { TopBar } from "@/lib/components/top-bar";
import { selectEntries } from "@/lib/store/selectors";
import { useUserSelector } from "@/lib/store/store-context";
import { SPACING } from "@/lib/theme/theme";
import { formatParadigm } from "@/lib/word/format-paradigm";
import { getLearningIndex } from "../learning-index";
import { useIndexDocuments } from "../use-index-documents";
import { describeUsage } from "./describe-usage";
import { buildLexicon, type LexiconItem } from "./lexicon";
import { NoOccurrences } from "./no-occurrences";
import { OccurrenceList } from "./occurrence-list";

function LemmaHeader({ item }: { item: LexiconItem }): ReactNode {
  return (
    <>
      <View>
        <AppText role="heading" variant="ancientTitle">
          {item.lemma}
        </AppText>
        <AppText color="textMuted">{describeUsage(item)}</AppText>
      </View>
      <RowGroup>
        {item.senses.map(({ paradigm, partsOfSpeech, meanings }) => (
          <View key={paradigm} style={styles.sense}>
            <AppText variant="partOfSpeech" color="textMuted">
              {partsOfSpeech.map((pos) => PART_OF_SPEECH_TERMS[pos]).join(", ")}
            </AppText>
            {paradigm !== item.lemma && (
              <AppText variant="ancientSmall">{formatParadigm(paradigm)}</AppText>
            )}
            {meanings.length > 0 && <AppText variant="bodyStrong">{meanings.join("; ")}</AppText>}
          </View>
        ))}
      </RowGroup>
    </>
  );
}

export function LemmaScreen({ language, lemma }: { language: Language; lemma: string }): ReactNode {
  const entries = useUserSelector(selectEntries);
  const documents = useIndexDocuments(getLearningIndex);
  const item = useMemo(
    () =>
      documents && buildLexicon(entries, documents, language, createLookupKey(language, lemma))[0],
    [entries, documents, language, lemma],
  );
  return (
    <Screen>
      <TopBar />
      {!documents && <LoadingState />}
      {documents && !item && <NoOccurrences />}
      {item && (
        <OccurrenceList
          header={<LemmaHeader item={item} />}
          passageIds={item.passageIds}
          target={item}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sense: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
