const UNTITLED_WORD_COUNT = 5;

export type Titled = { title: string } & ({ sourceText: string } | { opening: string });

/** The title of a passage or catalog entry, or its opening words when it has none. */
export function getDisplayTitle(passage: Titled): string {
  if (passage.title) return passage.title;
  const words = ("opening" in passage ? passage.opening : passage.sourceText).trim().split(/\s+/);
  const opening = words.slice(0, UNTITLED_WORD_COUNT).join(" ");
  return words.length > UNTITLED_WORD_COUNT ? `${opening.replace(/[.,;:·]+$/, "")}…` : opening;
}

export type PassageLink = { id: string; title: string };

export function createPassageLink(passage: Titled & { id: string }): PassageLink {
  return { id: passage.id, title: getDisplayTitle(passage) };
}
