import type { VocabularyEntry } from "@chiosa/contract";
import { formatTag, inflect, type Inflection, type Language } from "@chiosa/grammar";
import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type LayoutChangeEvent, type ScrollView } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Notice } from "@/lib/components/notice";
import { Screen, ScreenScroll } from "@/lib/components/screen";
import { TopBar } from "@/lib/components/top-bar";
import { useTheme } from "@/lib/contexts/theme-context";
import { capitalize } from "@/lib/i18n/capitalize";
import { NoAnalysisScreen } from "@/lib/passage/passage-loader";
import type { PassageScreenProps } from "@/lib/passage/passage-route";
import { SPACING } from "@/lib/theme/theme";
import {
  describeWordClass,
  findVocabularyEntry,
  findWord,
  type AnalyzedWord,
} from "../analyzed-word";
import { formatParadigm } from "../format-paradigm";
import { GroupChips } from "./group-chips";
import { InflectionGrid } from "./inflection-grid";
import { findMarkedForms, includesAny } from "./marked-forms";
import {
  describeHeading,
  layOutTables,
  listSections,
  listSubsections,
  type FormGroup,
} from "./table-layout";

type Props = {
  language: Language;
  word: AnalyzedWord;
  entry: VocabularyEntry;
  inflection: Inflection;
};

function InflectionTables({ language, word, entry, inflection }: Props): ReactNode {
  const { t } = useTranslation("word");
  const { colors } = useTheme();
  const { fullForm, surface } = word.token;
  const forms = useMemo(
    () => inflect(language, inflection, fullForm ?? surface),
    [language, inflection, fullForm, surface],
  );
  const markedForms = findMarkedForms(forms, word);
  const [sectionTag, setSectionTag] = useState<string>();
  const [subsectionTag, setSubsectionTag] = useState<string>();

  /** Until the student chooses, the open group is the one that holds the word of the text. */
  function findOpenGroup(
    groups: FormGroup[],
    chosenTag: string | undefined,
  ): FormGroup | undefined {
    return (
      groups.find((group) => formatTag(group.features) === chosenTag) ??
      groups.find((group) => includesAny(group.forms, markedForms)) ??
      groups[0]
    );
  }

  const sections = listSections(forms);
  const section = findOpenGroup(sections, sectionTag);
  const subsections = section ? listSubsections(section) : [];
  const subsection = findOpenGroup(subsections, subsectionTag);

  // A participle fills a screen by itself, so they show one at a time. Tenses are stacked.
  const isParticiple = section?.features.mood === "part";
  const visibleGroups = subsections.filter((group) => !isParticiple || group === subsection);

  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [markedBottom, setMarkedBottom] = useState(0);
  const scrollOffset =
    sectionTag === undefined && subsectionTag === undefined
      ? Math.max(0, markedBottom + SPACING.lg - viewportHeight)
      : 0;
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: scrollOffset });
  }, [scrollOffset, sectionTag]);

  function measureMarkedGroup(group: FormGroup, { nativeEvent }: LayoutChangeEvent): void {
    const marked = markedForms.find((form) => group.forms.includes(form))?.features;
    // The singular of a declined word is at the top of its only table, and needs no scrolling.
    if (!marked || (marked.case && marked.number === "sg")) return;
    setMarkedBottom(nativeEvent.layout.y + nativeEvent.layout.height);
  }

  return (
    <ScreenScroll
      ref={scrollRef}
      stickyHeaderIndices={[1]}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      contentContainerStyle={{ gap: SPACING.md }}
    >
      <View>
        <AppText variant="ancientSmall">{formatParadigm(entry.paradigm)}</AppText>
        <AppText variant="partOfSpeech" color="textMuted">
          {describeWordClass(language, entry.pos, inflection)}
        </AppText>
      </View>
      <View style={{ backgroundColor: colors.page }}>
        {sections.length > 1 && (
          <GroupChips
            language={language}
            groups={sections}
            openGroup={section}
            onChoose={setSectionTag}
          />
        )}
        {isParticiple && (
          <GroupChips
            language={language}
            groups={subsections}
            openGroup={subsection}
            onChoose={setSubsectionTag}
          />
        )}
      </View>
      {entry.paradigmSource === "model" && (
        <Notice tone="warning" icon="generated" message={t("inflection.generated")} />
      )}
      {markedForms.length === 0 && (
        <Notice message={t("inflection.notMarked", { word: word.surface })} />
      )}
      {visibleGroups.map((group) => (
        <View
          key={formatTag(group.features)}
          onLayout={(event) => measureMarkedGroup(group, event)}
          style={{ gap: SPACING.xs }}
        >
          {!isParticiple && group.features.tense && (
            <AppText role="heading" variant="bodyStrong">
              {capitalize(describeHeading(language, { ...section?.features, ...group.features }))}
            </AppText>
          )}
          <InflectionGrid
            language={language}
            tables={layOutTables(group)}
            markedForms={markedForms}
          />
        </View>
      ))}
    </ScreenScroll>
  );
}

export function InflectionScreen({
  passage,
  sentenceIndex = 0,
  tokenIndex = 0,
}: PassageScreenProps): ReactNode {
  const sentence = passage.sentences[sentenceIndex];
  const word = sentence && findWord(sentence, tokenIndex);
  const entry = word && findVocabularyEntry(passage, word.token);
  if (!word || !entry?.inflection) return <NoAnalysisScreen />;
  return (
    <Screen>
      <TopBar title={entry.lemma} titleVariant="ancientTitle" />
      <InflectionTables
        language={passage.language}
        word={word}
        entry={entry}
        inflection={entry.inflection}
      />
    </Screen>
  );
}
