import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { RowGroup } from "@/lib/components/card";
import { ListRow } from "@/lib/components/list-row";
import { DisclaimerNotice } from "@/lib/components/notice";
import { Touchable } from "@/lib/components/touchable";
import { usePassage } from "@/lib/store/use-passage";
import { SPACING } from "@/lib/theme/theme";
import { getDisplayTitle } from "../display-title";
import { HighlightedText } from "../highlighted-text";
import { openPassage } from "../open-passage";
import { findOccurrences, type OccurrenceTarget } from "./occurrences";

function PassageOccurrences({ id, target }: { id: string; target: OccurrenceTarget }): ReactNode {
  const { t } = useTranslation("library");
  const { passage, status } = usePassage(id);
  const occurrences = useMemo(
    () => (passage ? findOccurrences(passage, target) : []),
    [passage, target],
  );

  // Without a height, the list would mount and read every passage at once.
  if (status === "loading") return <View style={styles.placeholder} />;
  if (!passage) {
    return <ListRow icon="error" label={t("lexicon.unreadable")} onPress={() => openPassage(id)} />;
  }
  return (
    <RowGroup title={[getDisplayTitle(passage), passage.author].filter(Boolean).join(" · ")}>
      {occurrences.map(({ sentence, highlights }) => (
        <Touchable
          key={sentence.id}
          role="link"
          onPress={() => openPassage(id, { sentence: sentence.index })}
          style={styles.sentence}
        >
          <HighlightedText excerpt={{ text: sentence.original, highlights }} isAncient />
          <AppText variant="caption" color="textMuted">
            {sentence.translation}
          </AppText>
        </Touchable>
      ))}
    </RowGroup>
  );
}

type Props = { header: ReactElement; passageIds: string[]; target: OccurrenceTarget };

/** Every sentence that holds `target`. A passage is read only when it scrolls into view. */
export function OccurrenceList({ header, passageIds, target }: Props): ReactNode {
  return (
    <FlatList
      data={passageIds}
      keyExtractor={(id) => id}
      renderItem={({ item }) => <PassageOccurrences id={item} target={target} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <DisclaimerNotice />
        </View>
      }
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={5}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  header: { gap: SPACING.md },
  placeholder: { height: 240 },
  sentence: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
