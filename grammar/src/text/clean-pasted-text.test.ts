import { describe, expect, it } from "vitest";
import { cleanPastedText } from "./clean-pasted-text";

describe("cleanPastedText", () => {
  it.each([
    ["PDF line breaks", "Milites castra\r\nmuni-\r\nverunt."],
    ["a hyphen before a flattened line break", "Milites castra muni- verunt."],
    ["a page break inside a word", "Milites castra muni-\n\n- 124 -\n\nverunt."],
    ["soft hyphens", "Mili\u00ADtes castra muni\u00AD\nverunt."],
    ["unusual spaces", "\uFEFF Milites\u00A0 castra\t\u200Bmuniverunt. "],
    ["unstorable characters", "Milites\0 castra\uD800 muniverunt."],
    ["footnote marks", "Milites¹ castra (2) muniverunt3.*"],
    ["a bracketed section number", "[1] Milites castra muniverunt."],
    ["a nested section number", "1.2.3 Milites castra muniverunt."],
    ["line numbers", "Milites\n5 castra 10\nmuniverunt."],
  ])("removes %s", (_, pastedText) => {
    expect(cleanPastedText(pastedText).text).toBe("Milites castra muniverunt.");
  });

  it.each([
    ["a year", "Roma anno 753 a.C.n. condita est."],
    ["hyphens used as dashes", "Caesar -ut aiunt- venit."],
    ["paragraphs", "Caesar venit.\n\nHostes fugerunt."],
    ["a Latin first sentence of vowel endings", "Salve, Marce!\n\nQuid agis?"],
    ["an Italian text", "Il lupo e l'agnello vennero allo stesso ruscello."],
    [
      "the lines of verse",
      "Ad rivum eundem lupus et agnus venerant,\nsiti compulsi. Superior stabat lupus,\nlongeque inferior agnus.",
    ],
  ])("keeps %s", (_, pastedText) => {
    expect(cleanPastedText(pastedText).text).toBe(pastedText);
  });

  it("removes the numbers of exercise sentences", () => {
    expect(cleanPastedText("1. Puella cantat. 2. Nauta navigat. 3) Dea ridet.").text).toBe(
      "Puella cantat. Nauta navigat. Dea ridet.",
    );
  });

  it("sets apart the title, introduction, credit and notes", () => {
    const lines = [
      "124. Il ponte sul Reno",
      "Cesare decide di passare il fiume con le sue",
      "legioni.",
      "Caesar Rhenum transire decreverat¹.",
      "(da Cesare)",
      "1. È il piuccheperfetto di decerno.",
    ];
    expect(cleanPastedText(lines.join("\n"))).toEqual({
      text: "Caesar Rhenum transire decreverat.",
      title: "Il ponte sul Reno",
      author: "Cesare",
      omittedLines: lines.filter((_, index) => index !== 3),
    });
  });

  it.each(["Versione 12", "Es. n. 3 pag. 45\n", "Traduci la seguente versione."])(
    "finds the title under the assignment %j",
    (assignment) => {
      const pastedText = `${assignment}\nLa morte di Epaminonda\nEpaminondas vicit.`;
      expect(cleanPastedText(pastedText)).toMatchObject({
        text: "Epaminondas vicit.",
        title: "La morte di Epaminonda",
      });
    },
  );

  it.each(["Traduci le seguenti frasi.", "Traduci le frasi e sottolinea\ntutti i verbi."])(
    "does not take the instruction %j for a title",
    (instruction) => {
      expect(cleanPastedText(`${instruction}\n1. Puella cantat.`)).toMatchObject({
        text: "Puella cantat.",
        title: "",
      });
    },
  );

  it("takes a line in Latin script above Greek as the title", () => {
    expect(cleanPastedText("Ciro giovane\nὁ Κῦρος ἦλθεν.").title).toBe("Ciro giovane");
  });

  it("finds a credit at the end of the last line", () => {
    expect(cleanPastedText("Errare humanum est. (Seneca, Epistole 1)")).toMatchObject({
      text: "Errare humanum est.",
      author: "Seneca",
    });
  });

  it("does not take a Latin ablative for a credit", () => {
    expect(cleanPastedText("Coniuratio detecta est a\nCicerone.").author).toBe("");
  });
});
