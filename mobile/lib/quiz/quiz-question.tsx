import { quizAnswerSchema, type QuizItem, type QuizRun } from "@chiosa/contract";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ScrollView } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Badge, ProvenanceBadge } from "@/lib/components/badge";
import { Button } from "@/lib/components/button";
import { Card, Divider } from "@/lib/components/card";
import { Icon } from "@/lib/components/icon";
import { DisclaimerNotice } from "@/lib/components/notice";
import { ScreenScroll } from "@/lib/components/screen";
import { useTheme } from "@/lib/contexts/theme-context";
import { useAnnouncement } from "@/lib/hooks/use-announcement";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { HighlightedText } from "@/lib/library/highlighted-text";
import { ActionDock, AnswerDock } from "@/lib/practice/answer-dock";
import { signalOutcome } from "@/lib/practice/signal-outcome";
import { useApi } from "@/lib/store/use-api";
import { useFormDraft } from "@/lib/store/use-form-draft";
import { usePassageActions } from "@/lib/store/use-passage-actions";
import { SPACING } from "@/lib/theme/theme";
import { findQuotedSpans } from "./quoted-spans";

function MarkedAnswer({ item }: { item: QuizItem }): ReactNode {
  const { t } = useTranslation("quiz");
  const { colors } = useTheme();
  const tone = item.correct ? "success" : "danger";
  const verdict = t(item.correct ? "right" : "wrong");
  useAnnouncement(verdict);
  return (
    <>
      <View aria-live="polite" style={styles.row}>
        <Icon name={item.correct ? "success" : "error"} color={colors[tone]} />
        <AppText variant="heading" color={tone} style={styles.grow}>
          {verdict}
        </AppText>
        <ProvenanceBadge provenance="generated" />
      </View>
      <View>
        <AppText variant="caption" color="textMuted">
          {t("answerLabel")}
        </AppText>
        <AppText variant="bodyStrong">{item.userAnswer}</AppText>
      </View>
      <Divider />
      <AppText>{item.explanation}</AppText>
    </>
  );
}

type Props = {
  run: QuizRun;
  item: QuizItem;
  itemIndex: number;
  header: ReactNode;
  nextLabel: string;
  onNext: () => void;
};

export function QuizQuestion({
  run,
  item,
  itemIndex,
  header,
  nextLabel,
  onNext,
}: Props): ReactNode {
  const { t } = useTranslation("quiz");
  const api = useApi();
  const { refreshPassage } = usePassageActions();
  const scrollRef = useRef<ScrollView>(null);
  const [typedText, setTypedText, clearTypedText] = useFormDraft(
    `${run.passageId}/quiz/${run.id}/${itemIndex}`,
    "",
  );
  const marking = useAsyncAction(async (answer: string) => {
    const { items } = await api.answerQuiz({ params: { id: run.id }, body: { itemIndex, answer } });
    await refreshPassage(run.passageId);
    clearTypedText();
    signalOutcome(items[itemIndex]?.correct === true);
  });
  const isAnswered = item.userAnswer !== null;

  return (
    <>
      <ScreenScroll ref={scrollRef} contentContainerStyle={styles.content}>
        {header}
        <Card>
          <View style={styles.row}>
            <Badge tone="accent" label={t(`kinds.${item.kind}`)} />
            <ProvenanceBadge provenance="generated" />
          </View>
          <AppText variant="heading">{item.question}</AppText>
          <Divider />
          <HighlightedText
            isAncient
            excerpt={{
              text: item.sentenceText,
              highlights: findQuotedSpans(item.question, item.sentenceText),
            }}
          />
        </Card>
        {isAnswered && (
          <Card onLayout={() => scrollRef.current?.scrollToEnd()}>
            <MarkedAnswer item={item} />
          </Card>
        )}
        <DisclaimerNotice />
      </ScreenScroll>
      {isAnswered ? (
        <ActionDock>
          <Button label={nextLabel} onPress={onNext} style={styles.grow} />
        </ActionDock>
      ) : (
        <AnswerDock
          label={t("answerLabel")}
          value={typedText}
          onChangeText={setTypedText}
          autoCorrect={false}
          schema={quizAnswerSchema}
          submitLabel={t("submit")}
          onSubmit={marking.run}
          pendingMessage={marking.isPending ? t("marking") : null}
          errorMessage={marking.errorMessage}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  grow: { flexGrow: 1 },
});
