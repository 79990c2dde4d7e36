/** A longer quotation is a speech, which is split into its sentences. */
const MAX_ENCLOSURE_LENGTH = 160;

const CLOSER_BY_OPENER: Partial<Record<string, string>> = {
  "«": "»",
  "“": "”",
  "„": "“",
  '"': '"',
  "(": ")",
  "[": "]",
};

/**
 * For each offset of `text`, the offset of the mark that closes the outermost short quotation or
 * parenthesis around it; 0 outside any.
 */
export function findEnclosureEnds(text: string): Uint32Array {
  const enclosureEnds = new Uint32Array(text.length);
  const startByCloser = new Map<string, number>();
  for (const { 0: mark, index } of text.matchAll(/[«»“”„"()[\]]/g)) {
    const start = startByCloser.get(mark);
    const closer = CLOSER_BY_OPENER[mark];
    if (start !== undefined) {
      startByCloser.delete(mark);
      if (index - start <= MAX_ENCLOSURE_LENGTH) enclosureEnds.fill(index, start, index);
    } else if (closer !== undefined) {
      const isUnmatchedCloser = mark === '"' && /[\s.,;]/.test(text.charAt(index + 1));
      if (!isUnmatchedCloser) startByCloser.set(closer, index);
    }
  }
  return enclosureEnds;
}
