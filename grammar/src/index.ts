// The part of the package that the app may import. Nothing reachable from here loads a lexicon.
export * from "./codes";
export * from "./inflection";
export * from "./morphology-terms";
export * from "./syntax-terms";
export * from "./tags";
export * from "./text";
export type * from "./types";
