import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { LANGUAGES } from "../codes";
import { cleanPastedText, createLookupKey, cutText, splitSentences, splitWords } from ".";

const OPTIONS = { seed: 753, numRuns: 500 };
const WORDS = "Caesar venit C. Kal. XII ﬂumen vīllā λόγος ἀλλ’ ῞Ελλην τί Il della (Livio)".split(
  " ",
);
const SEPARATORS = [
  ..." .,;:!?…«»“”\"'’()[]<>-—*¹\n\t\u00A0\u00AD\u200B\u0313\u037E",
  "\r\n",
  "-\n",
  " 5 ",
];

const languageArbitrary = fc.constantFrom(...LANGUAGES);
const fragmentArbitrary = fc.oneof(
  fc.constantFrom(...WORDS),
  fc.constantFrom(...SEPARATORS),
  fc.constant(" "),
);
const passageArbitrary = fc.string({ unit: fragmentArbitrary, maxLength: 80, size: "max" });
const codeUnitArbitrary = fc.nat(0xffff).map((code) => String.fromCharCode(code));
const textArbitrary = fc.string({
  unit: fc.oneof({ arbitrary: fragmentArbitrary, weight: 5 }, codeUnitArbitrary),
  maxLength: 80,
  size: "max",
});

const removeWhitespace = (text) => text.replace(/\s/g, "");
const getLetters = (text) => text.normalize("NFKD").match(/\p{L}/gu) ?? [];
const joinSpans = (spans) => spans.map((span) => span.text).join("");

function assertProperty(arbitrary, predicate) {
  fc.assert(fc.property(languageArbitrary, arbitrary, predicate), OPTIONS);
}

describe("on random text", () => {
  it("sentences hold every character except whitespace", () => {
    assertProperty(textArbitrary, (language, tail) => {
      const text = `Roma ${tail}`;
      expect(removeWhitespace(joinSpans(splitSentences(language, text)))).toBe(
        removeWhitespace(text),
      );
    });
  });

  it("the words of the sentences hold every letter", () => {
    assertProperty(passageArbitrary, (language, text) => {
      const words = splitSentences(language, text).flatMap(({ text }) =>
        splitWords(language, text),
      );
      expect(getLetters(joinSpans(words))).toEqual(getLetters(text));
    });
  });

  it.each([splitWords, splitSentences])("the spans of %o are ordered slices", (split) => {
    assertProperty(textArbitrary, (language, text) => {
      let previousEnd = 0;
      for (const span of split(language, text)) {
        expect(span.start).toBeGreaterThanOrEqual(previousEnd);
        expect(text.slice(span.start, span.end)).toBe(span.text);
        previousEnd = span.end;
      }
    });
  });

  it("NFC and NFD give the same lookup key", () => {
    assertProperty(fc.constantFrom(...WORDS), (language, word) => {
      expect(createLookupKey(language, word.normalize("NFD"))).toBe(
        createLookupKey(language, word),
      );
    });
  });

  it("cleaning keeps every letter in the text or in an omitted line", () => {
    assertProperty(passageArbitrary, (_, pastedText) => {
      const { text, omittedLines } = cleanPastedText(pastedText);
      expect(getLetters(text + omittedLines.join("")).sort()).toEqual(
        getLetters(pastedText).sort(),
      );
    });
  });

  it("cleaning leaves no NUL or lone surrogate", () => {
    assertProperty(textArbitrary, (_, pastedText) => {
      expect(cleanPastedText(pastedText).text).not.toMatch(/[\0\p{Cs}]/u);
    });
  });

  it("cutting keeps every character in parts within the limit", () => {
    assertProperty(textArbitrary, (language, text) => {
      const parts = cutText(language, text, { minLength: 5, maxLength: 40 });
      expect(removeWhitespace(parts.join(""))).toBe(removeWhitespace(text));
      expect(parts.filter((part) => part.length > 40)).toEqual([]);
    });
  });
});
