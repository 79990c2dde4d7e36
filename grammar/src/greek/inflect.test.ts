import { describe, expect, it } from "vitest";
import { areFeaturesCompatible, parseTag } from "../tags";
import { checkForm } from "./check-form";
import { findHeadwordEntries } from "./claimed-entries";
import { describeGreekInflection, inflectGreek } from "./inflect";

const getInflection = (lemma) => findHeadwordEntries(lemma)[0].lexeme.inflection;

function listForms(inflection, tag, attestedForm?) {
  return inflectGreek(inflection, attestedForm)
    .filter(({ features }) => areFeaturesCompatible(features, parseTag(tag)))
    .map(({ stem, ending }) => stem + ending);
}

function parseModelInflection(pos, paradigm) {
  const lemma = paradigm.split(",")[0];
  return checkForm({ surface: lemma, lemma, pos, paradigm }).lexeme.inflection;
}

describe("the table of a noun or adjective", () => {
  it.each([
    ["τιμή", "sg", "τιμή τιμῆς τιμῇ τιμήν τιμή"],
    ["χώρα", "pl", "χῶραι χωρῶν χώραις χώρας χῶραι"],
    ["θάλασσα", "sg", "θάλασσα θαλάσσης θαλάσσῃ θάλασσαν θάλασσα"],
    ["πολίτης", "sg", "πολίτης πολίτου πολίτῃ πολίτην πολῖτα"],
    ["ἄνθρωπος", "pl", "ἄνθρωποι ἀνθρώπων ἀνθρώποις ἀνθρώπους ἄνθρωποι"],
    ["δῶρον", "du", "δώρω δώροιν δώροιν δώρω δώρω"],
    ["νοῦς", "sg", "νοῦς νοῦ νῷ νοῦν νοῦ"],
    ["νεώς", "sg", "νεώς νεώ νεῴ νεών νεώς"],
    ["νύξ", "pl", "νύκτες νυκτῶν νυξί νυξίν νύκτας νύκτες"],
    ["παῖς", "pl", "παῖδες παίδων παισί παισίν παῖδας παῖδες"],
    ["γέρων", "pl", "γέροντες γερόντων γέρουσι γέρουσιν γέροντας γέροντες"],
    ["χάρις", "sg", "χάρις χάριτος χάριτι χάριν χάρι"],
    ["ἀνήρ", "sg", "ἀνήρ ἀνδρός ἀνδρί ἄνδρα ἄνερ"],
    ["γυνή", "sg", "γυνή γυναικός γυναικί γυναῖκα γύναι"],
    ["μήτηρ", "sg", "μήτηρ μητρός μητρί μητέρα μῆτερ"],
    ["Περικλῆς", "sg", "Περικλῆς Περικλέους Περικλεῖ Περικλέα Περίκλεις"],
    ["πόλις", "sg", "πόλις πόλεως πόλει πόλιν πόλι"],
    ["μῦς", "sg", "μῦς μυός μυΐ μῦν μῦ"],
    ["δίκαιος", "f pl pos", "δίκαιαι δικαίων δικαίαις δικαίας δίκαιαι"],
    ["εὐδαίμων", "n sg pos", "εὔδαιμον εὐδαίμονος εὐδαίμονι εὔδαιμον εὔδαιμον"],
    ["ἥμισυς", "f sg", "ἡμίσεια ἡμισείας ἡμισείᾳ ἡμίσειαν ἡμίσεια"],
    ["ἄκων", "m pl pos", "ἄκοντες ἀκόντων ἄκουσι ἄκουσιν ἄκοντας ἄκοντες"],
    ["εὔελπις", "n pl pos", "εὐέλπιδα εὐελπίδων εὐέλπισι εὐέλπισιν εὐέλπιδα εὐέλπιδα"],
    ["πᾶς", "m sg", "πᾶς παντός παντί πάντα πᾶς"],
    ["σοφός", "f sg comp", "σοφωτέρα σοφωτέρας σοφωτέρᾳ σοφωτέραν σοφωτέρα"],
    ["οἷόσπερ", "m sg", "οἷόσπερ οἵουπερ οἵῳπερ οἷόνπερ"],
  ])("declines %s in %s", (lemma, tag, expected) => {
    const forms = ["nom", "gen", "dat", "acc", "voc"].flatMap((name) =>
      listForms(getInflection(lemma), `${name} ${tag}`),
    );
    expect(forms.join(" ")).toBe(expected);
  });

  it("gives a person's name no plural", () => {
    expect(listForms(getInflection("Σωκράτης"), "pl")).toEqual([]);
  });

  it("names the declension", () => {
    expect(describeGreekInflection(getInflection("σῶμα"))).toBe("III declinazione");
  });
});

