import {
  describeFeatures,
  PART_OF_SPEECH_TERMS,
  type Language,
  type Reading,
} from "@chiosa/grammar";
import type { ReactNode } from "react";
import { AppText } from "@/lib/components/app-text";

type Props = {
  language: Language;
  reading: Omit<Reading, "lemma">;
  /** A Latin or Greek word. */
  label?: string;
};

/** A parse in small print, after its part of speech. */
export function ReadingLine({ language, reading, label }: Props): ReactNode {
  return (
    <AppText variant="caption">
      {label !== undefined && <AppText variant="ancientSmall">{`${label} `}</AppText>}
      <AppText variant="caption" color="textMuted" style={{ fontStyle: "italic" }}>
        {PART_OF_SPEECH_TERMS[reading.pos]}
      </AppText>
      {` ${describeFeatures(language, reading)}`}
    </AppText>
  );
}
