import { LIGHT_PALETTE } from "@/lib/theme/palettes";

/** TrueType files in base64. */
export type EmbeddedFonts = { regular: string; bold: string };

const { accent, text, textMuted, hairline, warning } = LIGHT_PALETTE;

export function buildPrintStyles(fonts: EmbeddedFonts): string {
  return `
    @font-face { font-family: Literata; src: url(data:font/ttf;base64,${fonts.regular}); }
    @font-face { font-family: Literata; font-weight: 600; src: url(data:font/ttf;base64,${fonts.bold}); }
    @page { size: A4; margin: 16mm; @bottom-right { content: counter(page); font: 8pt Literata; } }
    body { margin: 0; color: ${text}; font: 8.5pt/1.35 Literata, serif; overflow-wrap: break-word; }
    h1, h2, h3, p { margin: 0 0 4pt; }
    h1 { font-size: 20pt; line-height: 1.2; }
    h2 { margin-top: 20pt; color: ${accent}; font-size: 14pt; }
    h3 { margin-top: 14pt; font-size: 10.5pt; }
    h2, h3, .sentence { break-after: avoid; }
    table { width: 100%; margin: 6pt 0; border-collapse: collapse; table-layout: fixed; }
    thead { display: table-header-group; }
    tr, .construction { break-inside: avoid; }
    th, td { padding: 2pt 8pt 2pt 0; text-align: left; vertical-align: top; }
    th { border-bottom: 1pt solid ${accent}; color: ${accent}; font-size: 8.5pt; }
    td { border-bottom: 0.5pt solid ${hairline}; }
    .parallel td { padding: 5pt 12pt 5pt 0; }
    .parallel td, .sentence { font-size: 10.5pt; }
    .muted, small { color: ${textMuted}; font-weight: 400; }
    small { margin-right: 4pt; font-size: 8pt; }
    .construction .muted { display: block; }
    .status { display: block; color: ${warning}; font-size: 8pt; }
    .disclaimer { margin: 10pt 0; padding-left: 8pt; border-left: 2pt solid ${accent}; color: ${textMuted}; }
  `;
}
