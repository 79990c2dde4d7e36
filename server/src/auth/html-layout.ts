// Mail clients ignore style sheets, so the layout is a table with inline styles.
import escapeHtml from "escape-html";

const ACCENT_COLOR = "#86266b";
const PAGE_COLOR = "#f1f2f5";
const FONT_FAMILY = "-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

export function renderParagraph(text: string): string {
  return `<p style="margin:16px 0 0">${escapeHtml(text)}</p>`;
}

export function renderFootnote(text: string): string {
  return `<p style="margin:24px 0 0;font-size:14px;color:#5b5e68">${escapeHtml(text)}</p>`;
}

export function renderCode(code: string): string {
  return `<p style="margin:16px 0 0;padding:14px;border-radius:8px;background:${PAGE_COLOR};font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">${escapeHtml(code)}</p>`;
}

export function renderButton(label: string, url: string): string {
  return `<a href="${escapeHtml(url)}" style="display:block;margin:16px 0 0;padding:14px;border-radius:8px;background:${ACCENT_COLOR};color:#ffffff;font-weight:700;text-align:center;text-decoration:none">${escapeHtml(label)}</a>`;
}

/** `blocks` are results of the functions above. */
export function renderDocument(title: string, blocks: string[]): string {
  return `<!doctype html>
<html lang="it">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(title)}</title>
</head>
<body style="margin:0;padding:24px 16px;background:${PAGE_COLOR}">
<table role="presentation" align="center" width="100%" style="max-width:440px;border:1px solid #dcdee4;border-radius:16px;background:#ffffff">
<tr><td style="padding:28px 24px;font-family:${FONT_FAMILY};font-size:16px;line-height:1.5;color:#1c1d22">
<p style="margin:0;font-family:Georgia,serif;font-size:28px;font-weight:700;color:${ACCENT_COLOR}">Chiosa</p>
<h1 style="margin:16px 0 0;font-size:20px">${escapeHtml(title)}</h1>
${blocks.join("\n")}
</td></tr>
</table>
</body>
</html>`;
}
