import { describe, expect, it } from "vitest";
import { findHeadwordEntries } from "../claimed-entries";
import { PART_NAMES, parseVerbParadigm } from "../paradigm/verb-paradigm";
import { IRREGULAR_VERBS } from "./irregular-verbs";
import { splitLines } from "./lexicon-line";
import { REGULAR_VERBS } from "./regular-verbs";

describe("the verbs of the lexicon", () => {
  it("keep each written part in a tense of its own", () => {
    const citations = [...IRREGULAR_VERBS, ...REGULAR_VERBS]
      .filter(({ traits }) => !traits?.includes("impersonal"))
      .flatMap(({ text }) => splitLines(text))
      .map((line) => line.split(" | ")[0]);
    const misreadCitations = citations.filter((citation) => {
      const { stems } = parseVerbParadigm(citation);
      return PART_NAMES.flatMap((name) => stems[name] ?? []).join(", ") !== citation;
    });
    expect(misreadCitations).toEqual([]);
  });

  it.each([
    ["ἥδομαι", "ἥδομαι, ἡσθήσομαι, ἥσθην"],
    ["κάτειμι", "κάτειμι"],
    ["ἀναπείθω", "ἀναπείθω, ἀναπείσω, ἀνέπεισα, ἀναπέπεικα, ἀναπέπεισμαι, ἀνεπείσθην"],
    ["ἐκπλέω", "ἐκπλέω, ἐκπλεύσομαι/ἐκπλευσοῦμαι, ἐξέπλευσα, ἐκπέπλευκα"],
  ])("cite %s as %s", (lemma, expected) => {
    expect(findHeadwordEntries(lemma).map(({ lexeme }) => lexeme.paradigm)).toEqual([expected]);
  });
});
