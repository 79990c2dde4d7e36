import fc from "fast-check";
import { expect, test } from "vitest";
import { latinEngine } from "../latin/engine";
import { LOGICAL_FUNCTIONS } from "../syntax-terms";
import { formatTag, parseTag } from "../tags";
import { checkClaims } from "./check-claims";

/** Each word is "surface lemma function headIndex pos features…"; semicolons separate the words. */
function parseClaims(sentence) {
  return sentence.split(";").map((word) => {
    const [surface, lemma, role, head, pos, ...codes] = word.trim().split(" ");
    return {
      surface,
      lemma,
      pos,
      function: role,
      headIndex: head === "-" ? null : Number(head),
      ...parseTag(codes.join(" ")),
    };
  });
}

function checkText(sentence) {
  return checkClaims(latinEngine, parseClaims(sentence));
}

function listObjections(sentence) {
  const claims = parseClaims(sentence);
  return checkClaims(latinEngine, claims).flatMap(({ objection }, index) =>
    objection ? `${claims[index].surface}: ${objection.rule}` : [],
  );
}

test.each([
  ["silva: preposition", "in in preposizione 1 prep; silva silva stato_in_luogo - noun nom f sg"],
  ["magna: agreement", "magna magnus attributo 1 adj nom f sg; voce vox modo - noun abl f sg"],
  [
    "milites: subject_verb",
    "milites miles soggetto 1 noun acc m pl; pugnant pugno predicato - verb ind pres act 3 pl",
  ],
  [
    "magistratus: subject_verb",
    "magistratus magistratus soggetto 1 noun nom m sg; pugnant pugno predicato - verb ind pres act 3 pl",
  ],
  [
    "fecerit: conjunction",
    "quin quin subordinante 1 conj; fecerit facio predicato - verb ind futperf act 3 sg",
  ],
  ["puellae: function", "puellae puella termine - noun gen f sg"],
  [
    "gladio: function",
    "gladio gladius retto 1 noun dat m sg; utitur utor predicato - verb ind pres dep 3 sg",
  ],
  [
    "capta: subject_verb",
    "capta capio predicato - verb part perf pass nom f sg; sunt sum predicato 0 verb ind pres act 3 pl",
  ],
  [
    "quibus: agreement",
    "urbes urbs soggetto - noun nom f pl; quibus qui termine 2 pron dat m pl; dedi do predicato 0 verb ind perf act 1 sg",
  ],
  [
    "ferro: agreement",
    "igne ignis causa - noun abl m sg; et et coordinante 2 conj; ferro ferrum causa 0 noun dat n sg",
  ],
])("objects only to the word at fault in %s", (expected, sentence) => {
  expect(listObjections(sentence)).toEqual([expected]);
});

test("an impossible form raises no objection to the word that it agrees with", () => {
  expect(
    listObjections("magna magnus attributo 1 adj abl f sg; voce vox modo - noun nom f sg"),
  ).toEqual(["voce: form"]);
});

