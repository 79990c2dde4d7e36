import type { Language } from "../codes";
import type { TextSpan } from "../types";
import {
  SUPERSCRIPT_DIGITS,
  createWordSet,
  removeDiacritics,
  startsWithCapital,
} from "./characters";
import { findEnclosureEnds } from "./enclosures";
import { isAbbreviationPeriod, isRomanNumeral } from "./latin-abbreviations";
import { splitWords } from "./split-words";

/** The Greek question mark is typed as a semicolon or as U+037E. A raised dot ends no sentence. */
const TERMINATOR: Record<Language, RegExp> = { la: /[.!?…]/, grc: /[.!?…;\u037E]/ };
/** A comma or colon after the terminator: "«Quis es?», inquit". */
const CONTINUING_PUNCTUATION = /^\D*[,:]/;
const ELLIPSIS = /…|\. ?\./;
const CLOSING_MARK = /[»”’"')\]—–]/;
/** The only terminator belongs to an aside or an omission: "(quis nescit?)", "[...]". */
const BRACKETED_TERMINATOR = /^([!?]\)|[\s,]*[([<][.… ]+[)\]>])[^.!?]*$/;
/** A terminator with the further stops, closing marks and footnote marks that stay with it. */
const SENTENCE_TAIL = new RegExp(
  String.raw`^(?:\s*[.!?…;\u037E»”)\]⟩]|[’"'“>†](?=\s|[.»”])|[*${SUPERSCRIPT_DIGITS}]|\(\d+\)|\[\d+\]|\d+(?=\s))+`,
);
/** A blank line, or a line that starts with an exercise number. */
const PARAGRAPH_BREAK = /^[^\S\n]*\n[^\S\n]*(\n|\d+[.)]\s)/;
/** Verbs of saying that follow a quoted question or exclamation, without diacritics. */
const REPORTING_VERBS = createWordSet(`
  inquit inquam inquis inquiunt inquies inquiet ait
  εφη εφην εφασαν ηρετο ηρωτα ηρωτησε ηρωτησεν ειπε ειπεν φησι φησιν`);
const REPORTING_FORMULA = /^(η δ. (ος|η)|ην δ. εγω)$/;

function startsWithReportingVerb(words: TextSpan[]): boolean {
  const texts = words.map((word) => removeDiacritics(word.text));
  return REPORTING_VERBS.has(texts[0] ?? "") || REPORTING_FORMULA.test(texts.join(" "));
}

/** The position between `words[index]` and the next word, and the `separator` text that fills it. */
type Gap = { words: TextSpan[]; index: number; separator: string; isAfterFirstWord: boolean };

/** `punctuation` is the part of the gap's separator from its first terminator on. */
function endsSentence(language: Language, gap: Gap, punctuation: string): boolean {
  const { words, index, separator } = gap;
  const word = words[index]?.text ?? "";
  const nextWord = words[index + 1]?.text ?? "";
  const isBeforeCapital = startsWithCapital(nextWord);

  if (CONTINUING_PUNCTUATION.test(punctuation)) return false;
  if (BRACKETED_TERMINATOR.test(separator)) return false;
  if (ELLIPSIS.test(punctuation)) return isBeforeCapital;
  if (separator.startsWith(".")) {
    // A chapter number or a speaker's label: "XII. Flumen est", "ΣΩ. τί λέγεις;".
    const isLabel = isRomanNumeral(word) || /^([Α-Ω]{1,4}|[a-z])$/.test(word);
    if (gap.isAfterFirstWord && isLabel) return false;
    return language === "grc" || !isAbbreviationPeriod(words, index);
  }
  // A period inside a number: "10.000 milites".
  if (punctuation.startsWith(".")) return !/^[^.]*\d\.\d[^.]*$/.test(separator);
  if (isBeforeCapital) return true;
  if (startsWithReportingVerb(words.slice(index + 1, index + 4))) return false;
  // Greek editions start sentences in lower case, so only Latin can rely on the missing capital.
  return language === "grc" || !CLOSING_MARK.test(punctuation);
}

/** The offset in the gap's separator at which a sentence ends, or null when none ends there. */
function findBoundary(language: Language, gap: Gap): number | null {
  const paragraphBreak = PARAGRAPH_BREAK.exec(gap.separator);
  const nextWord = gap.words[gap.index + 1]?.text ?? "";
  if (paragraphBreak && startsWithCapital(nextWord)) return 0;

  const terminatorOffset = gap.separator.search(TERMINATOR[language]);
  if (terminatorOffset < 0) return null;
  const punctuation = gap.separator.slice(terminatorOffset);
  if (!endsSentence(language, gap, punctuation)) return null;
  return terminatorOffset + (SENTENCE_TAIL.exec(punctuation)?.[0].length ?? 1);
}

export function createTrimmedSpan(text: string, start: number, end: number): TextSpan {
  const withoutLeadingSpace = text.slice(start, end).trimStart();
  const trimmed = withoutLeadingSpace.trimEnd();
  const trimmedStart = end - withoutLeadingSpace.length;
  return { text: trimmed, start: trimmedStart, end: trimmedStart + trimmed.length };
}

/**
 * The sentences of `text` as typed. Each has at least one word, and together they hold every
 * character except the whitespace between them. A text without words has no sentences.
 */
export function splitSentences(language: Language, text: string): TextSpan[] {
  const words = splitWords(language, text);
  const enclosureEnds = findEnclosureEnds(text);
  const sentences: TextSpan[] = [];
  let sentenceStart = 0;
  let firstWordIndex = 0;

  for (const [index, word] of words.entries()) {
    const nextWord = words[index + 1];
    if (!nextWord) {
      sentences.push(createTrimmedSpan(text, sentenceStart, text.length));
      break;
    }
    const isEnclosed = (enclosureEnds[word.end - 1] ?? 0) > nextWord.start;
    if (isEnclosed) continue;

    const separator = text.slice(word.end, nextWord.start);
    const isAfterFirstWord = index === firstWordIndex;
    const boundary = findBoundary(language, { words, index, separator, isAfterFirstWord });
    if (boundary === null) continue;

    sentences.push(createTrimmedSpan(text, sentenceStart, word.end + boundary));
    sentenceStart = word.end + boundary;
    firstWordIndex = index + 1;
  }
  return sentences;
}
