import type { Passage, Sentence } from "@chiosa/contract";
import { useDeferredValue, type ReactNode } from "react";
import { View } from "react-native";
import { Divider } from "@/lib/components/card";
import { findVocabularyEntry, type AnalyzedWord } from "./analyzed-word";
import { LemmaPassagesLink } from "./lemma-passages-link";
import type { Selection } from "./selection";
import { WordActions } from "./word-actions";
import { WordCheck } from "./word-check";
import { WordMorphology } from "./word-morphology";
import { WordSummary } from "./word-summary";
import { WordSyntax } from "./word-syntax";

type Props = {
  passage: Passage;
  sentence: Sentence;
  word: AnalyzedWord;
  isHint: boolean;
  onSelect: (selection: Selection) => void;
};

export function WordDetails({ passage, sentence, word, isHint, onSelect }: Props): ReactNode {
  const { language } = passage;
  const entry = findVocabularyEntry(passage, word.token);
  const check = <WordCheck key={word.token.id} passage={passage} sentence={sentence} word={word} />;
  // The link searches the whole library, which must not delay the rest of the sheet.
  const linkedLemma = useDeferredValue(word.token.lemma);
  // What lies below the first screenful renders after the sheet has opened.
  const hasOpened = useDeferredValue(true, false);
  const isDoubtful = word.status === "contradicted";
  return (
    <>
      <View>
        <WordSummary
          language={language}
          sentence={sentence}
          word={word}
          entry={entry}
          onSelect={onSelect}
        />
        <WordActions
          passage={passage}
          sentence={sentence}
          word={word}
          entry={entry}
          isHint={isHint}
        />
        <Divider />
      </View>
      {isDoubtful && check}
      <WordSyntax sentence={sentence} word={word} isHint={isHint} onSelect={onSelect} />
      <Divider />
      {hasOpened && <WordMorphology language={language} word={word} entry={entry} />}
      {hasOpened && !isDoubtful && check}
      {hasOpened && !isHint && <LemmaPassagesLink passage={passage} lemma={linkedLemma} />}
    </>
  );
}
