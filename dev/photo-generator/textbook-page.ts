// Typesets a passage as an Italian school textbook does.
import { guessLanguage, splitSentences } from "@chiosa/grammar";
import type { PhotoOptions } from "./photo-options";
import type { Random } from "./random";

const INTRODUCTIONS = [
  "Prima di tradurre, leggi tutto il brano e sottolinea i verbi: ti aiuteranno a riconoscere le proposizioni principali e quelle subordinate.",
  "Con poche frasi l’autore delinea una situazione esemplare, destinata a rimanere celebre.",
  "Una pagina famosa, spesso imitata nei secoli successivi. Osserva come ogni periodo prepari la conclusione, affidata alle ultime parole.",
] as const;
const NOTES = [
  "Sottinteso il soggetto della frase precedente.",
  "Qui ha valore causale.",
  "Traduci «in seguito».",
];
const HEADING_COLORS = ["#a3242b", "#1c5a94", "#1f6b4a", "#222"] as const;
const VERSE_LINE = /\S.{0,42}(?=\s|$)/g;

export function createTextbookPage(options: PhotoOptions, random: Random): string {
  const { title, author, sourceText, font, layout, surroundings, tier } = options;
  const lineHeight = random.getNumber(1.25, 1.5).toFixed(2);
  const notes = NOTES.map((note, index) => `<b>${index + 1}.</b> ${note}`).join(" &nbsp; ");
  const facingSide = random.pickItem(["left", "right"]);

  return `<style>
    .page { position: relative; width: 36em; padding: 2.5em 3.5em; color: #1d1b19; background: #f6f2e8; font: 1em/${lineHeight} "${font}"; }
    h1 { margin: 0 0 0.5em; font: bold 1.15em sans-serif; color: ${random.pickItem(HEADING_COLORS)}; }
    p { margin: 0; }
    sup { font-size: 0.62em; line-height: 0; }
    u { text-decoration: underline #88847e 0.06em; text-underline-offset: 0.17em; text-decoration-skip-ink: none; }
    .introduction { margin-bottom: 0.7em; font: italic 0.85em/1.3 ${random.pickItem(["serif", "Literata"])}; }
    .passage { position: relative; }
    .justified, .columns { text-align: justify; }
    .ragged, .verse, .exercises { hyphens: none; }
    .verse { margin-left: 4em; white-space: nowrap; }
    .exercises p { padding-left: 1.3em; text-indent: -1.3em; }
    .columns { columns: 2; column-gap: 2em; }
    .line-number { position: absolute; right: calc(100% + 0.8em); }
    .line-number small { font: 0.6em sans-serif; }
    .author { margin: 0.6em 0 1.2em; text-align: right; font: 0.75em sans-serif; }
    .notes { font: 0.7em/1.3 sans-serif; }
    .facing-page { position: absolute; top: 0; bottom: 0; ${facingSide}: 100%; width: 36em; padding: 2em 1em; overflow: hidden; text-align: justify; background: #e4dfd3; box-shadow: 0 0 1.2em #0009; transform: skewY(${random.getNumber(-4, 4)}deg); transform-origin: ${facingSide}; }
    .show-through { position: absolute; inset: 3.2em 3.5em; overflow: hidden; opacity: 0.09; transform: scaleX(-1); filter: blur(0.04em); }
  </style>
  <div class="page">
    ${tier === "hard" ? `<div class="show-through">${sourceText.repeat(2)}</div>` : ""}
    ${surroundings === "facing-page" ? `<div class="facing-page">${`${sourceText} `.repeat(4)}</div>` : ""}
    <h1>${Math.round(random.getNumber(10, 300))} &nbsp;${title}</h1>
    <p class="introduction">${random.pickItem(INTRODUCTIONS)}</p>
    <div class="passage ${layout}">${createLineNumbers(layout)}${createPassage(options, random)}</div>
    <p class="author">${random.pickItem([`(${author})`, `(da ${author})`, author])}</p>
    <p class="notes">${notes}</p>
  </div>`;
}

function createLineNumbers(layout: PhotoOptions["layout"]): string {
  const lineNumbers = layout === "justified" || layout === "verse" ? [1, 5] : [];
  return lineNumbers
    .map(
      (line) => `<div class="line-number" style="top: ${line - 1}lh"><small>${line}</small></div>`,
    )
    .join("");
}

function createPassage({ sourceText, layout, tier }: PhotoOptions, random: Random): string {
  let footnoteCount = 0;

  function formatWord(word: string): string {
    const hyphenated = word.replace(
      /(?<=.[aeiouαεηιουω])(?=[cdlmnprtδθκλμνπρτ][aeiouαεηιουω].)/g,
      "&shy;",
    );
    const underlined =
      tier === "hard" && random.getBoolean(0.15) ? `<u>${hyphenated}</u>` : hyphenated;
    const hasFootnote = footnoteCount < NOTES.length && word.length > 4 && random.getBoolean(0.08);
    return hasFootnote ? `${underlined}<sup>${++footnoteCount}</sup>` : underlined;
  }

  return splitParagraphs(sourceText, layout)
    .map((text) => text.replace(/\p{L}+/gu, formatWord))
    .map((html, index) => `<p>${layout === "exercises" ? `<b>${index + 1}.</b> ` : ""}${html}</p>`)
    .join("");
}

function splitParagraphs(text: string, layout: PhotoOptions["layout"]): string[] {
  if (layout === "verse") return text.match(VERSE_LINE) ?? [];
  if (layout !== "exercises") return [text];
  return splitSentences(guessLanguage(text), text).map(({ start, end }) => text.slice(start, end));
}
