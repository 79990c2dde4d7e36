import type { QuizRun } from "@chiosa/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/lib/components/button";
import { DialogActions } from "@/lib/components/dialog";
import { DisclaimerNotice } from "@/lib/components/notice";
import { Screen } from "@/lib/components/screen";
import { ScreenTitle, TopBar } from "@/lib/components/top-bar";
import { useHardwareBack } from "@/lib/hooks/use-hardware-back";
import { ResultsDialog } from "@/lib/practice/results-dialog";
import { StepStrip, type Step } from "@/lib/practice/step-strip";
import { QuizQuestion } from "./quiz-question";

export function QuizRunView({ run, onExit }: { run: QuizRun; onExit: () => void }): ReactNode {
  const { t } = useTranslation("quiz");
  const { items } = run;
  const firstOpenIndex = items.findIndex(({ userAnswer }) => userAnswer === null);
  const [itemIndex, setItemIndex] = useState(Math.max(0, firstOpenIndex));
  const [isResultOpen, setIsResultOpen] = useState(false);
  useHardwareBack(onExit);

  const item = items[itemIndex];
  const nextIndex = itemIndex + 1 < items.length ? itemIndex + 1 : firstOpenIndex;
  const score = items.filter(({ correct }) => correct).length;
  const steps = items.map(({ correct }, index): Step => {
    const number = index + 1;
    if (correct === null) return { label: t("step.open", { number }) };
    return correct
      ? { label: t("step.right", { number }), outcome: "success" }
      : { label: t("step.wrong", { number }), outcome: "danger" };
  });

  return (
    <Screen>
      <TopBar onBack={onExit}>
        <Button
          variant="text"
          icon="success"
          label={t("score", { score, total: items.length })}
          onPress={() => setIsResultOpen(true)}
        />
      </TopBar>
      {item && (
        <QuizQuestion
          key={itemIndex}
          run={run}
          item={item}
          itemIndex={itemIndex}
          header={
            <>
              <ScreenTitle
                title={t("title")}
                subtitle={t("position", { number: itemIndex + 1, total: items.length })}
              />
              <StepStrip steps={steps} currentIndex={itemIndex} onSelect={setItemIndex} />
            </>
          }
          nextLabel={t(nextIndex === -1 ? "result.title" : "next")}
          onNext={() => (nextIndex === -1 ? setIsResultOpen(true) : setItemIndex(nextIndex))}
        />
      )}
      {isResultOpen && (
        <ResultsDialog
          title={t("result.title")}
          score={score}
          maxScore={items.length}
          caption={t("result.caption")}
          onClose={() => setIsResultOpen(false)}
        >
          <DisclaimerNotice />
          <DialogActions>
            <Button
              variant="text"
              label={t("result.review")}
              onPress={() => setIsResultOpen(false)}
            />
            <Button label={t("result.done")} onPress={onExit} />
          </DialogActions>
        </ResultsDialog>
      )}
    </Screen>
  );
}
