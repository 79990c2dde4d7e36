import fc from "fast-check";
import { expect, test } from "vitest";
import { checkSentence, findLexeme } from "../analysis";
import { describeInflection, inflect } from "../inflection";
import { formatTag } from "../tags";
import { LEXICON } from "./lexicon/lexicon";
import { listStems } from "./stems";

function getLexeme(lemma, pos) {
  return findLexeme("la", { surface: lemma, lemma, pos })!;
}

function getCell(lemma, pos, tag) {
  return inflect("la", getLexeme(lemma, pos).inflection!)
    .filter(({ features }) =>
      tag.split(" ").every((code) => formatTag(features).split(" ").includes(code)),
    )
    .map(({ stem, ending }) => stem + ending)
    .join(", ");
}

test.each([
  ["rosa", "noun", "gen pl", "rosarum"],
  ["dea", "noun", "dat pl", "deabus"],
  ["Aeneas", "noun", "acc sg", "Aeneam, Aenean"],
  ["filius", "noun", "voc sg", "fili"],
  ["ager", "noun", "voc sg", "ager"],
  ["pater", "noun", "gen pl", "patrum"],
  ["urbs", "noun", "gen pl", "urbium"],
  ["canis", "noun", "gen pl", "canum"],
  ["mare", "noun", "abl sg", "mari"],
  ["domus", "noun", "loc sg", "domi"],
  ["cornu", "noun", "nom pl", "cornua"],
  ["dies", "noun", "gen pl", "dierum"],
  ["acer", "adj", "nom m sg sup", "acerrimus"],
  ["facilis", "adj", "nom m sg sup", "facillimus"],
  ["bonus", "adj", "nom n sg comp", "melius"],
  ["multus", "adj", "gen m pl comp", "plurium"],
  ["vetus", "adj", "nom n pl pos", "vetera"],
  ["idem", "pron", "acc m sg", "eundem"],
  ["uterque", "pron", "gen f sg", "utriusque"],
  ["duo", "num", "dat f pl", "duabus"],
  ["laudo", "verb", "ind perf act 3 pl", "laudaverunt"],
  ["moneo", "verb", "subj impf pass 2 sg", "monereris"],
  ["mitto", "verb", "ind plup pass 1 pl", "missi eramus"],
  ["capio", "verb", "ind fut act 3 pl", "capient"],
  ["reduco", "verb", "imp pres act 2 sg", "reduc"],
  ["hortor", "verb", "ind pres 1 sg", "hortor"],
  ["audeo", "verb", "ind perf 3 sg", "ausus est"],
  ["morior", "verb", "part fut nom m sg", "moriturus"],
  ["prosum", "verb", "ind pres 3 sg", "prodest"],
  ["redeo", "verb", "inf perf", "redisse"],
  ["fio", "verb", "inf pres", "fieri"],
  ["nolo", "verb", "ind pres 3 sg", "non vult"],
  ["laudo", "verb", "inf fut pass", "laudatum iri"],
  ["hortor", "verb", "inf fut", "hortaturum esse"],
  ["sum", "verb", "inf fut", "futurum esse, fore"],
  ["desum", "verb", "inf fut", "defuturum esse"],
  ["patefacio", "verb", "imp pres act 2 sg", "patefac"],
  ["revertor", "verb", "ind perf act 3 sg", "revertit"],
  ["orior", "verb", "imp pres 2 sg", "orere"],
  ["seco", "verb", "part fut nom m sg", "secaturus"],
  ["spes", "noun", "acc pl", "spes"],
  ["quercus", "noun", "dat pl", "quercubus"],
  ["Dareus", "noun", "acc sg", "Dareum"],
  ["Orpheus", "noun", "voc sg", "Orpheu"],
  ["Ephesus", "noun", "loc sg", "Ephesi"],
  ["senex", "adj", "abl m sg pos", "sene"],
  ["iuvenis", "adj", "nom m sg comp", "iunior"],
  ["tristis", "adj", "nom m sg comp", "tristior"],
  ["benevolus", "adj", "nom m sg sup", "benevolentissimus"],
  ["dives", "adj", "nom n pl pos", "ditia"],
])("the table of %s (%s) has %s: %s", (lemma, pos, tag, expected) => {
  expect(getCell(lemma, pos, tag)).toBe(expected);
});

