import type { Sentence } from "@chiosa/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Field, FieldRow, WrappingRow } from "@/lib/components/field";
import { Touchable } from "@/lib/components/touchable";
import { SPACING } from "@/lib/theme/theme";
import {
  describeFunction,
  findWord,
  hasToken,
  joinSurfaces,
  listDependents,
  type AnalyzedWord,
} from "./analyzed-word";
import { ConstructionChips } from "./construction/construction-chips";
import type { Highlight, Selection } from "./selection";
import { WordText } from "./word-text";

type Props = {
  sentence: Sentence;
  word: AnalyzedWord;
  isHint: boolean;
  onSelect: (selection: Selection) => void;
};

/** The word's syntactic role in its sentence. Linked words look as they do in the text above the sheet. */
export function WordSyntax({ sentence, word, isHint, onSelect }: Props): ReactNode {
  const { t } = useTranslation("word");
  const containsWord = ({ tokenIndexes }: { tokenIndexes: number[] }): boolean =>
    tokenIndexes.some((index) => hasToken(word, index));
  const functionTerm = describeFunction(word);
  const head = findWord(sentence, word.headIndex);
  const dependents = listDependents(sentence, word);
  const constructions = sentence.constructions.filter(containsWord);
  const literalPhrase = sentence.literalPhrases.find(containsWord);

  function renderLinks(words: AnalyzedWord[], highlight: Highlight): ReactNode {
    return (
      <View style={styles.links}>
        {words.map(({ token, surface }) => (
          <Touchable
            key={token.index}
            onPress={() => onSelect({ sentenceIndex: sentence.index, tokenIndex: token.index })}
            style={styles.link}
          >
            <WordText variant="ancientSmall" text={surface} highlight={highlight} />
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <FieldRow>
      {functionTerm && (
        <Field label={t("fields.function")}>
          <AppText variant="bodyStrong">{functionTerm}</AppText>
        </Field>
      )}
      {head && <Field label={t("fields.head")}>{renderLinks([head], "head")}</Field>}
      {dependents.length > 0 && (
        <Field label={t("fields.dependents")}>{renderLinks(dependents, "related")}</Field>
      )}
      {literalPhrase && !isHint && (
        <Field label={t("fields.literal")}>
          <AppText>
            <AppText variant="ancientSmall">
              {joinSurfaces(sentence, literalPhrase.tokenIndexes)}
            </AppText>
            {` → ${literalPhrase.text}`}
          </AppText>
        </Field>
      )}
      {constructions.length > 0 && (
        <Field label={t("fields.constructions")}>
          <WrappingRow>
            <ConstructionChips
              sentenceIndex={sentence.index}
              constructions={constructions}
              onSelect={onSelect}
            />
          </WrappingRow>
        </Field>
      )}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  // A link is drawn shorter than its touch target, which extends into the gaps around the row.
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    marginVertical: -SPACING.sm,
  },
  link: { maxWidth: "100%", justifyContent: "center" },
});
