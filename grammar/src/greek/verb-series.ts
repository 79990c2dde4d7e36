import type { Features, FeatureValue } from "../codes";
import { ACUTE, IOTA_SUBSCRIPT } from "../text/diacritics";
import type { Inflection } from "../types";
import { getAccentPosition, hasAccent, removeAccent } from "./accent";
import { listAugmentedStems, removeAugment } from "./augment";
import { type Ending, type EndingTable, getEndings, parseVariants } from "./ending-table";
import { createWholeFormSeries, type FormSeries } from "./form-series";
import { declineStem } from "./nominal-series";
import { attachPrefixes, parsePrefixSplit, type PrefixSplit } from "./prefixes";
import {
  AORIST_RULES,
  findPresentPattern,
  listPerfectMiddleRules,
  parsePrincipalPart,
  PASSIVE_RULES,
  PERFECT_RULES,
  PRESENT_RULES,
  type PrincipalPart,
  selectFutureRule,
  SIGMATIC_FUTURE,
} from "./principal-parts";
import { decomposeWord, dropLetters } from "./spelling";

type Tense = FeatureValue<"tense">;

type Verb = Inflection & {
  split: PrefixSplit;
  presents: PrincipalPart[];
  futures: PrincipalPart[];
  passives: PrincipalPart[];
};

const IMPERFECT_ENDING = /(ουμην|[αεουω]μην|ουν|[οωηυ]ν)$/;
const PLUPERFECT_ENDING = /(ειν)$/;

function createSeries(
  part: PrincipalPart,
  table: EndingTable | undefined,
  features: Features,
  isRare = false,
): FormSeries[] {
  if (table === undefined) return [];
  const { tense } = features;
  const isAugmented = tense === "aor" ? "ind" in table : tense !== "pres" && tense !== "fut";
  return [
    {
      stem: attachPrefixes(part.prefixes, part.stem),
      endings: getEndings(table),
      features,
      accent: { kind: "verbal", simpleStem: part.stem, isAugmented },
      isRare: isRare || part.isRare,
    },
  ];
}

/** The middle of an active part is accepted always, but shown only if `hasMiddle`. */
function conjugatePart(
  part: PrincipalPart,
  tense: Tense,
  { isPast, hasMiddle }: { isPast: boolean; hasMiddle: boolean },
): FormSeries[] {
  const { active, pastActive, middle, pastMiddle } = part.conjugation;
  const activeTable = isPast ? pastActive : active;
  const voice = tense === "aor" || tense === "fut" ? "mid" : "mp";
  const isMiddleRare = !part.isMiddle && !hasMiddle;
  return [
    ...createSeries(part, part.isMiddle ? undefined : activeTable, { tense, voice: "act" }),
    ...createSeries(part, isPast ? pastMiddle : middle, { tense, voice }, isMiddleRare),
  ];
}

/** `part` with each of `stems`, of which only the first is usual. */
function replaceStem(part: PrincipalPart, stems: string[]): PrincipalPart[] {
  return stems.map((stem, index) => ({ ...part, stem, isRare: part.isRare || index > 0 }));
}

function buildPresentSystem({ stems, traits, split, presents }: Verb): FormSeries[] {
  const citesPassive =
    !traits.includes("active") &&
    [stems.perfectMiddle, stems.passive].flatMap(parseVariants).some(({ isRare }) => !isRare);
  const hasMiddle = citesPassive || traits.includes("middle") || traits.includes("passive");
  return presents.flatMap((present, index) => {
    const imperfects =
      stems.imperfect !== undefined && index === 0
        ? parsePrincipalPart(stems.imperfect, split, () => [
            [IMPERFECT_ENDING, present.conjugation],
          ])
        : replaceStem(
            { ...present, isRare: present.isRare || traits.includes("unknown_augment") },
            listAugmentedStems(present.stem),
          );
    return [
      ...conjugatePart(present, "pres", { isPast: false, hasMiddle }),
      ...imperfects.flatMap((part) => conjugatePart(part, "impf", { isPast: true, hasMiddle })),
    ];
  });
}

