import { cleanPastedText, type CleanedText } from "@chiosa/grammar";

/** A keyboard inserts at most one word at a time, so several words at once are a paste. */
const MIN_PASTED_WORD_COUNT = 4;

function countEqualLeadingItems(first: string[], second: string[]): number {
  const index = first.findIndex((item, itemIndex) => item !== second[itemIndex]);
  return index < 0 ? first.length : index;
}

/**
 * Cleans the part of `text` that was pasted into `previousText`, and leaves the rest as it is.
 * Returns null when the change was typed. React Native's text input has no paste event.
 */
export function cleanPastedChange(previousText: string, text: string): CleanedText | null {
  const previousTokens = previousText.match(/\s+|\S+/g) ?? [];
  const tokens = text.match(/\s+|\S+/g) ?? [];
  const start = countEqualLeadingItems(previousTokens, tokens);
  const suffixCount = countEqualLeadingItems(
    previousTokens.slice(start).reverse(),
    tokens.slice(start).reverse(),
  );
  const end = tokens.length - suffixCount;
  const insertion = tokens.slice(start, end).join("");
  const pastedText = insertion.trim();
  if (pastedText.split(/\s+/).length < MIN_PASTED_WORD_COUNT) return null;

  const cleaned = cleanPastedText(pastedText);
  const cleanedInsertion = insertion.replace(pastedText, () => cleaned.text);
  return {
    ...cleaned,
    text: [...tokens.slice(0, start), cleanedInsertion, ...tokens.slice(end)].join(""),
  };
}
