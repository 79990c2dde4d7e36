import type { Passage, Sentence } from "@chiosa/contract";
import {
  CONSTRUCTION_TERMS,
  describeFeatures,
  PART_OF_SPEECH_TERMS,
  type Language,
} from "@chiosa/grammar";
import { i18n } from "@/lib/i18n/i18n";
import { getDisplayTitle } from "@/lib/library/display-title";
import { quoteTokens } from "@/lib/passage/text/written-words";
import { listVocabularyItems } from "@/lib/passage/vocabulary/vocabulary-items";
import {
  describeFunction,
  listWords,
  type AnalyzedWord,
  type WordStatus,
} from "@/lib/word/analyzed-word";
import { html, type Markup } from "./markup";
import { buildPrintStyles, type EmbeddedFonts } from "./print-styles";

const MAX_FILE_NAME_LENGTH = 60;
const t = i18n.getFixedT("it", ["pdf", "common"]);
const GENERATED_LABEL = html`<small>· ${t("common:provenance.generated")}</small>`;

type Cell = string | number | Markup | undefined;

/** Each column is its heading and its share of the width, in percent. */
function renderTable(columns: [heading: Cell, width: number][], rows: Cell[][]): Markup {
  const headings = columns.map(
    ([heading, width]) => html`<th style="width: ${width}%">${heading}</th>`,
  );
  const bodyRows = rows.map(
    (cells) =>
      html`<tr>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}

function renderStatus(status: WordStatus): Markup | undefined {
  if (status !== "contradicted" && status !== "corrected") return undefined;
  return html`<span class="status">${t(`status.${status}`)}</span>`;
}

function renderTranslation({ sentences }: Passage): Markup {
  return renderTable(
    [
      [t("original"), 48],
      [html`${t("translation")} ${GENERATED_LABEL}`, 52],
    ],
    sentences.map(({ index, original, translation, translationCorrection }) => [
      html`<small>${index + 1}</small> ${original}`,
      html`${translation}${translationCorrection === null ? "" : renderStatus("corrected")}`,
    ]),
  );
}

function listWordCells(language: Language, word: AnalyzedWord): Cell[] {
  const { paradigm, pos, meaning } = word.token;
  return [
    html`<b>${word.surface}</b>${renderStatus(word.status)}`,
    paradigm,
    html`<span class="muted">${PART_OF_SPEECH_TERMS[pos]}</span>
      ${describeFeatures(language, word.features)}`,
    describeFunction(word),
    meaning,
  ];
}

function renderAnalysis(language: Language, sentence: Sentence): Markup {
  const table = renderTable(
    [
      [t("columns.word"), 17],
      [t("columns.paradigm"), 24],
      [t("columns.parse"), 26],
      [t("columns.function"), 18],
      [t("columns.meaning"), 15],
    ],
    listWords(sentence).map((word) => listWordCells(language, word)),
  );
  const constructions = sentence.constructions.map(
    ({ type, tokenIndexes, note }) =>
      html`<p class="construction">
        <b>${CONSTRUCTION_TERMS[type]}</b> «${quoteTokens(sentence, tokenIndexes)}»
        <span class="muted">${note}</span>
      </p>`,
  );
  return html`<h3>${t("sentence", { number: sentence.index + 1 })}</h3>
    <p class="sentence">${sentence.original}</p>
    ${table}${constructions}`;
}

function renderVocabulary(passage: Passage): Markup {
  return renderTable(
    [
      [t("columns.paradigm"), 55],
      [t("columns.meaning"), 33],
      [t("columns.count"), 12],
    ],
    listVocabularyItems(passage, "alphabetical").map(({ token, meaning, count }) => [
      token.paradigm,
      meaning,
      count,
    ]),
  );
}

/** The printable page of a passage whose corrections are already applied. */
export function buildPassageDocument(passage: Passage, fonts: EmbeddedFonts): string {
  const { language, author, sentences } = passage;
  const title = getDisplayTitle(passage);
  const subtitle = [author, t(`common:language.${language}`), t("common:appName")]
    .filter(Boolean)
    .join(" · ");
  const head = html`<meta charset="utf-8" /><title>${title}</title>`;
  const body = html`
    <h1>${title}</h1>
    <p class="muted">${subtitle}</p>
    <p class="disclaimer">${t("common:disclaimer")}. ${t("advice")}</p>
    <section class="parallel">${renderTranslation(passage)}</section>
    <h2>${t("analysis")} ${GENERATED_LABEL}</h2>
    ${sentences.map((sentence) => renderAnalysis(language, sentence))}
    <h2>${t("vocabulary")} ${GENERATED_LABEL}</h2>
    ${renderVocabulary(passage)}
  `;
  return `<!doctype html><html lang="it"><head>${head.source}<style>${buildPrintStyles(fonts)}</style></head><body>${body.source}</body></html>`;
}

/** Only the title's letters and digits, so that it cannot form a path. */
export function getDocumentFileName(passage: Passage): string {
  const words = getDisplayTitle(passage)
    .slice(0, MAX_FILE_NAME_LENGTH)
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return `${words?.join("-") ?? t("defaultFileName")}.pdf`;
}
