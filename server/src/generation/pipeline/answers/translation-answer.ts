import { sanitizeModelText } from "../../../model/request-json";
import { InvalidAnswerError } from "../../../model/request-with-retry";

const CLOSING_TAG = "</t>";
const OPENING_TAG_PATTERN = /<t\s+n\s*=\s*["'“]?(\d+)["'”]?\s*>/;
/** A model may escape these because the format resembles XML. */
const XML_ENTITIES: Record<string, string> = {
  "&quot;": '"',
  "&apos;": "'",
  "&#39;": "'",
  "&lt;": "<",
  "&gt;": ">",
  "&amp;": "&",
};

function cleanTranslation(text: string): string {
  return sanitizeModelText(text)
    .replace(/&#?\w+;/g, (entity) => XML_ENTITIES[entity] ?? entity)
    .replace(/\s+/g, " ")
    .trim();
}

/**
 * Yields each sentence's translation when its closing tag arrives. Text outside the tags is
 * ignored. Throws `InvalidAnswerError` unless the tags are numbered 1 to `sentenceCount`.
 */
export async function* readTranslations(
  chunks: AsyncIterable<string>,
  sentenceCount: number,
): AsyncIterable<string> {
  const formatRule = `servono ${sentenceCount} righe <t n="…">…</t>, numerate in ordine da 1`;
  let expectedNumber = 1;
  let buffer = "";
  for await (const chunk of chunks) {
    const elements = (buffer + chunk).split(CLOSING_TAG);
    buffer = elements.pop() ?? "";
    for (const element of elements) {
      const [, number, text = "", ...unclosedParts] = element.split(OPENING_TAG_PATTERN);
      const translation = cleanTranslation(text);
      const isExpected = Number(number) === expectedNumber && expectedNumber <= sentenceCount;
      if (!isExpected || translation === "" || unclosedParts.length > 0) {
        throw new InvalidAnswerError([`la riga ${expectedNumber} è errata o vuota`, formatRule]);
      }
      expectedNumber++;
      yield translation;
    }
  }
  if (expectedNumber <= sentenceCount) {
    throw new InvalidAnswerError([`manca la frase ${expectedNumber}`, formatRule]);
  }
}
