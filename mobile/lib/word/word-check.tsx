import type { Passage, Sentence } from "@chiosa/contract";
import type { CheckReason } from "@chiosa/grammar";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/lib/components/app-text";
import { Badge } from "@/lib/components/badge";
import { Button } from "@/lib/components/button";
import { Field } from "@/lib/components/field";
import type { IconName } from "@/lib/components/icon";
import { Notice } from "@/lib/components/notice";
import type { Tone } from "@/lib/theme/theme";
import { findVocabularyEntry, type AnalyzedWord, type WordStatus } from "./analyzed-word";
import { ReadingLine } from "./reading-line";

const STATUS_APPEARANCE: Record<WordStatus, { tone: Tone; icon: IconName }> = {
  confirmed: { tone: "success", icon: "confirmed" },
  contradicted: { tone: "warning", icon: "doubtful" },
  unchecked: { tone: "neutral", icon: "info" },
  corrected: { tone: "accent", icon: "corrected" },
};

export function StatusBadge({ status }: { status: WordStatus }): ReactNode {
  const { t } = useTranslation("word");
  return <Badge label={t(`verdict.${status}`)} {...STATUS_APPEARANCE[status]} />;
}

const COLLAPSED_READING_COUNT = 4;

type Props = { passage: Passage; sentence: Sentence; word: AnalyzedWord };

/** What the grammar check found, and the other readings of the form. */
export function WordCheck({ passage, sentence, word }: Props): ReactNode {
  const { t } = useTranslation("word");
  const [isExpanded, setIsExpanded] = useState(false);
  const { status } = word;
  const token =
    [word.token, ...word.members].find(({ verdict }) => verdict === status) ?? word.token;
  const isDoubtful = status === "contradicted";
  const readings = token.otherReadings ?? [];
  const visibleReadings = isExpanded ? readings : readings.slice(0, COLLAPSED_READING_COUNT);

  function quoteOtherWord(reason: CheckReason | undefined): string {
    const other = sentence.tokens.find(({ index }) => index === reason?.tokenIndex);
    return other ? t("quoted", { word: other.surface }) : t("linkedWord");
  }

  function describeStatus(): string {
    const values = { word: token.surface, other: quoteOtherWord(token.objection) };
    if (status === "contradicted") return t(`objection.${token.objection?.rule ?? "form"}`, values);
    if (status === "confirmed" && findVocabularyEntry(passage, token)?.paradigmSource === "model") {
      return t("verdictDetail.confirmedFromModel", values);
    }
    return t(`verdictDetail.${status}`, values);
  }

  const notice = <Notice {...STATUS_APPEARANCE[status]} message={describeStatus()} />;
  return (
    <>
      {isDoubtful && notice}
      {readings.length > 0 && (
        <Field label={t(isDoubtful ? "possibleReadings" : "otherReadings")}>
          {visibleReadings.map((reading, index) => (
            <ReadingLine
              key={index}
              language={passage.language}
              label={reading.lemma}
              reading={reading}
            />
          ))}
          {visibleReadings.length < readings.length && (
            <Button
              variant="text"
              label={t("showAllReadings", { count: readings.length })}
              onPress={() => setIsExpanded(true)}
              style={{ alignSelf: "flex-start", paddingHorizontal: 0 }}
            />
          )}
          {!isDoubtful && (
            <AppText variant="captionStrong">
              {t(`decidedBy.${token.decidedBy?.rule ?? "context"}`, {
                other: quoteOtherWord(token.decidedBy),
              })}
            </AppText>
          )}
        </Field>
      )}
      {!isDoubtful && notice}
    </>
  );
}
