import type { Language, Reading } from "@chiosa/grammar";
import type { ReactNode } from "react";
import { AppText } from "@/lib/components/app-text";
import { describeReading } from "./analyzed-word";

type Props = { language: Language; label: string; reading: Reading };

export function ReadingLine({ language, label, reading }: Props): ReactNode {
  return (
    <AppText variant="caption">
      <AppText variant="ancientSmall">{label}</AppText>
      {`: ${describeReading(language, reading)}`}
    </AppText>
  );
}