/** Empty when the augment cannot be undone. */
function unaugmentPart(part: PrincipalPart, { presents, futures }: Verb): PrincipalPart[] {
  const relatedStems = [...presents, ...futures].map(({ stem }) => stem);
  const stem = part.unaugmentedStem ?? removeAugment(part.stem, relatedStems);
  return stem === undefined ? [] : [{ ...part, stem }];
}

/** True for a cited future that is built on the stem of the aorist in -θην: ἡσθήσομαι. */
function isPassiveFuture(future: PrincipalPart, verb: Verb): boolean {
  return (
    future.stem.endsWith("θησ") &&
    verb.passives
      .flatMap((part) => unaugmentPart(part, verb))
      .some(({ stem }) => future.stem === `${stem}ησ`)
  );
}

function buildFutureAndAorist(verb: Verb): FormSeries[] {
  const hasMiddle = verb.traits.includes("middle");
  const aorists = parsePrincipalPart(verb.stems.aorist, verb.split, () => AORIST_RULES);
  return [
    ...verb.futures
      .filter((part) => !isPassiveFuture(part, verb))
      .flatMap((part) => conjugatePart(part, "fut", { isPast: false, hasMiddle })),
    ...aorists.flatMap((part) => conjugatePart(part, "aor", { isPast: true, hasMiddle })),
    ...aorists
      .flatMap((part) => unaugmentPart(part, verb))
      .flatMap((part) => conjugatePart(part, "aor", { isPast: false, hasMiddle })),
  ];
}

/** Of the perfects that start with a vowel, only those in α or ο augment: ἀκήκοα, ἠκηκόειν. */
function listPluperfectStems(stem: string): string[] {
  return /^h?[εηιυω]/.test(stem) ? [stem] : [...listAugmentedStems(stem), stem];
}

function buildPerfectSystem({ stems, traits, split }: Verb): FormSeries[] {
  const middleRules = listPerfectMiddleRules(
    decomposeWord(parseVariants(stems.present)[0]?.text ?? ""),
  );
  const actives = parsePrincipalPart(stems.perfect, split, () => PERFECT_RULES);
  const others = [
    ...parsePrincipalPart(stems.rootPerfect, split, () => PERFECT_RULES),
    ...parsePrincipalPart(stems.perfectMiddle, split, () => middleRules),
  ];
  return [...actives, ...others].flatMap((perfect) => {
    const pluperfects =
      stems.pluperfect !== undefined && perfect === actives[0]
        ? parsePrincipalPart(stems.pluperfect, split, () => [
            [PLUPERFECT_ENDING, perfect.conjugation],
          ])
        : replaceStem(perfect, listPluperfectStems(perfect.stem));
    return [
      ...conjugatePart(perfect, "perf", { isPast: false, hasMiddle: false }),
      ...pluperfects.flatMap((part) =>
        conjugatePart(part, "plup", { isPast: true, hasMiddle: false }),
      ),
      ...buildFuturePerfect(perfect, !traits.includes("future_perfect")),
    ];
  });
}

/** The stem is that of the second person (λέλυσ-αι, γέγραψ-αι), or has ξ for κ (τεθνήξω). */
function buildFuturePerfect(perfect: PrincipalPart, isRare: boolean): FormSeries[] {
  const secondPerson = perfect.conjugation.middle?.ind?.split(" ")[1];
  if (secondPerson?.endsWith("αι")) {
    const part = { ...perfect, stem: perfect.stem + dropLetters(secondPerson, 2) };
    return createSeries(part, SIGMATIC_FUTURE.middle, { tense: "futperf", voice: "mp" }, isRare);
  }
  if (!/^h?(τεθνηκ|εστηκ)$/.test(perfect.stem)) return [];
  const part = { ...perfect, stem: perfect.stem.replace(/κ$/, "ξ") };
  return createSeries(part, SIGMATIC_FUTURE.active, { tense: "futperf", voice: "act" }, isRare);
}

