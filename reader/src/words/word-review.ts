import type { Language } from "@chiosa/grammar";
import type { PlacedWord } from "../recognition/line-recognition";
import { correctGreekSpelling, isSuspectGreek } from "./greek-spelling";
import { correctItalianAccents, correctLatinSpelling, isSuspectLatin } from "./latin-spelling";

const MIN_CERTAIN_CONFIDENCE = 70;
const OPENING_QUOTE = /(?:^|\s)["“'’](?![ΑΕΗΙΟΥΩΡἈ-Ὧ])/;
/** An elision is written ’, so it never matches. */
const CLOSING_QUOTE = /(?<=\p{L}\P{L}*)["”'](?=\P{L}*$)/gu;

const SPELLING_RULES = {
  la: { correct: correctLatinSpelling, isSuspect: isSuspectLatin },
  grc: { correct: correctGreekSpelling, isSuspect: isSuspectGreek },
  it: { correct: correctItalianAccents, isSuspect: () => false },
};

export type ReviewedWord = PlacedWord & { isDoubtful: boolean };

/** Corrects the spelling of one line's `words` and marks those that the student should check. */
export function reviewWords(
  words: PlacedWord[],
  language: Language | "it",
  precedingText: string,
): ReviewedWord[] {
  const { correct, isSuspect } = SPELLING_RULES[language];
  const hyphenatedStart = correct(/\p{L}+(?=-$)/u.exec(precedingText)?.[0] ?? "");
  // A closing quotation mark with no opening one is a footnote mark.
  const hasQuotation = OPENING_QUOTE.test(
    [precedingText, ...words.map(({ text }) => text)].join(" "),
  );

  return words.map((word, index) => {
    const start = index === 0 ? hyphenatedStart : "";
    const wholeText = correct(
      start + (hasQuotation ? word.text : word.text.replace(CLOSING_QUOTE, "")),
    );
    const bareWord = wholeText.replace(/^\P{L}+|[^\p{L}’]+$/gu, "");
    // A period in mid-sentence would split it. Greek editions start sentences in lower case.
    const hasOddPeriod =
      language === "la" && wholeText.endsWith(".") && /^\p{Ll}/u.test(words[index + 1]?.text ?? "");
    const isDoubtful =
      hasOddPeriod ||
      word.confidence < MIN_CERTAIN_CONFIDENCE ||
      /[^\p{L}’'-]/u.test(bareWord) ||
      (!wholeText.endsWith("-") && isSuspect(bareWord));
    return { ...word, text: wholeText.slice(start.length), isDoubtful };
  });
}