describe("the table of a verb", () => {
  it.each([
    ["λύω", "imp pres act 2 sg", "λῦε"],
    ["παιδεύω", "inf aor act", "παιδεῦσαι"],
    ["παιδεύω", "imp aor mid 2 sg", "παίδευσαι"],
    ["παιδεύω", "opt aor act 3 sg", "παιδεύσαι παιδεύσειε παιδεύσειεν"],
    ["παιδεύω", "part pres act nom sg", "παιδεύων παιδεύουσα παιδεῦον"],
    ["τιμάω", "ind impf act sg", "ἐτίμων ἐτίμας ἐτίμα"],
    ["δηλόω", "subj pres act sg", "δηλῶ δηλοῖς δηλοῖ"],
    ["ζάω", "inf pres", "ζῆν"],
    ["ἐκπλέω", "ind pres act sg", "ἐκπλέω ἐκπλεῖς ἐκπλεῖ"],
    ["ἀγγέλλω", "ind fut act sg", "ἀγγελῶ ἀγγελεῖς ἀγγελεῖ"],
    ["ἐλαύνω", "ind fut act sg", "ἐλῶ ἐλᾷς ἐλᾷ"],
    ["λαμβάνω", "imp aor act 2 sg", "λαβέ"],
    ["ἀπολαμβάνω", "imp aor act 2 sg", "ἀπόλαβε"],
    ["ἀποθνῄσκω", "ind impf act 1 sg", "ἀπέθνῃσκον"],
    ["ἀποθνῄσκω", "inf perf", "τεθνηκέναι τεθνάναι"],
    ["παράγω", "ind impf act 1 sg", "παρῆγον"],
    ["παρέχω", "subj aor act 1 sg", "παράσχω"],
    ["συλλέγω", "ind impf act 1 sg", "συνέλεγον"],
    ["καθοράω", "inf aor act", "κατιδεῖν"],
    ["ἀπόλλυμι", "inf aor", "ἀπολέσαι ἀπολέσθαι"],
    ["ἀποδίδωμι", "imp aor 2 sg", "ἀπόδος ἀπόδου ἀποδόθητι"],
    ["ἀφίημι", "imp aor 2 sg", "ἄφες ἀφοῦ ἀφέθητι"],
    ["ἀφίημι", "ind pres act 3 pl", "ἀφιᾶσι ἀφιᾶσιν"],
    ["ἵστημι", "part aor act nom m sg", "στήσας στάς"],
    ["γιγνώσκω", "opt aor act sg", "γνοίην γνοίης γνοίη"],
    ["δύναμαι", "subj pres 1 sg", "δύνωμαι"],
    ["πάρειμι", "ind pres sg", "πάρειμι πάρει πάρεστι πάρεστιν"],
    ["σύνοιδα", "ind perf 1", "σύνοιδα σύνισμεν"],
    ["γράφω", "ind perf mp sg", "γέγραμμαι γέγραψαι γέγραπται"],
    ["πέμπω", "ind perf mp sg", "πέπεμμαι πέπεμψαι πέπεμπται"],
    ["πράσσω", "inf perf mp", "πεπρᾶχθαι"],
    ["φαίνω", "ind perf mp 3 sg", "πέφανται"],
    ["ὑπισχνέομαι", "inf aor mid", "ὑποσχέσθαι"],
    ["ἀπόλλυμι", "ind pres mp 3 sg", "ἀπόλλυται"],
    ["τίθημι", "vadj nom m sg", "θετέος"],
    ["λούω", "ind fut mid 1 sg", "λούσομαι"],
    ["πίνω", "ind perf mp 3 sg", "πέποται"],
    ["χέω", "ind fut act sg", "χέω χεῖς χεῖ"],
    ["ἐφέπομαι", "imp aor mid 2 sg", "ἐπίσπου"],
    ["ὁράω", "ind fut mid 2 sg", "ὄψει"],
    ["χαίρω", "ind pres 1 sg", "χαίρω"],
    ["ἥδομαι", "ind fut 1 sg", "ἡσθήσομαι"],
  ])("conjugates %s in %s", (lemma, tag, expected) => {
    expect(listForms(getInflection(lemma), tag).join(" ")).toBe(expected);
  });

  it("omits a middle that the lexicon does not mark", () => {
    expect(listForms(getInflection("ἀκούω"), "aor mid", "ἀκούσομαι")).toEqual([]);
  });

  it("shows that middle when the text has it", () => {
    expect(listForms(getInflection("κωλύω"), "inf aor mid", "κωλύσασθαι")).toEqual(["κωλύσασθαι"]);
  });
});

describe("the table from a model's paradigm", () => {
  it.each([
    ["noun", "ψῆγμα, -ατος, τό", "gen pl", "ψηγμάτων"],
    ["noun", "ψῆγμα, -ματος, n.", "gen pl", "ψηγμάτων"],
    ["noun", "ὄρτυξ, ὄρτυγος, ὁ", "dat pl", "ὄρτυξι ὄρτυξιν"],
    ["noun", "σμίλη, -ης, ἡ", "dat sg", "σμίλῃ"],
    ["adj", "ἀτενής, -ές", "gen m sg", "ἀτενοῦς"],
    ["adj", "σκιερός, σκιερά, σκιερόν", "gen f sg", "σκιερᾶς"],
    ["verb", "ἐπικουρέω, ἐπικουρήσω, ἐπεκούρησα", "ind impf act 1 sg", "ἐπεκούρουν"],
    ["verb", "ἐπαυλέω, ἐπαυλήσω, ἐπηύλησα", "inf aor act", "ἐπαυλῆσαι"],
    ["verb", "θέλγω, ἔθελγον, θέλξω, ἔθελξα, —, —, ἐθέλχθην", "inf aor", "θέλξαι θελχθῆναι"],
  ])("reads the %s %s", (pos, paradigm, tag, expected) => {
    expect(listForms(parseModelInflection(pos, paradigm), tag).join(" ")).toBe(expected);
  });

  it("omits the tenses that the paradigm lacks", () => {
    expect(listForms(parseModelInflection("verb", "θέλγω, θέλξω"), "aor")).toEqual([]);
  });

  it("omits a form whose accent depends on an unknown vowel length", () => {
    expect(listForms(parseModelInflection("noun", "σμίλη, -ης, ἡ"), "nom pl")).toEqual([]);
  });

  it("is absent when the genitive fits no declension", () => {
    expect(parseModelInflection("noun", "σμίλη, -ου, ἡ")).toBeUndefined();
  });
});
