import { expect, type Page } from '@playwright/test';

const NARROWEST_PHONE = { width: 320, height: 568 };

interface Allowance {
  /** Text that the design shortens on purpose, such as a message preview. */
  mayTruncate?: RegExp;
}

/** Runs in the page, so it can use nothing from this module. */
function findCutOff() {
  const SLACK = 1;
  const scrolls = (overflow: string) => overflow === 'auto' || overflow === 'scroll';

  /** Walks outward until something clips the box. What can be scrolled into view is not cut. */
  function clipping(box: DOMRect, start: Element | null) {
    let sideways = true;
    let downward = true;
    for (let parent = start; parent; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (style.display === 'inline' || style.display === 'contents') continue;
      const frame = parent.getBoundingClientRect();
      // A list that scrolls down has no business scrolling sideways too.
      if (scrolls(style.overflowX) && !scrolls(style.overflowY)) sideways = false;
      if (scrolls(style.overflowY)) downward = false;

      const isWider = box.left < frame.left - SLACK || box.right > frame.right + SLACK;
      // A line's box is a little taller than its letters, so only its middle has to show.
      const middle = box.top + box.height / 2;
      const isLower = middle > frame.bottom;
      if (sideways && style.overflowX !== 'visible' && isWider) return parent;
      if (downward && style.overflowY !== 'visible' && isLower) return parent;
    }
    const isOffScreen = box.left < -SLACK || box.right > innerWidth + SLACK;
    return sideways && isOffScreen ? document.documentElement : null;
  }

  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[aria-hidden="true"], [inert], textarea');

  const findings = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { parentElement: element, textContent } = texts.currentNode;
    if (!element || !textContent?.trim() || !isShown(element)) continue;
    const range = document.createRange();
    // Spaces at the end of a wrapped line hang outside it, so words are measured one by one.
    const clipper = [...textContent.matchAll(/\S+/g)]
      .map(({ 0: word, index }) => {
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        return clipping(range.getBoundingClientRect(), element);
      })
      .find(Boolean);
    if (!clipper) continue;
    const hasEllipsis = getComputedStyle(clipper).textOverflow === 'ellipsis';
    findings.push({ text: textContent.trim(), hasEllipsis });
  }

  for (const control of document.querySelectorAll(
    'button, a, input, [role="button"], [role="tab"]',
  )) {
    if (!isShown(control) || !clipping(control.getBoundingClientRect(), control.parentElement))
      continue;
    findings.push({ text: control.ariaLabel ?? control.textContent, hasEllipsis: false });
  }
  return findings;
}

/** The words and controls that are clipped, shortened or off the screen at the present size. */
export async function cutOff(page: Page, { mayTruncate }: Allowance = {}) {
  return (await page.evaluate(findCutOff))
    .filter(({ text, hasEllipsis }) => !(hasEllipsis && mayTruncate?.test(text)))
    .map(({ text }) => text);
}

/** Nothing is cut off on the narrowest phone. The page gets its size back afterwards. */
export async function expectNothingCutOff(page: Page, allowance: Allowance = {}) {
  const before = page.viewportSize();
  await page.setViewportSize(NARROWEST_PHONE);
  await expect.poll(() => cutOff(page, allowance), 'cut off at 320 wide').toEqual([]);
  if (before) await page.setViewportSize(before);
}
