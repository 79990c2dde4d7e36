import type { Inflection, WordClaim } from "../../types";
import { hasAccent } from "../accent";
import { getLetters, isCapitalized } from "../spelling";
import { createWordKey } from "../word-key";
import { parseAdjectiveParadigm } from "./adjective-paradigm";
import { parseCitation } from "./citation";
import { parseModelVerb } from "./model-verb";
import { parseNounParadigm } from "./noun-paradigm";

/** As in ἐκ-θλίβω. */
const INNER_HYPHEN = /(?<=[^\s,;/(.])[-‐‑](?=[^\s,;])/g;

/** Endings before which an α, ι or υ is known to be short. */
const SHORT_VOWEL_SUFFIX = /(([αι]ζ|απτ|ασσ)(ω|ομαι)|ιασ?|συνη|[αι]δησ)$/;

function parseByPartOfSpeech(claim: WordClaim, paradigm: string): Inflection | undefined {
  if (claim.pos === "verb") return parseModelVerb(paradigm);
  const citation = parseCitation(paradigm);
  if (claim.pos === "noun") {
    const genders =
      citation.genders.length === 0 && claim.gender ? [claim.gender] : citation.genders;
    return parseNounParadigm({ ...citation, genders });
  }
  if (claim.pos !== "adj" && claim.pos !== "num" && claim.pos !== "pron") return undefined;
  const options = { hasComparison: claim.pos === "adj", hasLengthMarks: false };
  return parseAdjectiveParadigm(citation.forms, options);
}

/** Undefined when the claim has no paradigm, an unreadable one, or that of another lemma. */
export function parseModelParadigm(claim: WordClaim): Inflection | undefined {
  const { lemma } = claim;
  const paradigm = claim.paradigm?.replace(INNER_HYPHEN, "");
  if (paradigm === undefined) return undefined;
  const [headword = ""] = parseCitation(paradigm).forms;
  const lemmaLetters = getLetters(createWordKey(lemma));
  if (!hasAccent(headword) || getLetters(createWordKey(getLetters(headword))) !== lemmaLetters) {
    return undefined;
  }
  const inflection = parseByPartOfSpeech(claim, paradigm);
  if (inflection === undefined) return undefined;

  const traits = [...inflection.traits];
  // The citations of the other patterns have a form whose accent shows the length.
  const hidesLength = /^(verb|first|class2_(on|comparative|es))_|monosyllable(_neuter)?$/.test(
    inflection.pattern,
  );
  if (hidesLength && !SHORT_VOWEL_SUFFIX.test(lemmaLetters)) traits.push("unknown_length");
  if (isCapitalized(lemma) && claim.pos !== "verb") traits.push("proper");
  if (isCapitalized(lemma) && claim.pos === "noun" && claim.number === "sg")
    traits.push("singular");
  return { ...inflection, traits };
}
