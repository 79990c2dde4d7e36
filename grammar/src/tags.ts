import { FEATURE_NAMES, FEATURE_VALUES, type FeatureName, type Features } from "./codes";

const FEATURE_NAME_BY_CODE = new Map<string, FeatureName>(
  FEATURE_NAMES.flatMap((name) => FEATURE_VALUES[name].map((code) => [code, name] as const)),
);

/** Parses space-separated feature codes in any order. Throws on an unknown code. */
export function parseTag(tag: string): Features {
  const features: Record<string, string> = {};
  for (const code of tag.split(" ").filter(Boolean)) {
    const name = FEATURE_NAME_BY_CODE.get(code);
    if (name === undefined) {
      throw new RangeError(`Unknown feature code "${code}" in tag "${tag}"`);
    }
    features[name] = code;
  }
  return features;
}

export function formatTag(features: Features): string {
  return FEATURE_NAMES.map((name) => features[name])
    .filter(Boolean)
    .join(" ");
}

/** Copies the features out of a larger record, such as a token or a reading. */
export function pickFeatures(source: Features): Features {
  return parseTag(formatTag(source));
}

/** True when no feature that both sides state has different values. */
export function areFeaturesCompatible(first: Features, second: Features): boolean {
  return FEATURE_NAMES.every(
    (name) =>
      first[name] === undefined || second[name] === undefined || first[name] === second[name],
  );
}

/** Orders by each of `names` in turn, with the values in the order of a school grammar. */
export function compareFeatures(first: Features, second: Features, names: FeatureName[]): number {
  for (const name of names) {
    const order: readonly (string | undefined)[] = FEATURE_VALUES[name];
    const difference = order.indexOf(first[name]) - order.indexOf(second[name]);
    if (difference !== 0) return difference;
  }
  return 0;
}
