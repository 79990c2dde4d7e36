import { describe, expect, it } from "vitest";
import { parseClaim } from "../../../test/fixtures/claims";
import { checkForm } from "./check-form";

/** `text` is the surface, lemma, part of speech and tag. */
function checkClaim(text, paradigm?) {
  return checkForm({ ...parseClaim(text), paradigm });
}

describe("checkForm", () => {
  it.each([
    ["a suppletive stem", "εἶδον ὁράω verb ind aor act 3 pl"],
    ["a medio-passive called passive", "λύεται λύω verb ind pres pass 3 sg"],
    ["a deponent's passive aorist called middle", "ἐβουλήθη βούλομαι verb ind aor mid 3 sg"],
    ["a middle lemma of an active verb", "ἐφάνη φαίνομαι verb ind aor pass 3 sg"],
    ["an active lemma of a deponent", "ἠνέσχετο ἀνέχω verb ind aor mid 3 sg"],
    ["an uncontracted middle lemma", "ἀφείλετο ἀφαιρέομαι verb ind aor mid 3 sg"],
    ["a contracted lemma", "ἐποίει ποιῶ verb ind impf act 3 sg"],
    ["the Attic ττ", "ἔπραττον πράττω verb ind impf act 3 pl"],
    ["the old ξυν-", "ξυνέβη συμβαίνω verb ind aor act 3 sg"],
    ["an augment contracted with πρό", "προὔλεγον προλέγω verb ind impf act 3 pl"],
    ["an unlisted compound", "συνεξέβαλον συνεκβάλλω verb ind aor act 3 pl"],
    ["εἶμι under ἔρχομαι", "ἀπιέναι ἀπέρχομαι verb inf pres act"],
    ["an adverb under its adjective", "κάλλιστα καλός adv sup"],
    ["an adverb's degree", "θᾶττον ταχέως adv comp"],
    ["an accented enclitic", "τίς τις pron nom m sg"],
    ["a word typed without diacritics", "ανθρωπω ἄνθρωπος noun dat m sg"],
    ["an intransitive aorist in -ην called active", "ἐχάρη χαίρω verb ind aor act 3 sg"],
    ["an imperative as an interjection", "ἄγε ἄγω interj"],
    ["a plural of another gender", "σῖτα σῖτος noun acc n pl"],
    ["an unknown regular verb", "κατεθοινήσατο καταθοινάω verb ind aor mid 3 sg"],
    ["an unknown noun", "ὄρτυξι ὄρτυξ noun dat m pl"],
    ["an unknown adjective", "ἀτενεστέρων ἀτενής adj gen m pl comp"],
  ])("confirms %s", (_, text) => {
    expect(checkClaim(text).verdict).toBe("confirmed");
  });

  it.each([
    ["a wrong case", "λόγου λόγος noun dat m sg", "form"],
    ["a wrong gender", "ὁδόν ὁδός noun acc m sg", "form"],
    ["a tense that only the accent excludes", "μενεῖ μένω verb ind pres act 3 sg", "form"],
    ["a middle aorist called passive", "ἐλύσατο λύω verb ind aor pass 3 sg", "form"],
    ["a relative called an article", "ἣ ὁ art nom f sg", "lemma"],
    ["the form of another verb", "ἔλαβον λείπω verb ind aor act 3 pl", "lemma"],
    ["a word that differs by its diacritics", "εἰς εἷς num nom m sg", "lemma"],
    ["an ending that cannot carry the claim", "ἔθορον θρῴσκω verb ind aor act 2 pl", "form"],
  ])("contradicts %s", (_, text, rule) => {
    expect(checkClaim(text)).toMatchObject({ verdict: "contradicted", rule });
  });

  it.each([
    ["a stem that cannot be known", "ἔθορον θρῴσκω verb ind aor act 3 pl"],
    ["a byform of a listed lemma", "σκοπεῖν σκοπάω verb inf pres act"],
    ["an augment before the prefix", "ἠφίει ἀφίημι verb ind impf act 3 sg"],
    ["a late ending on a suppletive stem", "ἤλθαμεν ἔρχομαι verb ind aor act 1 pl"],
    ["a comparative under another positive", "ἥττους μικρός adj nom m pl comp"],
    ["an aorist that another verb supplies", "ἐπάταξε τύπτω verb ind aor act 3 sg"],
    ["οἶδα called a present", "οἶδα οἶδα verb ind pres act 1 sg"],
    ["a nominative for a vocative", "φίλος φίλος noun voc m sg"],
    ["a feminine in -ος", "βέβαιος βέβαιος adj nom f sg"],
    ["an article accented by an enclitic", "οἵ ὁ art nom m pl"],
    ["a dialect form", "χώρης χώρα noun gen f sg"],
    ["an indeclinable name", "Ἀβραάμ Ἀβραάμ noun gen m sg"],
  ])("leaves unchecked %s", (_, text) => {
    expect(checkClaim(text).verdict).toBe("unchecked");
  });

  it("confirms an irregular stem from the claimed paradigm", () => {
    const check = checkClaim("θορεῖν θρῴσκω verb inf aor act", "θρῴσκω, θοροῦμαι, ἔθορον");
    expect(check).toMatchObject({ verdict: "confirmed", lexeme: { paradigmSource: "model" } });
  });

  it("prefers the lexicon's paradigm to the claimed one", () => {
    const { lexeme } = checkClaim("ἀπέβαλε ἀποβάλλω verb ind aor act 3 sg", "ἀποβάλλω, ἀποβάλσω");
    expect(lexeme.paradigm).toBe("ἀποβάλλω, ἀποβαλῶ, ἀπέβαλον, ἀποβέβληκα, ἀποβέβλημαι, ἀπεβλήθην");
  });

  it("gives a guessed inflection no table", () => {
    expect(checkClaim("ὄρτυξι ὄρτυξ noun dat m pl").lexeme.inflection).toBeUndefined();
  });

  it.each(["NFC", "NFD"])("finds the ending of a surface in %s", (normalization) => {
    const surface = "ἐτιμῶμεν".normalize(normalization);
    const { endingStart } = checkClaim(`${surface} τιμάω verb ind impf act 1 pl`);
    expect(surface.slice(endingStart).normalize("NFC")).toBe("ῶμεν");
  });

  it.each([
    ["ἀλλ᾽ ἀλλά conj", "ἀλλά"],
    ["ἄλλ’ ἄλλος pron acc n pl", "ἄλλα"],
    ["δʼ δέ particle", "δέ"],
    ["ἐφ' ἐπί prep", "ἐπί"],
    ["ἀνθ’ ἀντί prep", "ἀντί"],
    ["θ’ τε conj", "τε"],
    ["πόλλ’ πολύς adj acc n pl", "πολλά"],
    ["νύχθ’ νύξ noun acc f sg", "νύκτα"],
    ["ἔσθ’ εἰμί verb ind pres act 3 sg", "ἔστι"],
    ["γένοιτ’ γίγνομαι verb opt aor mid 3 sg", "γένοιτο"],
    ["βούλεσθ’ βούλομαι verb ind pres mp 2 pl", "βούλεσθε"],
  ])("restores the elided %s", (text, fullForm) => {
    expect(checkClaim(text)).toMatchObject({ verdict: "confirmed", fullForm });
  });
});
