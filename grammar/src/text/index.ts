export { removeDiacritics } from "./characters";
export { createLookupKey } from "./lookup-key";
export { splitSentences } from "./split-sentences";
export { splitWords } from "./split-words";
