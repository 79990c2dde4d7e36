import { describe, expect, it } from "vitest";
import { splitWords } from "./split-words";

const getWords = (language, text) => splitWords(language, text).map((word) => word.text);

describe("splitWords", () => {
  it("reports the offsets of each word", () => {
    expect(splitWords("la", "«Veni, vidi»")).toEqual([
      { text: "Veni", start: 1, end: 5 },
      { text: "vidi", start: 7, end: 11 },
    ]);
  });

  it.each([
    ["footnote marks", "legatos¹ ad(2) flumen* misit3", ["legatos", "ad", "flumen", "misit"]],
    ["section numbers", "[1] Gallia § 2 est 17a omnis", ["Gallia", "est", "omnis"]],
    ["dashes without spaces", "dux—ut aiunt–venit", ["dux", "ut", "aiunt", "venit"]],
    ["unusual spaces", "in\u00A0urbe\u2009est\tRoma", ["in", "urbe", "est", "Roma"]],
    ["a line-end hyphen", "castra muni-\r\nverunt", ["castra", "muni-\r\nverunt"]],
    ["a line number inside a word", "muni-\n5 verunt", ["muni-\n5 verunt"]],
    ["a hyphen before a flattened line break", "muni- verunt", ["muni- verunt"]],
    ["hyphens used as dashes", "dux -ut aiunt- venit", ["dux", "ut", "aiunt", "venit"]],
    ["a soft hyphen", "muni\u00ADverunt", ["muni\u00ADverunt"]],
    ["brackets inside a word", "ca[st]ra e<x>it co(n)sul", ["ca[st]ra", "e<x>it", "co(n)sul"]],
    ["brackets at the edge of a word", "[ca]stra ca<stra>", ["[ca]stra", "ca<stra>"]],
    ["brackets and daggers around words", "[et] <in> †urbe†", ["et", "in", "urbe"]],
    ["a parenthesis without a space", "venit(ut aiunt)", ["venit", "ut", "aiunt"]],
    ["single quotes", "dixit 'non' et ‘manu’", ["dixit", "non", "et", "manu"]],
    ["an apocope", "viden' hoc", ["viden'", "hoc"]],
    ["a prodelision", "magna'st", ["magna", "'st"]],
  ])("handles %s in Latin", (_, text, expected) => {
    expect(getWords("la", text)).toEqual(expected);
  });

  it.each([
    ["an elision", "ἀλλ᾽ ἐγώ", ["ἀλλ᾽", "ἐγώ"]],
    ["an elision without a space", "ἀλλ’ἐγώ δ’Ἀθηνᾶ", ["ἀλλ’", "ἐγώ", "δ’", "Ἀθηνᾶ"]],
    ["a combining elision mark", "ὑπ\u0313αὐτοῦ", ["ὑπ\u0313", "αὐτοῦ"]],
    ["an opening quote typed for an elision", "ἀλλ‘ ἐγώ", ["ἀλλ‘", "ἐγώ"]],
    ["an aphaeresis", "ὦ ’γαθέ, ποῦ 'στιν", ["ὦ", "’γαθέ", "ποῦ", "'στιν"]],
    ["an elision inside single quotes", "‘παρ’ ἐμοὶ μένε’", ["παρ’", "ἐμοὶ", "μένε"]],
    ["spacing breathings", "οἱ ῞Ελληνες καὶ ’Αθῆναι", ["οἱ", "῞Ελληνες", "καὶ", "’Αθῆναι"]],
    ["Greek punctuation", "μένε\u0387 τί\u037E", ["μένε", "τί"]],
    ["a page reference", "[327a] κατέβην", ["κατέβην"]],
  ])("handles %s in Greek", (_, text, expected) => {
    expect(getWords("grc", text)).toEqual(expected);
  });
});
