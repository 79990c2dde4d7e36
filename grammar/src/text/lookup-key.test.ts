import { describe, expect, it } from "vitest";
import { createLookupKey } from "./lookup-key";

describe("createLookupKey in Latin", () => {
  it.each([
    ["j and v", "Juvenis", "iuuenis"],
    ["inscriptional capitals", "POPVLVSQVE", "populusque"],
    ["macrons and breves", "dēfendĕre", "defendere"],
    ["combining macrons", "vi\u0304lla\u0304", "uilla"],
    ["stress accents", "Dóminùs", "dominus"],
    ["a diaeresis", "poëta", "poeta"],
    ["the ligature æ with an accent", "Cǽsar", "caesar"],
    ["the ligature œ", "PRŒLIUM", "proelium"],
    ["a typographic ligature", "ﬂumen", "flumen"],
    ["a long s", "ſenatus", "senatus"],
    ["a line-end hyphen", "muni-\r\nverunt", "muniuerunt"],
    ["invisible characters", "mu\u00ADni\u200Bvit", "muniuit"],
    ["editorial brackets", "ca[st]ra", "castra"],
    ["a Greek omicron and a Cyrillic a", "R\u03BFm\u0430", "roma"],
  ])("normalizes %s", (_, word, expected) => {
    expect(createLookupKey("la", word)).toBe(expected);
  });
});

describe("createLookupKey in Greek", () => {
  it.each([
    ["an oxia", "λ\u1F79γος", "λόγος"],
    ["NFD", "ᾠδῇ".normalize("NFD"), "ᾠδῇ"],
    ["an accent typed before the breathing", "α\u0301\u0313νδρα", "ἄνδρα"],
    ["a tilde for the circumflex", "τω\u0303ν", "τῶν"],
    ["a grave", "ἀγαθὸς", "ἀγαθός"],
    ["an enclitic's accent after an acute", "ἄνθρωπός", "ἄνθρωπος"],
    ["an enclitic's accent after a circumflex", "δῶρόν", "δῶρον"],
    ["length marks", "χώρᾱ", "χώρα"],
    ["the micro sign and a Latin o", "νόµoς", "νόμος"],
    ["a Latin capital", "Kῦρος", "κῦρος"],
    ["variant letter shapes", "ϑεόϕιλος", "θεόφιλος"],
    ["lunate sigmas", "Ϲοφὸϲ", "σοφός"],
    ["a medial sigma at the end", "λόγοσ", "λόγος"],
    ["a final sigma in the middle", "προςφέρω", "προσφέρω"],
    ["capitals", "ΛΟΓΟΣ", "λογος"],
    ["a spacing smooth breathing", "\u1FBFΑθῆναι", "ἀθῆναι"],
    ["a spacing rough breathing with an acute", "\u1FDEΕλληνες", "ἕλληνες"],
    ["a quotation mark for a rough breathing", "‘Ρόδος", "ῥόδος"],
    ["an apostrophe for a smooth breathing", "’Αθῆναι", "ἀθῆναι"],
    ["breathings on a double rho", "Πύῤῥος", "πύρρος"],
    ["a final iota adscript", "λόγωι", "λόγῳ"],
    ["an iota adscript after a capital", "Ἅιδης", "ᾅδης"],
    ["an aphaeresis mark", "\u1FBDγαθέ", "’γαθέ"],
    ["a breathing on a final rho", "παῤ", "παρ’"],
  ])("normalizes %s", (_, word, expected) => {
    expect(createLookupKey("grc", word)).toBe(expected);
  });

  it.each([..."'’\u02BC\u1FBD\u1FBF\u00B4\u0384", "\u0313"])("reads %j as an elision", (mark) => {
    expect(createLookupKey("grc", `ἀλλ${mark}`)).toBe("ἀλλ’");
  });

  it.each(["εἷς", "εἰς", "ἥ", "ᾗ", "πρωί", "προϊέναι", "αἰτία", "ἀΐδιος"])("keeps %s", (word) => {
    expect(createLookupKey("grc", word)).toBe(word);
  });
});
