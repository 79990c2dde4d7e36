import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { PARTS_OF_SPEECH, VERDICTS } from "../codes";
import { areFeaturesCompatible, formatTag } from "../tags";
import { findHeadwordEntries } from "./claimed-entries";
import { greekEngine } from "./engine";
import { inflectGreek } from "./inflect";
import { COMPOUND_VERBS } from "./lexicon/compound-verbs";
import { listEntries } from "./lexicon/lexicon";

const SEED = 20270108;
const compoundLemmas = COMPOUND_VERBS.trim().split(/\s+/);
const lexemes = [...listEntries(), ...compoundLemmas.flatMap(findHeadwordEntries)]
  .map(({ lexeme }) => lexeme)
  .filter(({ inflection }) => inflection);

describe("findReadings", () => {
  it.each([
    ["τοῦ", "ὁ gen m sg"],
    ["ἦν", "εἰμί ind impf act 3 sg"],
    ["λέγει", "λέγω ind pres act 3 sg"],
    ["ὅτι", "ὅτι "],
    ["ἄνθρωπός", "ἄνθρωπος nom m sg"],
    ["εἷς", "εἷς nom m sg"],
    ["τ’", "τε "],
    ["ὅθ’", "ὅτε "],
    ["παρεῖναι", "πάρειμι inf pres act"],
    ["εἰς", "εἰς "],
    ["Κρίτων", "Κρίτων nom m sg"],
  ])("puts the likeliest reading of %s first", (surface, expected) => {
    const [reading] = greekEngine.findReadings(surface);
    expect(`${reading.lemma} ${formatTag(reading)}`).toBe(expected);
  });
});

describe("needsParadigm", () => {
  it.each([
    ["ἀπέβαλε", false],
    ["συνεξέβαλε", true],
    ["ὄρτυξι", true],
  ])("for %s is %s", (surface, expected) => {
    expect(greekEngine.needsParadigm(surface)).toBe(expected);
  });
});

describe("the lexicon", () => {
  it("derives every listed compound", () => {
    const isDerived = (lemma) =>
      findHeadwordEntries(lemma).some(({ lexeme }) => lexeme.lemma === lemma);
    expect(compoundLemmas.filter((lemma) => !isDerived(lemma))).toEqual([]);
  });

  it("reads back and confirms every tabled form", () => {
    const lexemeIndex = fc.nat(lexemes.length - 1);
    const formIndexes = fc.array(fc.nat(), { minLength: 10, maxLength: 10 });
    const property = fc.property(fc.noBias(lexemeIndex), fc.noBias(formIndexes), (index, picks) => {
      const { lemma, pos, inflection } = lexemes[index];
      const forms = inflectGreek(JSON.parse(JSON.stringify(inflection)));
      for (const { stem, ending, features } of picks.map((pick) => forms[pick % forms.length])) {
        const surface = stem + ending;
        const isRead = greekEngine
          .findReadings(surface)
          .some((reading) => reading.lemma === lemma && areFeaturesCompatible(reading, features));
        expect(isRead, `${surface} from ${lemma}`).toBe(true);
        const { verdict } = greekEngine.checkForm({ surface, lemma, pos, ...features });
        expect(verdict, `${surface} from ${lemma}`).toBe("confirmed");
      }
    });
    fc.assert(property, { seed: SEED, numRuns: 200 });
  }, 30_000);
});

describe("checkForm", () => {
  it("gives a verdict and a usable table for any text", () => {
    const text = fc.string({ unit: fc.constantFrom(..."ἀάῶεηιουωςνμλπκτ’-, /[(h") });
    const pos = fc.constantFrom(...PARTS_OF_SPEECH);
    const property = fc.property(text, text, text, pos, (surface, lemma, rest, pos) => {
      const check = greekEngine.checkForm({ surface, lemma, pos, paradigm: `${lemma}, ${rest}` });
      expect(VERDICTS).toContain(check.verdict);
      const { inflection } = check.lexeme;
      expect(() => inflection && inflectGreek(inflection)).not.toThrow();
    });
    fc.assert(property, { seed: SEED, numRuns: 1000 });
  }, 30_000);
});
