/** On a phone a multiline input grows with its text. A textarea does so only with this rule. */
export function addBrowserStyles(): void {
  const style = document.createElement("style");
  style.textContent = "textarea { field-sizing: content; }";
  document.head.append(style);
}
