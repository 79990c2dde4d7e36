import {
  translationSchema,
  type Passage,
  type Sentence,
  type StudyAttempt,
} from "@chiosa/contract";
import { useCallback, useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View, type ScrollView } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { Card } from "@/lib/components/card";
import { DisclaimerNotice } from "@/lib/components/notice";
import { Screen, ScreenScroll } from "@/lib/components/screen";
import { SentenceText } from "@/lib/passage/text/sentence-text";
import { useSelectionScroll } from "@/lib/passage/text/use-selection-scroll";
import { TranslationBadge, TranslationText } from "@/lib/passage/translation-text";
import { ActionDock, AnswerDock } from "@/lib/practice/answer-dock";
import { SPACING } from "@/lib/theme/theme";
import { AnalysisSheet } from "@/lib/word/analysis-sheet";
import type { Selection } from "@/lib/word/selection";
import { AttemptDetails } from "./attempt-details";
import { PastAttempts } from "./past-attempts";
import { useStudyAnswer } from "./use-study-answer";

/** Keeps the end of the sentence visible above a new result. */
const RESULT_SCROLL_MARGIN = 320;

type Props = {
  passage: Passage;
  sentence: Sentence;
  /** This session's latest attempt at the sentence. */
  attempt: StudyAttempt | undefined;
  topBar: ReactNode;
  header: ReactNode;
  nextLabel: string;
  onNext: () => void;
};

export function SentenceExercise({
  passage,
  sentence,
  attempt,
  topBar,
  header,
  nextLabel,
  onNext,
}: Props): ReactNode {
  const { t } = useTranslation(["study", "common"]);
  const answer = useStudyAnswer(passage.id, sentence.id);
  const shownAttempt = answer.text === undefined ? attempt : undefined;
  const pastAttempts = passage.studyAttempts.filter(
    (candidate) => candidate.sentenceId === sentence.id && candidate !== shownAttempt,
  );
  const [isTranslationShown, setIsTranslationShown] = useState(false);

  const [selection, setSelection] = useState<Selection | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const { anchors, viewportRef, scrollProps, paddingBottom } = useSelectionScroll(
    selection,
    ({ offset, animated }) => scrollRef.current?.scrollTo({ y: offset, animated }),
  );
  const visiblePassage = useMemo(
    () => ({ ...passage, sentences: [sentence] }),
    [passage, sentence],
  );
  const openHint = useCallback((hint: Selection) => {
    Keyboard.dismiss();
    setSelection(hint);
  }, []);

  return (
    <>
      <Screen>
        {topBar}
        <View ref={viewportRef} style={styles.fill}>
          <ScreenScroll
            {...scrollProps}
            ref={scrollRef}
            contentContainerStyle={{ gap: SPACING.md, paddingBottom }}
          >
            {header}
            <Card>
              <SentenceText
                sentences={visiblePassage.sentences}
                selection={selection}
                onSelect={openHint}
                anchors={anchors}
              />
              {!shownAttempt && (
                <AppText variant="caption" color="textMuted">
                  {t("hint")}
                </AppText>
              )}
            </Card>
            {shownAttempt && (
              <>
                <Card
                  onLayout={({ nativeEvent }) =>
                    scrollRef.current?.scrollTo({
                      y: Math.max(0, nativeEvent.layout.y - RESULT_SCROLL_MARGIN),
                    })
                  }
                >
                  <AttemptDetails attempt={shownAttempt} sentence={sentence} />
                </Card>
                {isTranslationShown ? (
                  <Card>
                    <TranslationText>{sentence.translation}</TranslationText>
                    <TranslationBadge sentence={sentence} />
                  </Card>
                ) : (
                  <Button
                    variant="secondary"
                    label={t("showTranslation")}
                    onPress={() => setIsTranslationShown(true)}
                  />
                )}
              </>
            )}
            <PastAttempts attempts={pastAttempts} sentence={sentence} />
            <DisclaimerNotice />
          </ScreenScroll>
        </View>
        {shownAttempt ? (
          <ActionDock>
            <Button
              variant="secondary"
              icon="retry"
              label={t("common:retry")}
              onPress={() => answer.setText(shownAttempt.userText)}
              style={styles.action}
            />
            <Button label={nextLabel} onPress={onNext} style={styles.action} />
          </ActionDock>
        ) : (
          <AnswerDock
            label={t("answerLabel")}
            value={answer.text ?? ""}
            onChangeText={answer.setText}
            schema={translationSchema}
            submitLabel={t("submit")}
            onSubmit={answer.submitText}
            pendingMessage={answer.isScoring ? t("scoring") : null}
            errorMessage={answer.errorMessage}
          />
        )}
      </Screen>
      <AnalysisSheet
        isHint
        passage={visiblePassage}
        selection={selection}
        onSelect={setSelection}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  action: { flexGrow: 1 },
});
