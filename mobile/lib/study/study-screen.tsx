import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { Card } from "@/lib/components/card";
import { Screen, ScreenScroll } from "@/lib/components/screen";
import { ScreenTitle, TopBar } from "@/lib/components/top-bar";
import { hasAnalysis } from "@/lib/passage/generation-state";
import { GenerationStatus } from "@/lib/passage/generation-status";
import type { PassageScreenProps } from "@/lib/passage/passage-route";
import { StepStrip, type Step } from "@/lib/practice/step-strip";
import { averageScores } from "@/lib/store/catalog-entry";
import { useFormDraft } from "@/lib/store/use-form-draft";
import { getScoreTone } from "@/lib/theme/score-tone";
import { SentenceExercise } from "./sentence-exercise";
import { getSessionAttempts } from "./study-session";
import { StudySummary } from "./study-summary";

/** A student who chose to try first waits here, where no translation shows. */
function WaitingScreen({ passage }: PassageScreenProps): ReactNode {
  const { t } = useTranslation("study");
  return (
    <Screen>
      <TopBar />
      <ScreenScroll tabIndex={0}>
        <ScreenTitle title={t("title")} />
        <GenerationStatus passage={passage} />
        <Card>
          <AppText variant="ancient">{passage.sourceText}</AppText>
        </Card>
      </ScreenScroll>
    </Screen>
  );
}

export function StudyScreen({ passage }: PassageScreenProps): ReactNode {
  const { t } = useTranslation("study");
  const { sentences, studyAttempts } = passage;
  const [session, setSession] = useFormDraft(`${passage.id}/study`, {
    sentenceIndex: 0,
    startedAfter: "",
  });
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const sentence = sentences[session.sentenceIndex] ?? sentences[0];
  if (!sentence || !hasAnalysis(passage)) return <WaitingScreen passage={passage} />;

  const attempts = getSessionAttempts(studyAttempts, session.startedAfter);
  const averageScore = averageScores([...attempts.values()].map(({ score }) => score));
  const isLastSentence = sentence === sentences.at(-1);
  const steps = sentences.map(({ id, index }): Step => {
    const number = index + 1;
    const score = attempts.get(id)?.score;
    return score === undefined
      ? { label: t("sentence", { number }) }
      : { label: t("scoredSentence", { number, score }), outcome: getScoreTone(score) };
  });

  const showSentence = (sentenceIndex: number): void => setSession({ ...session, sentenceIndex });
  const openSummary = (): void => setIsSummaryOpen(true);
  function continueSession(sentenceIndex: number): void {
    setIsSummaryOpen(false);
    showSentence(sentenceIndex);
  }
  function restartSession(): void {
    setIsSummaryOpen(false);
    setSession({ sentenceIndex: 0, startedAfter: studyAttempts.at(-1)?.createdAt ?? "" });
  }

  return (
    <>
      <SentenceExercise
        key={sentence.id}
        passage={passage}
        sentence={sentence}
        attempt={attempts.get(sentence.id)}
        topBar={
          <TopBar>
            {averageScore !== null && (
              <Button
                variant="text"
                icon="progress"
                label={t("average", { score: averageScore })}
                onPress={openSummary}
              />
            )}
          </TopBar>
        }
        header={
          <>
            <ScreenTitle
              title={t("title")}
              subtitle={t("position", { number: sentence.index + 1, total: sentences.length })}
            />
            <StepStrip steps={steps} currentIndex={sentence.index} onSelect={showSentence} />
          </>
        }
        nextLabel={t(isLastSentence ? "summary.open" : "next")}
        onNext={isLastSentence ? openSummary : () => showSentence(sentence.index + 1)}
      />
      {isSummaryOpen && averageScore !== null && (
        <StudySummary
          passage={passage}
          attempts={attempts}
          averageScore={averageScore}
          onContinue={continueSession}
          onRestart={restartSession}
          onClose={() => setIsSummaryOpen(false)}
        />
      )}
    </>
  );
}