/** `stem` ends in the τ of -τέος and -τός. Few verbs have the latter, so it is never shown. */
function declineVerbalAdjectives(stem: string, isRare: boolean): FormSeries[] {
  const features = { mood: "vadj" } as const;
  return [
    ...declineStem("class1_alpha", `${stem}ε${ACUTE}`, { features, isRare }),
    ...declineStem("class1_eta", stem, { features, isRare: true }),
  ];
}

function buildPassiveSystem(verb: Verb): FormSeries[] {
  const aorist = { tense: "aor", voice: "pass" } as const;
  const future = { tense: "fut", voice: "pass" } as const;
  const { presents, futures, passives } = verb;
  const isDeponent = presents[0]?.isMiddle ?? false;
  const unaugmentedParts = passives.flatMap((part) => unaugmentPart(part, verb));
  return [
    ...passives.flatMap((part) => createSeries(part, part.conjugation.pastActive, aorist)),
    ...unaugmentedParts.flatMap((part) => [
      ...createSeries(part, part.conjugation.active, aorist),
      ...createSeries(
        { ...part, stem: `${part.stem}ησ` },
        SIGMATIC_FUTURE.middle,
        future,
        isDeponent && !futures.some((cited) => isPassiveFuture(cited, verb)),
      ),
    ]),
    ...buildVerbalAdjectives(verb, unaugmentedParts),
  ];
}

/** From the passive stem (λυθ-, πεμφθ-: λυτέος, πεμπτέος) unless the lexicon gives the form. */
function buildVerbalAdjectives({ stems, traits }: Verb, passives: PrincipalPart[]): FormSeries[] {
  if (stems.verbalAdjective !== undefined) {
    return parseVariants(stems.verbalAdjective).flatMap(({ text, isRare }) =>
      declineVerbalAdjectives(dropLetters(decomposeWord(text), 3), isRare),
    );
  }
  return passives
    .filter(({ stem }) => stem.endsWith("θ"))
    .flatMap(({ prefixes, stem, isRare }) => {
      const adjectiveStem = stem.replace(/φθ$/, "πτ").replace(/χθ$/, "κτ").replace(/θ$/, "τ");
      return declineVerbalAdjectives(
        attachPrefixes(prefixes, adjectiveStem),
        isRare || !traits.includes("verbal_adjective"),
      );
    });
}

/** The forms that follow from a verb's principal parts. */
export function buildVerbSeries(inflection: Inflection): FormSeries[] {
  const { pattern, stems } = inflection;
  const split = parsePrefixSplit(stems);
  const lemma = decomposeWord(parseVariants(stems.present)[0]?.text ?? "");
  const presents = parsePrincipalPart(stems.present, split, (form) => {
    const presentRule = PRESENT_RULES[form === lemma ? pattern : (findPresentPattern(form) ?? "")];
    return presentRule ? [presentRule.rule] : [];
  });
  const futures = parsePrincipalPart(stems.future, split, (form) => [
    selectFutureRule(form, lemma),
  ]);
  const passives = parsePrincipalPart(stems.passive, split, () => PASSIVE_RULES);
  const verb = { ...inflection, split, presents, futures, passives };
  return [
    ...buildPresentSystem(verb),
    ...buildFutureAndAorist(verb),
    ...buildPerfectSystem(verb),
    ...buildPassiveSystem(verb),
  ];
}

/** A whole form of the simple verb, as a series of the verb with `prefixes`. */
export function createIrregularVerbSeries(form: Ending, prefixes: string[]): FormSeries {
  const isEnclitic =
    form.features.person !== undefined &&
    getAccentPosition(form.text) === 0 &&
    form.text.includes(ACUTE) &&
    !form.text.includes(IOTA_SUBSCRIPT);
  const text = isEnclitic && prefixes.length > 0 ? removeAccent(form.text) : form.text;
  const series = createWholeFormSeries({ ...form, text });
  return {
    ...series,
    stem: attachPrefixes(prefixes, series.stem),
    accent: hasAccent(text)
      ? series.accent
      : { kind: "verbal", simpleStem: series.stem, isAugmented: false },
  };
}
