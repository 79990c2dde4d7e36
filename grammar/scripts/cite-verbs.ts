import type { Citation } from "./cite-nominals";
import { INTRANSITIVE_LEMMA, TRANSITIVE_WITHOUT_SUPINE } from "./lemma-lists";
import type { WhitakerRecord } from "./whitaker-records";

/** The first person, the second person and the infinitive; "~" is the present stem. */
const ACTIVE_PARTS: Record<string, string> = {
  "1.1": "~o -as -are",
  "2.1": "~eo -es -ēre",
  "3.1": "~o -is -ĕre",
  mixed: "~io -is -ĕre",
  "3.4": "~io -is -ire",
  "3.2": "~o ~s ~re",
  "3.3": "~io ~is ~ieri",
  "6.1": "~eo -is -ire",
};

const DEPONENT_PARTS: Record<string, string> = {
  "1.1": "~or -aris ~ari",
  "2.1": "~eor -ēris ~ēri",
  "3.1": "~or -ĕris ~i",
  mixed: "~ior -ĕris ~i",
  "3.4": "~ior -iris ~iri",
};

const IMPERSONAL_PARTS: Record<string, string> = {
  "1.1": "~at  -are",
  "2.1": "~et  -ēre",
  "3.1": "~it  -ĕre",
  "3.4": "~it  -ire",
  "3.2": "~t  ~re",
};

function isIntransitive(lemma: string, records: WhitakerRecord[]): boolean {
  const isStative =
    /(eo|sco)$/.test(lemma) &&
    records.every(({ stems }) => !stems[3]) &&
    !TRANSITIVE_WITHOUT_SUPINE.test(lemma);
  return (
    isStative ||
    INTRANSITIVE_LEMMA.test(lemma) ||
    records.every(({ subtype }) => subtype === "intransitive")
  );
}

/** `records` are variants of one verb, the usual one first. */
export function citeVerb(records: [WhitakerRecord, ...WhitakerRecord[]]): Citation[] {
  const [{ stems, inflectionClass, subtype }] = records;
  const [first, second, perfect, supine] = stems;
  if (subtype === "perfect")
    return [{ pos: "verb", paradigm: `${perfect}i, ${perfect}isse`, notes: [] }];

  const conjugation =
    inflectionClass === "3.1" && first === `${second}i` ? "mixed" : inflectionClass;
  const parts = ({ deponent: DEPONENT_PARTS, impersonal: IMPERSONAL_PARTS }[subtype] ??
    ACTIVE_PARTS)[conjugation];
  const isCompoundOfEo = inflectionClass === "6.1";
  if (!parts || !first || !second || (isCompoundOfEo && !first.endsWith("e"))) return [];
  const present = isCompoundOfEo ? first.slice(0, -1) : second;
  const [lemma = "", secondPerson, infinitive] = parts.replaceAll("~", present).split(" ");

  const hasPassivePerfect = subtype.endsWith("deponent");
  const citePerfect = (stem: string): string => (isCompoundOfEo ? stem.replace(/v$/, "") : stem);
  let middleParts = [perfect && `${citePerfect(perfect)}i`, supine && `${supine}um`];
  if (hasPassivePerfect) middleParts = [supine && `${supine}us sum`];
  if (subtype === "impersonal") middleParts = [perfect && `${perfect}it`];

  const notes = [];
  const perfects = new Set(records.map((record) => citePerfect(record.stems[2])).filter(Boolean));
  const supines = new Set(records.map((record) => record.stems[3]).filter(Boolean));
  if (perfect && perfects.size > 1 && !hasPassivePerfect)
    notes.push(`perfect=${[...perfects].join("/")}`);
  if (supine && supines.size > 1) notes.push(`supine=${[...supines].join("/")}`);
  if (isIntransitive(lemma, records)) notes.push("intransitive");
  // A compound that keeps the a of facio follows it: patefac, and patefio as the passive.
  if (lemma.endsWith("facio"))
    notes.push(`imp pres act 2 sg=${present} (${present}e)`, "suppletive-passive");

  const paradigm = [lemma, secondPerson, ...middleParts, infinitive].filter(Boolean).join(", ");
  return [{ pos: "verb", paradigm, notes }];
}