test.each([
  ["castra", "noun", "sg"],
  ["Roma", "noun", "pl"],
  ["rosa", "noun", "loc"],
  ["meus", "adj", "comp"],
  ["venio", "verb", "pass"],
  ["facio", "verb", "pres pass"],
  ["licet", "verb", "1"],
  ["odi", "verb", "pres"],
  ["patefacio", "verb", "pres pass"],
  ["persuadeo", "verb", "pass"],
  ["senesco", "verb", "pass"],
  ["morior", "verb", "supine"],
  ["morior", "verb", "gerundive"],
  ["pudet", "verb", "inf fut"],
  ["lux", "noun", "gen pl"],
  ["aurum", "noun", "pl"],
  ["ops", "noun", "nom sg"],
  ["arduus", "adj", "comp"],
  ["memor", "adj", "nom n pl"],
])("the table of %s (%s) has no %s", (lemma, pos, tag) => {
  expect(getCell(lemma, pos, tag)).toBe("");
});

test.each([
  ["mitto", "verb", "mitto, -is, misi, missum, -ĕre"],
  ["moneo", "verb", "moneo, -es, monui, monitum, -ēre"],
  ["occurro", "verb", "occurro, -is, occurri, occursum, -ĕre"],
  ["proficiscor", "verb", "proficiscor, -ĕris, profectus sum, proficisci"],
  ["adfero", "verb", "affero, affers, attuli, allatum, afferre"],
  ["jubeo", "verb", "iubeo, -es, iussi, iussum, -ēre"],
  ["miles", "noun", "miles, militis, m."],
  ["fortis", "adj", "fortis, -e"],
  ["diffundo", "verb", "diffundo, -is, diffudi, diffusum, -ĕre"],
  ["eicio", "verb", "eicio, -is, eieci, eiectum, -ĕre"],
  ["interimo", "verb", "interimo, -is, interemi, interemptum, -ĕre"],
  ["pungo", "verb", "pungo, -is, pupugi, punctum, -ĕre"],
  ["occumbo", "verb", "occumbo, -is, occubui, occubitum, -ĕre"],
  ["existo", "verb", "exsisto, -is, exstiti, -ĕre"],
  ["aquila", "noun", "aquila, -ae, f."],
  ["Cyprus", "noun", "Cyprus, -i, f."],
  ["Senones", "noun", "Senones, -um, m. pl."],
  ["proximus", "adj", "propior, propius"],
  ["breviter", "adv", "breviter, brevius, brevissime"],
])("%s (%s) is cited as %s", (lemma, pos, expected) => {
  expect(getLexeme(lemma, pos).paradigm).toBe(expected);
});

test("the description names the conjugation and the lemma's kind", () => {
  expect(describeInflection("la", getLexeme("hortor", "verb").inflection!)).toBe(
    "I coniugazione, deponente",
  );
});

test("every common noun, adjective and verb has a table or is indeclinable", () => {
  const paradigms = LEXICON.filter(
    ({ lexeme, rank }) => rank <= 3 && ["noun", "adj", "pron", "verb"].includes(lexeme.pos),
  )
    .filter(({ lexeme }) => !lexeme.paradigm.includes("indecl."))
    .filter(({ lexeme }) => !lexeme.inflection || listStems(lexeme.inflection).length === 0)
    .map(({ lexeme }) => lexeme.paradigm);
  expect(paradigms).toEqual([]);
});

test.each([
  ["commonest", LEXICON.filter(({ rank }) => rank <= 1)],
  ["other", LEXICON.filter(({ rank }) => rank > 1)],
])("every tabled form of the %s words is confirmed with its features", (_, entries) => {
  const lexemes = entries.map(({ lexeme }) => lexeme).filter(({ inflection }) => inflection);
  const property = fc.property(fc.nat(lexemes.length - 1), (index) => {
    const { lemma, pos, inflection } = lexemes[index];
    const claims = inflect("la", inflection!).map(({ stem, ending, features }) => ({
      surface: stem + ending,
      lemma,
      pos,
      ...features,
    }));
    const checks = checkSentence("la", claims);
    expect(claims.filter((_, formIndex) => checks[formIndex].verdict !== "confirmed")).toEqual([]);
  });
  fc.assert(property, { seed: 3, numRuns: 200 });
});

test("the rare form of a text brings its missing series into the table", () => {
  const forms = inflect("la", getLexeme("pugno", "verb").inflection!, "pugnata");
  expect(forms.map(({ stem, ending }) => stem + ending)).toEqual(
    expect.arrayContaining(["pugnata", "pugnatorum"]),
  );
});
