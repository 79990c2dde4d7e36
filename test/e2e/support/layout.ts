import { expect, type Page } from "@playwright/test";

/** Runs in the page. The content of a horizontal scroll view may extend past the viewport. */
function findOverflows() {
  function isInHorizontalScrollView(element: Element | null): boolean {
    if (!element) return false;
    const { overflowX, overflowY } = getComputedStyle(element);
    return (
      (overflowX === "auto" && overflowY === "hidden") ||
      isInHorizontalScrollView(element.parentElement)
    );
  }

  function isInVerticalScrollView(element: Element | null): boolean {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowY === "auto" ||
      isInVerticalScrollView(element.parentElement)
    );
  }

  function isOffScreen(element: Element) {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const overflowsX = Math.round(left) < 0 || Math.round(right) > innerWidth;
    const overflowsY = Math.round(top) < 0 || Math.round(bottom) > innerHeight;
    return (
      (overflowsX && !isInHorizontalScrollView(element.parentElement)) ||
      (overflowsY && !isInVerticalScrollView(element.parentElement))
    );
  }

  // React Native Web sets `dir` on every text and input, and `tabindex` on every control.
  return [...document.querySelectorAll("[dir=auto], [role][tabindex]")]
    .filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
    .filter(isOffScreen)
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** Runs in the page. An email address has no spaces, so it may break anywhere. */
function findBrokenWords() {
  const brokenWords: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (node.textContent!.includes("@")) continue;
    for (const { 0: word, index } of node.textContent!.matchAll(/\p{L}+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineTops.size > 1) brokenWords.push(word);
    }
  }
  return brokenWords;
}

/** Fails on any word that is split across lines because it is wider than its container. */
export async function expectNoBrokenWords(page: Page) {
  expect(await page.evaluate(findBrokenWords)).toEqual([]);
}

/** Fails on any text or control that is outside the viewport and cannot be scrolled into it. */
export async function expectNoOverflow(page: Page) {
  // Polled, because a sheet slides in from outside the viewport.
  await expect.poll(() => page.evaluate(findOverflows), { timeout: 10_000 }).toEqual([]);
}
