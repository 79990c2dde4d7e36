import { CONSTRUCTION_TERMS } from "@chiosa/grammar";
import { useMemo, type ReactNode } from "react";
import { LoadingState } from "@/lib/components/empty-state";
import { Screen } from "@/lib/components/screen";
import { ScreenTitle, TopBar } from "@/lib/components/top-bar";
import { selectEntries } from "@/lib/store/selectors";
import { useUserSelector } from "@/lib/store/store-context";
import { getLearningIndex } from "../learning-index";
import { useIndexDocuments } from "../use-index-documents";
import { describeUsage } from "./describe-usage";
import { listConstructions } from "./lexicon";
import { NoOccurrences } from "./no-occurrences";
import { OccurrenceList } from "./occurrence-list";

export function ConstructionScreen({ type }: { type: string }): ReactNode {
  const entries = useUserSelector(selectEntries);
  const documents = useIndexDocuments(getLearningIndex);
  const item = useMemo(
    () => documents && listConstructions(entries, documents).find((other) => other.type === type),
    [entries, documents, type],
  );
  return (
    <Screen>
      <TopBar />
      {!documents && <LoadingState />}
      {documents && !item && <NoOccurrences />}
      {item && (
        <OccurrenceList
          header={
            <ScreenTitle title={CONSTRUCTION_TERMS[item.type]} subtitle={describeUsage(item)} />
          }
          passageIds={item.passageIds}
          target={item}
        />
      )}
    </Screen>
  );
}
