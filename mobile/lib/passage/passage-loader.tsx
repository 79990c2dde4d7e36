import { applyCorrections, type Passage, type Sentence } from "@chiosa/contract";
import { useMemo, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/lib/components/button";
import { EmptyState, LoadingState } from "@/lib/components/empty-state";
import { ErrorNotice } from "@/lib/components/notice";
import { Screen, ScreenScroll } from "@/lib/components/screen";
import { goBack, TopBar } from "@/lib/components/top-bar";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { usePassage } from "@/lib/store/use-passage";
import { usePassageActions } from "@/lib/store/use-passage-actions";

/** A sentence without corrections keeps its identity, so its memoized words do not render again. */
function correctSentence(sentence: Sentence): Sentence {
  const isCorrected =
    sentence.translationCorrection !== null || sentence.wordCorrections.length > 0;
  return isCorrected ? applyCorrections(sentence) : sentence;
}

type UnavailableProps = PropsWithChildren<{ title: string; message?: string }>;

function UnavailableScreen({ title, message, children }: UnavailableProps): ReactNode {
  const { t } = useTranslation("passage");
  return (
    <Screen>
      <TopBar />
      <ScreenScroll>
        <EmptyState title={title} message={message} mood="puzzled">
          {children}
          <Button variant="secondary" label={t("unavailable.goBack")} onPress={goBack} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}

/** For a link to a sentence or word that the passage does not have, or does not have yet. */
export function NoAnalysisScreen(): ReactNode {
  const { t } = useTranslation("passage");
  return <UnavailableScreen title={t("noAnalysis.title")} message={t("noAnalysis.message")} />;
}

type Props = { id: string; children: (passage: Passage) => ReactNode };

/** Renders `children` with the student's corrections applied, or a screen that says why it cannot. */
export function PassageLoader({ id, children }: Props): ReactNode {
  const { t } = useTranslation(["passage", "common"]);
  const { passage, status } = usePassage(id);
  const { refreshPassage } = usePassageActions();
  const refresh = useAsyncAction(() => refreshPassage(id));
  const correctedPassage = useMemo(
    () => passage && { ...passage, sentences: passage.sentences.map(correctSentence) },
    [passage],
  );

  if (correctedPassage) return children(correctedPassage);
  if (status === "loading" || status === "available") {
    return (
      <Screen width="wide">
        <TopBar />
        <LoadingState />
      </Screen>
    );
  }
  return (
    <UnavailableScreen
      title={t(`unavailable.${status}.title`)}
      message={t(`unavailable.${status}.message`)}
    >
      <ErrorNotice message={refresh.errorMessage} />
      {status === "error" && (
        <Button label={t("common:retry")} onPress={refresh.run} isLoading={refresh.isPending} />
      )}
    </UnavailableScreen>
  );
}
