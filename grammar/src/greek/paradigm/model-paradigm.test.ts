import { describe, expect, it } from "vitest";
import { areFeaturesCompatible, parseTag } from "../../tags";
import { createModelEntry } from "../claimed-entries";
import { inflectGreek } from "../inflect";

function listForms(pos, paradigm, tag) {
  const [lemma] = paradigm.split(/[ ,;]/);
  const inflection = createModelEntry({ surface: lemma, lemma, pos, paradigm })?.lexeme.inflection;
  return (inflection ? inflectGreek(inflection) : [])
    .filter(({ features }) => areFeaturesCompatible(features, parseTag(tag)))
    .map(({ stem, ending }) => stem + ending)
    .join(" ");
}

describe("a model's paradigm", () => {
  it.each([
    ["σαλεύω; fut. σαλεύσω; aor. ἐσάλευσα", "inf aor", "σαλεῦσαι"],
    ["σαλεύω σαλεύσω ἐσάλευσα", "impf 1 sg", "ἐσάλευον"],
    ["κλύζω, impf. ἔκλυζον, aor. ἔκλυσα", "ind aor 1 sg", "ἔκλυσα"],
    ["ἐκθλίβω, ἐκ-θλίψω, ἐξ-έθλιψα", "impf 1 sg", "ἐξέθλιβον"],
    ["θλῑ́βω, θλῑ́ψω, ἔθλῑψα, —, —", "inf aor", "θλῖψαι"],
    ["βρίθω, βρίσω, ἔβρισα [ἔβριξα]", "ind aor 1 sg", "ἔβρισα ἔβριξα"],
    ["ὀλοφύρομαι, ὠλοφυράμην/ὠλοφύρθην", "inf aor pass", "ὀλοφυρθῆναι"],
    ["θάλλω, θαλλήσω, τέθηλα", "inf perf", "τεθηλέναι"],
    ["δαμάζω, δαμάσω, ἐδάμασα, δέδμημαι, ἐδάμην", "inf aor pass", "δαμῆναι"],
    ["ὀξύνω, ὀξυνῶ, ὤξυνα, ὤξυμμαι", "ind perf 3 sg", "ὤξυνται"],
    ["σκιρτάω, σκιρτῶ, σκιρτήσω", "inf fut", "σκιρτήσειν"],
    ["ψάω, ψήσω, ἔψησα", "inf pres", "ψῆν"],
    ["εἰσοράω, εἰσόψομαι, εἰσεῖδον", "ind impf act 1 sg", "εἰσεώρων"],
    ["παρεισφέρω, παρεισοίσω, παρεισήνεγκα", "ind impf act 1 sg", "παρεισέφερον"],
    ["καταδέω, καταδήσω, κατέδησα", "ind impf act 1 sg", "κατέδουν"],
  ])("conjugates %s in %s", (paradigm, tag, expected) => {
    expect(listForms("verb", paradigm, tag)).toBe(expected);
  });

  it.each([
    ["σθένω, ἔσθενον", "aor"],
    ["δυσαρεστέω, δυσαρεστήσω, δυσηρέστησα", "impf"],
    ["σκιρτῶ, σκιρτήσω, ἐσκίρτησα", "pres"],
  ])("gives %s no form in %s", (paradigm, tag) => {
    expect(listForms("verb", paradigm, tag)).toBe("");
  });

  it.each([
    ["πτῶμα, ατος, τό", "πτώματα"],
    ["πτῶμα, -τος, τό", "πτώματα"],
    ["ἕρμα, -ατος (τό)", "ἕρματα"],
    ["ἀκρίς, ίδος, ἡ", "ἀκρίδας"],
  ])("gives %s the accusative plural %s", (paradigm, expected) => {
    expect(listForms("noun", paradigm, "acc pl")).toBe(expected);
  });
});
