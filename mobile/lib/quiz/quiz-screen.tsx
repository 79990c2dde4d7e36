import type { QuizRun } from "@chiosa/contract";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/lib/components/badge";
import { Button } from "@/lib/components/button";
import { RowGroup } from "@/lib/components/card";
import { EmptyState } from "@/lib/components/empty-state";
import { ListRow } from "@/lib/components/list-row";
import { ErrorNotice, OfflineNotice } from "@/lib/components/notice";
import { Screen, ScreenScroll } from "@/lib/components/screen";
import { TopBar } from "@/lib/components/top-bar";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { formatDate } from "@/lib/i18n/format-date";
import type { PassageScreenProps } from "@/lib/passage/passage-route";
import { usePaywall } from "@/lib/plus/use-paywall";
import { useApi } from "@/lib/store/use-api";
import { useIsOnline } from "@/lib/store/use-is-online";
import { usePassageActions } from "@/lib/store/use-passage-actions";
import { getScoreTone } from "@/lib/theme/score-tone";
import { QuizRunView } from "./quiz-run-view";

function RunBadge({ run: { score, items } }: { run: QuizRun }): ReactNode {
  const { t } = useTranslation("quiz");
  if (score === null) return <Badge label={t("unfinished")} />;
  return (
    <Badge
      label={t("score", { score, total: items.length })}
      tone={getScoreTone((100 * score) / items.length)}
    />
  );
}

export function QuizScreen({ passage }: PassageScreenProps): ReactNode {
  const { t } = useTranslation("quiz");
  const api = useApi();
  const isOnline = useIsOnline();
  const { requirePlus } = usePaywall();
  const { refreshPassage } = usePassageActions();
  const [openRunId, setOpenRunId] = useState<string | null>(null);
  const starting = useAsyncAction(async () => {
    const { id } = await api.startQuiz({ params: { id: passage.id }, body: { id: randomUUID() } });
    await refreshPassage(passage.id);
    setOpenRunId(id);
  });

  const openRun = passage.quizRuns.find(({ id }) => id === openRunId);
  if (openRun)
    return <QuizRunView key={openRun.id} run={openRun} onExit={() => setOpenRunId(null)} />;
  return (
    <Screen>
      <TopBar />
      <ScreenScroll>
        <EmptyState title={t("title")} message={t("intro")}>
          {isOnline ? <ErrorNotice message={starting.errorMessage} /> : <OfflineNotice />}
          <Button
            label={t(starting.isPending ? "starting" : "start")}
            isLoading={starting.isPending}
            disabled={!isOnline}
            onPress={() => requirePlus(starting.run)}
          />
        </EmptyState>
        {passage.quizRuns.length > 0 && (
          <RowGroup title={t("pastRuns")}>
            {[...passage.quizRuns].reverse().map((run) => (
              <ListRow
                key={run.id}
                icon="history"
                label={formatDate(run.createdAt, "dateTime")}
                trailing={<RunBadge run={run} />}
                onPress={() => setOpenRunId(run.id)}
              />
            ))}
          </RowGroup>
        )}
      </ScreenScroll>
    </Screen>
  );
}
