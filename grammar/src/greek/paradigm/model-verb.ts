// A model writes a verb's paradigm in many ways. This reduces them to the lexicon's notation.
import { ACUTE, BREVE, MACRON } from "../../text/diacritics";
import type { Inflection } from "../../types";
import { hasAccent, removeAccent } from "../accent";
import { listAugmentedStems } from "../augment";
import { attachPrefixes, parsePrefixSplit } from "../prefixes";
import { composeWord, decomposeWord, getLetters } from "../spelling";
import { listPresentSplits, parseVerbParadigm } from "./verb-paradigm";

/** A remark, or an abbreviated part (-ήσω), which does not show its augment. */
const IGNORED_TEXT = /\(.*?\)|[-‐‑–][^\s,;]+/g;
const NON_PRINCIPAL_LABEL = /\b(imp|inf|part|ppf|piucch|cong|ott|tem[ai]|agg)/i;
const DECOMPOSED_WORD = /^h?([α-ω]\p{M}*)+$/u;
const CONTRACTED_ENDING = /(ω\u0342(μαι)?|ου\u0342μαι)$/;

/** The ending of a present, with that of its imperfect. The first match applies. */
const IMPERFECT_ENDINGS: [RegExp, string][] = [
  [/αω$/, "ων"],
  [/[εο]ω$/, "ουν"],
  [/ω$/, "ον"],
  [/αομαι$/, "ωμην"],
  [/[εο]ομαι$/, "ουμην"],
  [/μαι$/, "μην"],
  [/μι$/, "ν"],
];

function listGreekWords(cell: string): string[] {
  return cell
    .split(/[\s/[\].:*]+/)
    .map((word) =>
      decomposeWord(word)
        .replaceAll(BREVE, "")
        .replace(ACUTE + MACRON, MACRON + ACUTE),
    )
    .filter((word) => DECOMPOSED_WORD.test(word) && hasAccent(word));
}

function isImperfect(word: string, present: string): boolean {
  const rule = IMPERFECT_ENDINGS.find(([ending]) => ending.test(getLetters(present)));
  return (
    rule !== undefined &&
    listPresentSplits(present).some(({ prefixes, base }) =>
      listAugmentedStems(base).some(
        (stem) => getLetters(attachPrefixes(prefixes, stem)).replace(...rule) === getLetters(word),
      ),
    )
  );
}

function isContractedPresent(word: string, present: string): boolean {
  const stem = getLetters(present).replace(/[αεο](ω|ομαι)$/, "");
  return getLetters(word.replace(CONTRACTED_ENDING, "")) === stem;
}

/** Neighbors that end alike are variants of one part. Any other word is a part of its own. */
function formatCell(words: string[]): string {
  const getEnding = (word = ""): string | undefined => /(μην|.ν|.)$/.exec(getLetters(word))?.[0];
  return words
    .map((word, index) => {
      if (index === 0) return composeWord(word);
      return (getEnding(word) === getEnding(words[index - 1]) ? "/" : ", ") + composeWord(word);
    })
    .join("");
}

/** False when the aorist shows that the rule would misplace the augment: δυσηρέστησα. */
function hasRegularAugment({ stems }: Inflection): boolean {
  const pastForm = stems.aorist ?? stems.passive;
  if (pastForm === undefined) return true;
  const { prefixes, base } = parsePrefixSplit(stems);
  const [augmented = ""] = listAugmentedStems(removeAccent(base));
  const start = attachPrefixes(prefixes, /^h?./.exec(augmented)?.[0] ?? "");
  return getLetters(decomposeWord(pastForm)).startsWith(getLetters(start));
}

/** Undefined when the present does not show the conjugation, as the contracted σκιρτῶ. */
export function parseModelVerb(paradigm: string): Inflection | undefined {
  const [[present = "", ...firstCell] = [], ...otherCells] = paradigm
    .replace(IGNORED_TEXT, "")
    .split(/[,;]/)
    .filter((cell, index) => index === 0 || !NON_PRINCIPAL_LABEL.test(cell))
    .map(listGreekWords);
  if (CONTRACTED_ENDING.test(present)) return undefined;

  // Without commas, all the parts are in the first cell. With them, it holds byforms of the present.
  const cells = (
    otherCells.length === 0 && !paradigm.includes("/")
      ? firstCell.map((word) => [word])
      : otherCells
  )
    .map((words) =>
      words.filter((word) => !isImperfect(word, present) && !isContractedPresent(word, present)),
    )
    .filter((words) => words.length > 0);
  const inflection = parseVerbParadigm([[present], ...cells].map(formatCell).join(", "));
  if (inflection.pattern === "verb_defective") return undefined;
  return hasRegularAugment(inflection)
    ? inflection
    : { ...inflection, traits: ["unknown_augment"] };
}
