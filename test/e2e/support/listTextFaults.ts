import type { Page } from 'playwright-core';

/** Runs in the page, so it can use nothing from outside its own body. */
function findFaultsInPage(): string[] {
  const TOLERANCE_PX = 1;
  /** A run of Latin letters and digits, inside which a line should not break. */
  const WORD_PATTERN = /[\p{Script=Latin}\d]+/gu;
  /** The timeline pans past the screen's edges without being a scroll view. */
  const PANNED_SELECTOR = '[data-testid="decor-timeline"]';

  function listLineRects(node: Node, startIndex: number, endIndex: number): DOMRect[] {
    const range = new Range();
    range.setStart(node, startIndex);
    range.setEnd(node, endIndex);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function listMatchRects(node: Text, pattern: RegExp): DOMRect[][] {
    const matches = [...node.data.matchAll(pattern)];
    return matches.map((match) => listLineRects(node, match.index, match.index + match[0].length));
  }

  /** The boxes of `element` and its ancestors, inside the first one that scrolls along `axis`. */
  function listContainers(element: Element | null, axis: 'overflowX' | 'overflowY'): DOMRect[] {
    if (!element || ['auto', 'scroll'].includes(getComputedStyle(element)[axis])) return [];
    const boxes = [element.getBoundingClientRect(), ...listContainers(element.parentElement, axis)];
    return boxes.filter(({ width, height }) => width > 0 && height > 0);
  }

  function isTruncated(element: Element): boolean {
    const { overflowX, fontSize } = getComputedStyle(element);
    const hasHiddenLine = element.scrollHeight > element.clientHeight + parseFloat(fontSize) / 2;
    return overflowX !== 'visible' && (element.scrollWidth > element.clientWidth || hasHiddenLine);
  }

  function isOverflowing(node: Text): boolean {
    const columns = listContainers(node.parentElement, 'overflowX');
    const rows = listContainers(node.parentElement, 'overflowY');
    return listMatchRects(node, /\S+/g)
      .flat()
      .some(
        ({ left, right, top, bottom, height }) =>
          columns.some((box) => left < box.left - TOLERANCE_PX || right > box.right + TOLERANCE_PX) ||
          // A font's box is taller than its glyphs.
          rows.some((box) => top + height / 4 < box.top || bottom - height / 4 > box.bottom),
      );
  }

  function describeFault(node: Text): string[] {
    if (isTruncated(node.parentElement!)) return [`"${node.data}" is truncated`];
    if (isOverflowing(node)) return [`"${node.data}" overflows its container`];
    const hasBrokenWord = listMatchRects(node, WORD_PATTERN).some((rects) => rects.length > 1);
    return hasBrokenWord ? [`"${node.data}" breaks inside a word`] : [];
  }

  // A sheet that is still sliding in is partly below the screen.
  for (const animation of document.getAnimations()) {
    if (animation.effect?.getTiming().iterations !== Infinity) animation.finish();
  }

  return [...document.body.querySelectorAll('*')]
    .filter((element) => element.checkVisibility() && !element.closest(PANNED_SELECTOR))
    .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
    .flatMap(describeFault);
}

/** Each rendered text that is truncated, leaves its container or breaks inside a word, one line each. */
export function listTextFaults(page: Page): Promise<string[]> {
  return page.evaluate(findFaultsInPage);
}