test.each([
  [
    "an ablativo assoluto",
    "urbe urbs soggetto 1 noun abl f sg; capta capio predicato 2 verb part perf pass abl f sg; rediit redeo predicato - verb ind perf act 3 sg",
  ],
  [
    "the subject of an infinitive",
    "te tu soggetto 1 pron acc sg; venire venio predicato 2 verb inf pres act; scio scio predicato - verb ind pres act 1 sg",
  ],
  [
    "two subjects",
    "pater pater soggetto 3 noun nom m sg; et et coordinante 2 conj; ego ego soggetto 3 pron nom sg; valemus valeo predicato - verb ind pres act 1 pl",
  ],
  [
    "a collective subject",
    "pars pars soggetto 1 noun nom f sg; fugerunt fugio predicato - verb ind perf act 3 pl",
  ],
  [
    "an attribute of a locative",
    "domi domus stato_in_luogo - noun loc f sg; meae meus attributo 0 adj gen f sg",
  ],
  [
    "a shared preposition",
    "per per preposizione 1 prep; vim vis mezzo 4 noun acc f sg; et et coordinante 3 conj; dolum dolus mezzo 4 noun acc m sg; vicit vinco predicato - verb ind perf act 3 sg",
  ],
  [
    "a compound verb in a relative clause",
    "urbem urbs oggetto - noun acc f sg; quae qui soggetto 2 pron nom f sg; capta capio predicato 0 verb part perf pass nom f sg; est sum predicato 2 verb ind pres act 3 sg",
  ],
  [
    "a clause with sum under a participle",
    "missi mitto predicato - verb part perf pass nom m pl; cum cum subordinante 2 conj; esset sum predicato 0 verb subj impf act 3 sg",
  ],
  [
    "a verbless ablativo assoluto",
    "Hannibale Hannibal soggetto 3 noun abl m sg; duce dux predicativo_soggetto 3 noun abl m sg; Poeni Poeni soggetto 3 noun nom m pl; vicerunt vinco predicato - verb ind perf act 3 pl",
  ],
  [
    "milia as the plural of mille, with agreement by sense",
    "duo duo attributo 1 num nom n pl; milia mille soggetto 3 num nom n pl; hostium hostis partitivo 1 noun gen m pl; capti capio predicato - verb part perf pass nom m pl; sunt sum predicato 3 verb ind pres act 3 pl",
  ],
  [
    "a plural predicate adjective of a collective",
    "pars pars soggetto 2 noun nom f sg; incolumes incolumis predicativo_soggetto 2 adj nom m pl; redierunt redeo predicato - verb ind perf act 3 pl",
  ],
  [
    "a plural relative after a collective",
    "equitatum equitatus oggetto 1 noun acc m sg; praemittit praemitto predicato - verb ind pres act 3 sg; qui qui soggetto 3 pron nom m pl; videant video predicato 0 verb subj pres act 3 pl",
  ],
  [
    "a relative attracted to its predicate noun",
    "Thebae Thebae soggetto - noun nom f pl; quod qui soggetto 3 pron nom n sg; caput caput nome_predicato 3 noun nom n sg; est sum copula 0 verb ind pres act 3 sg",
  ],
  [
    "the object of a gerundive",
    "urbis urbs oggetto 1 noun gen f sg; capiendae capio predicato 3 verb gerundive gen f sg; causa causa preposizione 1 prep; venit venio predicato - verb ind perf act 3 sg",
  ],
  [
    "videor as a deponent",
    "mihi ego termine 1 pron dat sg; videris videor predicato - verb ind pres dep 2 sg; errare erro infinito_retto 1 verb inf pres act",
  ],
  [
    "a genitive and an ablative of quality",
    "vir vir soggetto 1 noun nom m sg; erat sum copula - verb ind impf act 3 sg; magni magnus attributo 3 adj gen n sg; ingenii ingenium qualita 1 noun gen n sg; et et coordinante 6 conj; summa summus attributo 6 adj abl f sg; virtute virtus qualita 1 noun abl f sg",
  ],
  [
    "a plural verb after a subject with companions",
    "dux dux soggetto 3 noun nom m sg; cum cum preposizione 2 prep; principibus princeps compagnia 3 noun abl m pl; capiuntur capio predicato - verb ind pres pass 3 pl",
  ],
  [
    "a name as the subject of a first person",
    "Themistocles Themistocles soggetto 1 noun nom m sg; veni venio predicato - verb ind perf act 1 sg; ad ad preposizione 3 prep; te tu moto_a_luogo 1 pron acc sg",
  ],
])("accepts %s", (_, sentence) => {
  expect(listObjections(sentence)).toEqual([]);
});

test("an ambiguous form lists its other readings and what decides", () => {
  const [, check] = checkText(
    "in in preposizione 1 prep; silva silva stato_in_luogo - noun abl f sg",
  );
  expect(check.otherReadings.map(formatTag)).toEqual(["nom f sg", "voc f sg"]);
  expect(check.decidedBy).toEqual({ rule: "preposition", tokenIndex: 0 });
});

test.each([
  "castra castra oggetto - noun acc n pl",
  "suam suus attributo - adj acc f sg",
  "eris sum predicato - verb ind fut act 2 sg",
])("no marginal word is offered as another reading of %s", (word) => {
  const [{ otherReadings, lexeme }] = checkText(word);
  expect(otherReadings.filter(({ lemma }) => lemma !== lexeme.lemma)).toEqual([]);
});

test("a common word is offered as another reading", () => {
  const [{ otherReadings }] = checkText("legis lex specificazione - noun gen f sg");
  expect(otherReadings.map(({ lemma }) => lemma)).toEqual(["lego"]);
});

test("other readings that differ only in gender are merged", () => {
  const [check] = checkText("omnibus omnis termine - adj dat m pl");
  expect(check.otherReadings).toEqual([{ lemma: "omnis", pos: "adj", case: "abl", number: "pl" }]);
});

test("a contradicted word lists its possible readings", () => {
  const [check] = checkText("militum miles oggetto - noun acc m sg");
  expect(check.otherReadings.map(formatTag)).toEqual(["gen m pl"]);
});

test("any heads and functions, cyclic or out of range, give one result a word", () => {
  const claims = parseClaims(
    "in in x - prep; urbe urbs x - noun abl f sg; quae qui x - pron nom f sg; capta capio x - verb part perf pass nom f sg; est sum x - verb ind pres act 3 sg; et et x - conj",
  );
  const link = fc.record({
    headIndex: fc.integer({ min: -1, max: claims.length }),
    function: fc.constantFrom(...LOGICAL_FUNCTIONS),
  });
  const property = fc.property(fc.tuple(...claims.map(() => link)), (links) => {
    expect(
      checkClaims(
        latinEngine,
        claims.map((claim, index) => ({ ...claim, ...links[index] })),
      ),
    ).toHaveLength(claims.length);
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});
