import type { Passage, Sentence } from "@chiosa/contract";
import { useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { Card, Divider } from "@/lib/components/card";
import { IconButton } from "@/lib/components/icon-button";
import { DisclaimerNotice } from "@/lib/components/notice";
import { Screen, ScreenScroll } from "@/lib/components/screen";
import { SegmentedControl } from "@/lib/components/segmented-control";
import { goBack, TopBar } from "@/lib/components/top-bar";
import { SPACING } from "@/lib/theme/theme";
import { AnalysisSheet } from "@/lib/word/analysis-sheet";
import type { Selection } from "@/lib/word/selection";
import { NoAnalysisScreen } from "../passage-loader";
import type { PassageScreenProps } from "../passage-route";
import { SentenceText } from "../text/sentence-text";
import { useSelectionScroll } from "../text/use-selection-scroll";
import { AnalysisTable } from "./analysis-table";
import { StepCard } from "./step-card";
import { STEP_NAMES } from "./step-entries";

const STEPS_VIEWS = ["steps", "table"] as const;
type StepsView = (typeof STEPS_VIEWS)[number];

type Props = {
  passage: Passage;
  sentence: Sentence;
  view: StepsView;
  onViewChange: (view: StepsView) => void;
  onSentenceChange: (sentenceIndex: number) => void;
};

function SentenceSteps({
  passage,
  sentence,
  view,
  onViewChange,
  onSentenceChange,
}: Props): ReactNode {
  const { t } = useTranslation("passage");
  const [revealedCount, setRevealedCount] = useState(1);
  const [selection, setSelection] = useState<Selection | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const { anchors, viewportRef, scrollProps, paddingBottom } = useSelectionScroll(
    selection,
    ({ offset, animated }) => scrollRef.current?.scrollTo({ y: offset, animated }),
  );
  const { language, sentences } = passage;
  const nextStep = STEP_NAMES[revealedCount];
  const isLastSentence = sentence === sentences.at(-1);
  const showNextSentence = (): void => onSentenceChange(sentence.index + 1);
  // The sheet's previous and next stay inside the one sentence that is on screen.
  const visiblePassage = useMemo(
    () => ({ ...passage, sentences: [sentence] }),
    [passage, sentence],
  );

  function changeView(nextView: StepsView): void {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    onViewChange(nextView);
  }

  const scrollTargetIndex = useRef<number | null>(null);
  function revealSteps(count: number): void {
    scrollTargetIndex.current = revealedCount;
    setRevealedCount(count);
  }
  function scrollToRevealedStep(stepIndex: number, { nativeEvent }: LayoutChangeEvent): void {
    if (stepIndex !== scrollTargetIndex.current) return;
    scrollTargetIndex.current = null;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.sm });
  }

  return (
    <>
      <Screen>
        <TopBar>
          <View style={styles.toggle}>
            <SegmentedControl
              label={t("view.label")}
              options={STEPS_VIEWS.map((value) => ({ value, label: t(`steps.view.${value}`) }))}
              value={view}
              onChange={changeView}
            />
          </View>
        </TopBar>
        <View ref={viewportRef} style={styles.fill}>
          <ScreenScroll
            {...scrollProps}
            ref={scrollRef}
            contentContainerStyle={{ gap: SPACING.md, paddingBottom }}
          >
            <View style={styles.header}>
              <AppText role="heading" variant="title" style={styles.fill}>
                {t("steps.title", { number: sentence.index + 1, total: sentences.length })}
              </AppText>
              <IconButton
                icon="previous"
                label={t("steps.previousSentence")}
                disabled={sentence.index === 0}
                onPress={() => onSentenceChange(sentence.index - 1)}
              />
              <IconButton
                icon="next"
                label={t("steps.nextSentence")}
                disabled={isLastSentence}
                onPress={showNextSentence}
              />
            </View>
            <DisclaimerNotice />
            <Card style={styles.sentence}>
              <SentenceText
                sentences={[sentence]}
                selection={selection}
                onSelect={setSelection}
                anchors={anchors}
              />
            </Card>
            {view === "table" ? (
              <AnalysisTable language={language} sentence={sentence} />
            ) : (
              STEP_NAMES.slice(0, revealedCount).map((name, index) => (
                <View key={name} onLayout={(event) => scrollToRevealedStep(index, event)}>
                  <StepCard name={name} language={language} sentence={sentence} />
                </View>
              ))
            )}
          </ScreenScroll>
        </View>
        {view === "steps" && (
          <>
            <Divider />
            <View style={styles.footer}>
              {nextStep ? (
                <>
                  <Button
                    variant="text"
                    label={t("steps.revealAll")}
                    onPress={() => revealSteps(STEP_NAMES.length)}
                  />
                  <Button
                    label={t("steps.reveal", {
                      number: revealedCount + 1,
                      total: STEP_NAMES.length,
                    })}
                    onPress={() => revealSteps(revealedCount + 1)}
                    style={styles.primary}
                  />
                </>
              ) : (
                <Button
                  label={t(isLastSentence ? "steps.finish" : "steps.continue")}
                  onPress={isLastSentence ? goBack : showNextSentence}
                  style={styles.primary}
                />
              )}
            </View>
          </>
        )}
      </Screen>
      <AnalysisSheet passage={visiblePassage} selection={selection} onSelect={setSelection} />
    </>
  );
}

/** How the translation of one sentence is reached, and its whole analysis as a table. */
export function StepsScreen({
  passage,
  sentenceIndex: initialIndex = 0,
}: PassageScreenProps): ReactNode {
  const [sentenceIndex, setSentenceIndex] = useState(initialIndex);
  const [view, setView] = useState<StepsView>("steps");
  const sentence = passage.sentences[sentenceIndex];
  if (!sentence?.tokens.length) return <NoAnalysisScreen />;
  return (
    <SentenceSteps
      key={sentenceIndex}
      passage={passage}
      sentence={sentence}
      view={view}
      onViewChange={setView}
      onSentenceChange={setSentenceIndex}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toggle: { marginRight: SPACING.md },
  header: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.md },
  sentence: { paddingBottom: SPACING.sm },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  primary: { flexGrow: 1 },
});
