// Each function runs in the page, so it cannot use anything else from this module.

/** Returns the texts that reach past a side of the window, outside a sideways scroller or swipe. */
export function findOverflowingTexts() {
  const isMovableSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      element.matches('[data-testid=record-row][aria-disabled=true]') ||
      isMovableSideways(element.parentElement));

  return [...document.querySelectorAll('[dir=auto], input, textarea, [role=button]')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => !isMovableSideways(element))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .map((element) => element.outerHTML);
}

/** Returns the amounts that are clipped by their text element or broken over two lines. */
export function findTruncatedAmounts() {
  const truncatedAmounts: string[] = [];
  const walker = document.createTreeWalker(document.querySelector('#root')!, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!;
    if (!element.checkVisibility({ visibilityProperty: true })) continue;
    for (const match of node.textContent!.matchAll(/[\d,]+\.\d\d/g)) {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const isClipped =
        range.getBoundingClientRect().right > element.getBoundingClientRect().right + 1;
      if (isClipped || range.getClientRects().length > 1) truncatedAmounts.push(match[0]);
    }
  }
  return truncatedAmounts;
}

/** Returns the controls that have no accessible name or are under 44 points on a side. */
export function findInaccessibleControls() {
  const selector = '[role=button], [role=radio], [role=switch], input, textarea';
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((control) => !control.closest('[aria-hidden=true]'))
    .filter(
      (control) =>
        !control.getAttribute('aria-label') ||
        Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map((control) => control.outerHTML);
}
