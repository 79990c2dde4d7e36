import escapeHtml from "escape-html";

/** HTML that is already escaped. Only `html` creates it. */
export type Markup = { source: string };
type Interpolation = string | number | Markup | Markup[] | undefined;

function renderValue(value: Interpolation = ""): string {
  if (Array.isArray(value)) return value.map(renderValue).join("");
  return typeof value === "object" ? value.source : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string, so that text cannot become markup. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return {
    source: literals.map((literal, index) => literal + renderValue(values[index])).join(""),
  };
}
