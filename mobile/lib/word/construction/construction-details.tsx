import type { Construction, Sentence } from "@chiosa/contract";
import { CONSTRUCTION_TERMS } from "@chiosa/grammar";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { ProvenanceBadge } from "@/lib/components/badge";
import { Button } from "@/lib/components/button";
import { Field } from "@/lib/components/field";
import { useAnnouncement } from "@/lib/hooks/use-announcement";
import { capitalize } from "@/lib/i18n/capitalize";
import { quoteTokens } from "@/lib/passage/text/written-words";
import { ConstructionLine } from "./construction-line";

export function ConstructionTitle({ construction }: { construction: Construction }): ReactNode {
  const title = capitalize(CONSTRUCTION_TERMS[construction.type]);
  useAnnouncement(title);
  return (
    <View style={{ flexShrink: 1, gap: 2 }}>
      <AppText role="heading" aria-live="polite" variant="heading">
        {title}
      </AppText>
      <ConstructionLine type={construction.type} />
    </View>
  );
}

type Props = { sentence: Sentence; construction: Construction; isHint: boolean };

export function ConstructionDetails({ sentence, construction, isHint }: Props): ReactNode {
  const { t } = useTranslation("word");
  const { type, note, tokenIndexes } = construction;
  return (
    <>
      <AppText variant="ancientSmall" color="textMuted">
        {quoteTokens(sentence, tokenIndexes)}
      </AppText>
      {note !== "" && !isHint && (
        <Field
          label={t("construction.inSentence")}
          badge={<ProvenanceBadge provenance="generated" />}
        >
          <AppText>{note}</AppText>
        </Field>
      )}
      <Field label={t("construction.inGeneral")}>
        <AppText>{t(`construction.explanations.${type}`)}</AppText>
      </Field>
      {!isHint && (
        <Button
          variant="secondary"
          icon="library"
          label={t("construction.showAll")}
          onPress={() => router.navigate({ pathname: "/lexicon/construction", params: { type } })}
        />
      )}
    </>
  );
}
