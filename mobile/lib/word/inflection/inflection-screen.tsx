import type { VocabularyEntry } from "@chiosa/contract";
import { formatTag, inflect, type Inflection, type Language } from "@chiosa/grammar";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ScrollView } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Notice } from "@/lib/components/notice";
import { Screen, ScreenScroll } from "@/lib/components/screen";
import { TopBar } from "@/lib/components/top-bar";
import { NoAnalysisScreen } from "@/lib/passage/passage-loader";
import type { PassageScreenProps } from "@/lib/passage/passage-route";
import {
  describeWordClass,
  findVocabularyEntry,
  findWord,
  type AnalyzedWord,
} from "../analyzed-word";
import { GroupChips } from "./group-chips";
import { InflectionGrid } from "./inflection-grid";
import { findMarkedForms, includesAny } from "./marked-forms";
import { layOutTables, listSections, listSubsections, type FormGroup } from "./table-layout";

type Props = {
  language: Language;
  word: AnalyzedWord;
  entry: VocabularyEntry;
  inflection: Inflection;
};

function InflectionTables({ language, word, entry, inflection }: Props): ReactNode {
  const { t } = useTranslation("word");
  const forms = useMemo(() => inflect(language, inflection), [language, inflection]);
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

  const scrollRef = useRef<ScrollView>(null);
  function scrollToMarkedRow(): void {
    const hasChosen = sectionTag !== undefined || subsectionTag !== undefined;
    // Plural forms come last, and only they can lie below the first screenful.
    if (!hasChosen && markedForms[0]?.features.number === "pl") scrollRef.current?.scrollToEnd();
  }

  return (
    <ScreenScroll ref={scrollRef} onContentSizeChange={scrollToMarkedRow}>
      <View>
        <AppText role="heading" variant="ancientTitle">
          {entry.lemma}
        </AppText>
        <AppText variant="ancientSmall">{entry.paradigm}</AppText>
        <AppText variant="partOfSpeech" color="textMuted">
          {describeWordClass(language, entry.pos, inflection)}
        </AppText>
      </View>
      {entry.paradigmSource === "model" && (
        <Notice tone="warning" icon="generated" message={t("inflection.generated")} />
      )}
      {markedForms.length === 0 && (
        <Notice message={t("inflection.notMarked", { word: word.surface })} />
      )}
      {sections.length > 1 && (
        <View>
          <GroupChips
            language={language}
            groups={sections}
            openGroup={section}
            onChoose={setSectionTag}
          />
          {subsection?.features.tense && (
            <GroupChips
              key={sectionTag}
              language={language}
              groups={subsections}
              openGroup={subsection}
              onChoose={setSubsectionTag}
            />
          )}
        </View>
      )}
      {subsection && (
        <InflectionGrid
          language={language}
          tables={layOutTables(subsection)}
          markedForms={markedForms}
        />
      )}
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
      <TopBar />
      <InflectionTables
        language={passage.language}
        word={word}
        entry={entry}
        inflection={entry.inflection}
      />
    </Screen>
  );
}
