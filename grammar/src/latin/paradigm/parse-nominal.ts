import type { Inflection } from "../../types";

/** Nominative ending, genitive ending, pattern, and the trait that the pair implies. */
const NOUN_TYPES: [string, string, string, "plural"?][] = [
  ["a", "ae", "noun1"],
  ["e", "es", "noun1-e"],
  ["es", "ae", "noun1-es"],
  ["as", "ae", "noun1-as"],
  ["ae", "arum", "noun1", "plural"],
  ["us", "i", "noun2"],
  ["um", "i", "noun2-um"],
  ["os", "i", "noun2-os"],
  ["on", "i", "noun2-on"],
  ["i", "orum", "noun2", "plural"],
  ["a", "orum", "noun2-um", "plural"],
  ["es", "um", "noun3", "plural"],
  ["es", "ium", "noun3-i", "plural"],
  ["ia", "ium", "noun3-neuter-i", "plural"],
  ["a", "um", "noun3-neuter", "plural"],
  ["us", "us", "noun4"],
  ["us", "uum", "noun4", "plural"],
  ["u", "us", "noun4-u"],
  ["es", "ei", "noun5"],
];

/** Restores a form cited by its end: "militis" from "miles" and "-itis". */
function expandAbbreviation(nominative: string, form: string): string {
  if (!form.startsWith("-")) return form;
  const suffix = form.slice(1);
  if (/^(is?|a)$/.test(suffix)) return nominative.replace(/(is|es|e|s)$/, "") + suffix;
  if (/^[aeiouy][^aeiouy]/.test(suffix))
    return nominative.replace(/[aeiouy][^aeiouy]*$/, "") + suffix;
  return nominative.slice(0, nominative.lastIndexOf(suffix.charAt(0))) + suffix;
}

/** The school rule: parisillabi, stems in two consonants, and neuters in -e, -al, -ar have -ium. */
function selectThirdDeclension(nominative: string, stem: string, isNeuter: boolean): string {
  if (isNeuter) return /(e|al|ar)$/.test(nominative) ? "noun3-neuter-i" : "noun3-neuter";
  const isParisyllabic = nominative === `${stem}is` || nominative === `${stem}es`;
  const hasTwoConsonants = /[sx]$/.test(nominative) && /[^aeiouy]{2}$/.test(stem);
  return isParisyllabic || hasTwoConsonants ? "noun3-i" : "noun3";
}

function parseSecondDeclension(pattern: string, stem: string, traits: string[]): Inflection {
  const isMasculineName = pattern === "noun2" && traits.includes("name");
  if (isMasculineName && /[^a]e$/.test(stem))
    return { pattern: "noun2-eus", stems: { stem }, traits };
  const stems: Record<string, string> = { stem };
  if (isMasculineName) stems.greek = stem;
  if (stem.endsWith("i")) stems.contracted = stem;
  if (stem.endsWith("i") && isMasculineName) stems["voc sg"] = stem;
  return { pattern, stems, traits };
}

/** `parts` are the words of a citation such as "miles, militis, m." or "castra, -orum, n. pl.". */
export function parseNoun([nominative = "", genitive = "", ...labels]: string[]):
  Inflection | undefined {
  const isName = /^[A-Z]/.test(nominative);
  const traits = [...labels.filter((label) => /^[mfn]$/.test(label)), ...(isName ? ["name"] : [])];

  for (const [nominativeEnding, genitiveEnding, pattern, trait] of NOUN_TYPES) {
    if (!nominative.endsWith(nominativeEnding)) continue;
    const stem = nominative.slice(0, -nominativeEnding.length);
    const fullGenitive = genitive.replace(/^-ii$/, "-i").replace("-", stem);
    if (fullGenitive !== stem + genitiveEnding) continue;
    const stems = { stem, ...(isName && { greek: stem }) };
    if (trait) return { pattern, stems, traits: [...traits, trait] };
    return pattern.startsWith("noun2")
      ? parseSecondDeclension(pattern, stem, traits)
      : { pattern, stems, traits };
  }

  const fullGenitive = expandAbbreviation(nominative, genitive);
  if (nominative.endsWith("r") && fullGenitive.endsWith("ri")) {
    return { pattern: "noun2-er", stems: { nominative, stem: fullGenitive.slice(0, -1) }, traits };
  }
  if (!/.[io]s$/.test(fullGenitive)) return undefined;
  const stem = fullGenitive.slice(0, -2);
  const pattern = selectThirdDeclension(nominative, stem, traits.includes("n"));
  const variantsKey = nominative === `${stem}es` ? "greek-es" : "greek";
  return { pattern, stems: { nominative, stem, ...(isName && { [variantsKey]: stem }) }, traits };
}

/** `parts` are the words of a citation such as "bonus, -a, -um", "fortis, -e" or "felix, -icis". */
export function parseAdjective([nominative = "", second]: string[]): Inflection | undefined {
  if (second === undefined) return undefined;
  const createInflection = (
    pattern: string,
    endingLength: number,
    traits: string[] = [],
  ): Inflection => ({
    pattern,
    stems: { stem: nominative.slice(0, -endingLength) },
    traits,
  });
  const endings = `${nominative} ${second}`;
  if (/us .*a$/.test(endings)) return createInflection("adj1", 2);
  if (/i .*ae$/.test(endings)) return createInflection("adj1", 1, ["plural"]);
  if (/is .*e$/.test(endings)) return createInflection("adj2-two", 2);
  if (/es .*a$/.test(endings)) return createInflection("adj2-two", 2, ["plural"]);
  if (/or .*us$/.test(endings)) {
    return { pattern: "comparative", stems: { comparative: nominative.slice(0, -2) }, traits: [] };
  }

  const [, stem, ending] = /^(.+)(a|is)$/.exec(expandAbbreviation(nominative, second)) ?? [];
  if (stem === undefined) return undefined;
  const secondClass = nominative.endsWith("er") ? "adj2-three" : "adj2-one";
  return {
    pattern: ending === "a" ? "adj1-er" : secondClass,
    stems: { nominative, stem },
    traits: [],
  };
}
