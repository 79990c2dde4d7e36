import { describe, expect, it } from "vitest";
import { splitSentences } from "./split-sentences";

const getSentences = (language, text) => splitSentences(language, text).map(({ text }) => text);

// In each case, "|" marks the expected boundaries.
function expectBoundaries(language, markedText) {
  const expected = markedText.split("|").map((sentence) => sentence.trim());
  expect(getSentences(language, markedText.replaceAll("|", ""))).toEqual(expected);
}

describe("splitSentences", () => {
  it.each([
    ["each terminator", "Veni.| Quis es?| Fuge!| Mane; tace: audi."],
    ["lower-case sentence starts", "hostes fugerunt.| nostri secuti sunt."],
    ["a missing space", "Hostes fugerunt.|Nostri vicerunt."],
    ["praenomina", "Ti. Gracchus, Sex. Roscius et M'. Curius aderant.| App. Claudius aberat."],
    ["praenomina in capitals", "CN. POMPEIVS VENIT.| Q. FABIVS ABIIT."],
    ["coordinated praenomina", "C. et L. Caesares venerunt."],
    ["the numeral sex", "Naves erant sex.| Caesar eas vidit."],
    ["a date", "Venit a. d. III Non. Dec. Romam.| Abiit prid. Id. Mart. mane."],
    ["a date with an ordinal's period", "Venit a.d. V. Kal. Apr. Romam."],
    ["a date at the end", "Venit Kal. Ian.| Tum abiit."],
    ["the answer non", "Venisti?| Non.| Marcus venit."],
    ["offices", "L. Pisone A. Gabinio coss. Helvetii profecti sunt."],
    ["a letter's heading", "Cicero Attico S. P. D.| Si vales, bene est."],
    ["an era", "Anno 44 a.C.n. Caesar occisus est."],
    ["a final numeral", "Naves erant X.| Caesar eas vidit."],
    ["a final numeral that is also a praenomen", "Equites erant C.| Omnes fugerunt."],
    ["a final numeral before a praenomen", "Naves erant X.| M. Antonius venit."],
    ["a distance", "Aberat milia passuum L.| Caesar properavit."],
    ["a chapter number", "XII. Flumen est Arar.| XIII. Hoc proelio facto abiit."],
    ["section numbers", "1. Gallia est divisa.| 2. Hi differunt.| [3] Horum pars est."],
    ["footnote marks", "Venit.¹| Vidit.(2)| Vicit.*| Abiit."],
    ["a period inside a number", "Habuit 10.000 Gallorum."],
    ["a quoted question", "«Quis es?» rogavit.| “Quid agis?” inquit Marcus."],
    ["a question without quotes", "Quid agis? inquit.| Nihil."],
    ["stops inside a short quotation", "Dixit: «Hostes adsunt. Quid agitis?».| Tacuerunt."],
    ["a stop before the closing quote", 'Dixit: "Venio."| "Mane!"| Abiit.'],
    ["spaced guillemets", "Dixit: « Venio. »| Abiit."],
    ["a parenthesis", "Caesar (quis nescit?) Gallos vicit."],
    ["an aside between dashes", "Caesar — quis nescit? — hostes vicit."],
    ["ellipses", "Quos ego... sed praestat tacere…| Tum abiit."],
    ["an omission", "Caesar [...] Gallos vicit.| (…) Tum abiit."],
    ["a blank line", "De bello\r\n\r\n|Gallia est\r\nomnis divisa."],
  ])("handles %s in Latin", (_, markedText) => {
    expectBoundaries("la", markedText);
  });

  it.each([
    ["both question marks", "τί λέγεις;| τίς εἶ\u037E| οὐκ οἶδα."],
    ["a raised dot", "μένομεν· νὺξ γάρ ἐστιν."],
    ["a quoted question", "«τί λέγεις;» ἔφη.| «οὐδέν.»| ὁ δὲ ἀπῆλθεν."],
    ["Plato's reporting formula", "πῶς λέγεις; ἦ δ’ ὅς.| τί δέ; ἦν δ’ ἐγώ."],
    ["speakers' labels", "ΣΩ. τί λέγεις;| ΚΡ. οὐδέν."],
  ])("handles %s in Greek", (_, markedText) => {
    expectBoundaries("grc", markedText);
  });

  it("splits a long speech into its sentences", () => {
    const speech = `«${"Hostes ad portas urbis nostrae venerunt. ".repeat(6).trim()}»`;
    expect(getSentences("la", speech)).toHaveLength(6);
  });

  it("finds no sentence in a text without words", () => {
    expect(getSentences("la", " 12. … ")).toEqual([]);
  });
});
