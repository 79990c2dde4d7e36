import { describe, expect, it } from "vitest";
import { parseClaim } from "../../../test/fixtures/claims";
import { checkClaims } from "../check/check-claims";
import { greekEngine } from "./engine";

/** Each line is a surface, lemma, part of speech, tag, function, and head counted from 1. */
function listContradictedWords(lines) {
  const claims = lines.split("\n").map((line) => {
    const fields = line.trim().split(" ");
    const [logicalFunction, head] = fields.splice(-2);
    const headIndex = head === "0" ? null : Number(head) - 1;
    return { ...parseClaim(fields.join(" ")), function: logicalFunction, headIndex };
  });
  const checks = checkClaims(greekEngine, claims);
  return claims.filter((_, index) => checks[index].objection).map(({ surface }) => surface);
}

describe("Greek constructions", () => {
  it.each([
    [
      "a participle and a late spelling",
      `Ἀλώπηξ ἀλώπηξ noun nom f sg soggetto 9
      λιμώττουσα λιμώττω verb part pres act nom f sg predicato 1
      ὡς ὡς conj subordinante 4
      ἐθεάσατο θεάομαι verb ind aor mid 3 sg predicato 9
      ἀπό ἀπό prep preposizione 7
      τινος τις adj gen f sg attributo 7
      ἀναδενδράδος ἀναδενδράς noun gen f sg moto_da_luogo 4
      βότρυας βότρυς noun acc m pl oggetto 4
      ἠβουλήθη βούλομαι verb ind aor pass 3 sg servile 0
      αὐτῶν αὐτός pron gen m pl retto 11
      περιγενέσθαι περιγίνομαι verb inf aor mid infinito_retto 9`,
    ],
    [
      "the schema attico",
      `Ὁ ὁ art nom m sg articolo 2
      μῦθος μῦθος noun nom m sg soggetto 3
      δηλοῖ δηλόω verb ind pres act 3 sg predicato 0
      ὅτι ὅτι conj subordinante 8
      τὰ ὁ art nom n pl articolo 6
      παθήματα πάθημα noun nom n pl soggetto 8
      μαθήματα μάθημα noun nom n pl nome_predicato 8
      γίνεται γίνομαι verb ind pres mp 3 sg copula 3`,
    ],
    [
      "a genitive absolute joined to a participle",
      `Ταῦτα οὗτος pron acc n pl oggetto 2
      ἀκούσας ἀκούω verb part aor act nom m sg predicato 7
      καὶ καί conj coordinante 6
      τῶν ὁ art gen m pl articolo 5
      πολεμίων πολέμιος noun gen m pl soggetto 6
      προσιόντων πρόσειμι verb part pres act gen m pl predicato 7
      ἀνεχώρησεν ἀναχωρέω verb ind aor act 3 sg predicato 0`,
    ],
    [
      "a plural participle with a collective",
      `Τὸ ὁ art nom n sg articolo 2
      στράτευμα στράτευμα noun nom n sg soggetto 3
      ἐπορίζετο πορίζω verb ind impf mp 3 sg predicato 0
      σῖτον σῖτος noun acc m sg oggetto 3
      κόπτοντες κόπτω verb part pres act nom m pl predicato 2
      τοὺς ὁ art acc m pl articolo 7
      βοῦς βοῦς noun acc m pl oggetto 5`,
    ],
    [
      "a plural relative after a collective",
      `Ἔπεμψε πέμπω verb ind aor act 3 sg predicato 0
      τὸ ὁ art acc n sg articolo 3
      ἱππικόν ἱππικόν noun acc n sg oggetto 1
      οἳ ὅς pron nom m pl soggetto 5
      ἐδίωξαν διώκω verb ind aor act 3 pl predicato 3
      σταδίους στάδιον noun acc m pl estensione 5
      δέκα δέκα num attributo 6`,
    ],
    [
      "the natural gender of a neuter noun",
      `Τέκνον τέκνον noun voc n sg vocazione 4
      φίλε φίλος adj voc m sg attributo 1
      τί τίς adv causa 4
      κλαίεις κλαίω verb ind pres act 2 sg predicato 0`,
    ],
    [
      "a nominative beside a vocative",
      `Ὦ ὦ interj particella 2
      ἄνδρες ἀνήρ noun voc m pl vocazione 5
      οἱ ὁ art nom m pl articolo 4
      παρόντες πάρειμι verb part pres act nom m pl attributo 2
      ἀκούσατέ ἀκούω verb imp aor act 2 pl predicato 0
      μου ἐγώ pron 1 gen sg retto 5`,
    ],
    [
      "χάριν as a preposition",
      `Ἡρακλῆς Ἡρακλῆς noun nom m sg soggetto 5
      δόξης δόξα noun gen f sg fine 5
      χάριν χάρις prep preposizione 2
      πολλὰ πολύς adj acc n pl oggetto 5
      ὑπέμεινε ὑπομένω verb ind aor act 3 sg predicato 0`,
    ],
    [
      "the local ἵνα",
      `Ἦλθον ἔρχομαι verb ind aor act 3 pl predicato 0
      ἵνα ἵνα conj subordinante 4
      ἡμεῖς ἐγώ pron 1 nom pl soggetto 4
      οἰκοῦμεν οἰκέω verb ind pres act 1 pl predicato 1`,
    ],
    [
      "an adjective with the force of an adverb",
      `Κῦρος Κῦρος noun nom m sg soggetto 2
      ἠφίει ἀφίημι verb ind impf act 3 sg predicato 0
      ἑκὼν ἑκών adj nom m sg modo 2
      τοὺς ὁ art acc m pl articolo 5
      αἰχμαλώτους αἰχμάλωτος noun acc m pl oggetto 2`,
    ],
    [
      "a predicate genitive",
      `Τοῦτο οὗτος pron nom n sg soggetto 4
      τῶν ὁ art gen n pl articolo 3
      αἰσχίστων αἰσχρός adj gen n pl sup nome_predicato 4
      ἐστίν εἰμί verb ind pres act 3 sg copula 0`,
    ],
    [
      "an article whose noun is understood",
      `Οἱ ὁ art nom m pl articolo 3
      περὶ περί prep preposizione 3
      Ἀλέξανδρον Ἀλέξανδρος noun acc m sg soggetto 7
      τὰ ὁ art acc n pl articolo 6
      τῆς ὁ art gen f sg articolo 6
      πόλεως πόλις noun gen f sg specificazione 7
      ἔπραττον πράσσω verb ind impf act 3 pl predicato 0`,
    ],
    [
      "ὡς with a number and ἐν with an owner",
      `Ἀπέθανον ἀποθνήσκω verb ind aor act 3 pl predicato 0
      ὡς ὡς prep preposizione 3
      διακόσιοι διακόσιοι num nom m pl soggetto 1
      ἐν ἐν prep preposizione 5
      Ἀσκληπιοῦ Ἀσκληπιός noun gen m sg stato_in_luogo 1`,
    ],
  ])("accepts %s", (_, lines) => {
    expect(listContradictedWords(lines)).toEqual([]);
  });

  it.each([
    [
      "a participle that has an agreeing reading",
      `ζῷα ζῷον noun acc n pl oggetto 0
      τρέχοντα τρέχω verb part pres act acc m sg predicato 1`,
      "τρέχοντα",
    ],
    [
      "a genitive of owner that can be an accusative",
      `εἰς εἰς prep preposizione 2
      Ἀθηναίας Ἀθηναῖος noun gen f sg moto_a_luogo 0`,
      "Ἀθηναίας",
    ],
    [
      "an attribute in another gender",
      `καλός καλός adj nom m sg attributo 2
      δῶρον δῶρον noun nom n sg soggetto 0`,
      "καλός",
    ],
  ])("contradicts %s", (_, lines, expected) => {
    expect(listContradictedWords(lines)).toEqual([expected]);
  });
});
