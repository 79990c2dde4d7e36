import type { Inflection } from "../../types";

/** Each expression matches "lemma infinitive" and captures the present stem. The first applies. */
const CONJUGATIONS: [RegExp, string][] = [
  [/^(.*)sum .*esse$/, "sum"],
  [/^(.*fer)[ot] .*rre$/, "fero"],
  [/^(.*f)io .*ieri$/, "fio"],
  [/^(.*)eo .*ire$/, "eo"],
  [/^(.+)(?:or?|at) .*ar[ei]$/, "verb1"],
  [/^(.+)(?:ior?|it) .*ir[ei]$/, "verb4"],
  [/^(.+)(?:eor?|et) .*er[ei]$/, "verb2"],
  [/^(.+)ior? /, "verb3-io"],
  [/^(.+)(?:or?|it) /, "verb3"],
];

/** The regular parts that a dictionary abbreviates: laudo, -as, -avi, -atum. */
const ABBREVIATED_PART = /^-(?=(?:[aei]v|u)it?$|[aei]tu[ms])/;

/**
 * `parts` are the words of a citation such as "mitto, -is, misi, missum, -ere". They are told apart
 * by their endings, so parts may be missing or in another order.
 */
export function parseVerb([lemma = "", ...parts]: string[]): Inflection | undefined {
  const isDeponent = lemma.endsWith("or");
  const infinitive = parts.findLast((part) => (isDeponent ? /i$/ : /(re|sse|fieri)$/).test(part));
  if (infinitive === undefined) return undefined;
  if (infinitive.endsWith("isse")) {
    return { pattern: "perfect-only", stems: { perfect: lemma.slice(0, -1) }, traits: [] };
  }

  const signature = `${lemma} ${infinitive}`;
  const [expression, pattern] = CONJUGATIONS.find(([candidate]) => candidate.test(signature)) ?? [];
  const present = expression?.exec(signature)?.[1];
  if (pattern === undefined || present === undefined) return undefined;

  const hasAuxiliary = parts.includes("sum");
  const principalParts = parts
    .filter((part) => part !== infinitive && part !== "sum")
    .map((part) => part.replace(ABBREVIATED_PART, present));
  const stems: Record<string, string> = { present };
  for (const [key, ending] of [
    ["perfect", /it?$/],
    ["supine", /(?<!ur)u[ms]$/],
    ["future", /urus$/],
  ] as const) {
    const forms = principalParts.filter((part) => ending.test(part) && !part.startsWith("-"));
    if (forms.length > 0) stems[key] = forms.map((form) => form.replace(ending, "")).join("/");
  }

  if (pattern === "verb3" && present.endsWith("duc")) stems["imp pres act 2 sg"] = present;

  const traits: string[] = [];
  if (isDeponent) traits.push("deponent");
  else if (hasAuxiliary) traits.push("semideponent");
  if (lemma.endsWith("t")) traits.push("impersonal");
  return { pattern, stems, traits };
}
