import { LANGUAGES } from "@chiosa/grammar";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LoadingState } from "@/lib/components/empty-state";
import { Screen } from "@/lib/components/screen";
import { SegmentedControl } from "@/lib/components/segmented-control";
import { ScreenTitle, TopBar } from "@/lib/components/top-bar";
import { selectEntries } from "@/lib/store/selectors";
import { useUserSelector } from "@/lib/store/store-context";
import { SPACING } from "@/lib/theme/theme";
import { DownloadNotice } from "../download-notice";
import { getLearningIndex } from "../learning-index";
import { useIndexDocuments } from "../use-index-documents";
import { ConstructionList } from "./construction-list";
import { EmptyLexicon, type LexiconSection } from "./empty-lexicon";
import { LemmaList } from "./lemma-list";
import { buildLexicon, listConstructions } from "./lexicon";

function SectionContent({ section }: { section: LexiconSection }): ReactNode {
  const entries = useUserSelector(selectEntries);
  const documents = useIndexDocuments(getLearningIndex);
  const lemmas = useMemo(
    () =>
      documents && section !== "constructions" ? buildLexicon(entries, documents, section) : [],
    [entries, documents, section],
  );

  if (!documents) return <LoadingState />;
  if (section === "constructions") {
    const constructions = listConstructions(entries, documents);
    if (constructions.length > 0) return <ConstructionList items={constructions} />;
  } else if (lemmas.length > 0) {
    return <LemmaList key={section} language={section} items={lemmas} />;
  }
  return <EmptyLexicon section={section} />;
}

export function LexiconScreen(): ReactNode {
  const { t } = useTranslation(["library", "common"]);
  const latestLanguage = useUserSelector((state) => selectEntries(state)[0]?.language);
  const [section, setSection] = useState<LexiconSection>(latestLanguage ?? "la");
  return (
    <Screen>
      <TopBar />
      <View style={styles.header}>
        <ScreenTitle title={t("lexicon.title")} />
        <SegmentedControl<LexiconSection>
          label={t("lexicon.section")}
          options={[
            ...LANGUAGES.map((value) => ({ value, label: t(`common:language.${value}`) })),
            { value: "constructions", label: t("lexicon.constructions") },
          ]}
          value={section}
          onChange={setSection}
        />
        <DownloadNotice />
      </View>
      <SectionContent section={section} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
