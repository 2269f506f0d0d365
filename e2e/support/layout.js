/** Sets the browser's own font size, as a rider with poor sight would. It holds from the next load. */
export async function setTextScale({ context, page }, scale) {
  const devtools = await context.newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}

/** Words that run off the side, are clipped by their box, or are split across two lines. */
export const wordsCutOff = (page) =>
  page.evaluate(() => {
    const SLACK = 2;
    // A longer word, such as an e-mail address, has to break somewhere.
    const LONGEST_WHOLE_WORD = 12;

    function isClipped(box, element) {
      for (let parent = element; parent; parent = parent.parentElement) {
        const style = getComputedStyle(parent);
        // A preview that ends in an ellipsis, and a row that scrolls sideways, are meant to.
        if (style.textOverflow === 'ellipsis' || style.overflowX === 'auto') return false;
        if (style.overflowX !== 'hidden') continue;
        const edge = parent.getBoundingClientRect();
        if (box.left < edge.left - SLACK || box.right > edge.right + SLACK) return true;
        if (style.overflowY === 'auto') return false;
        if (box.top < edge.top - SLACK || box.bottom > edge.bottom + SLACK) return true;
      }
      return false;
    }

    const found = [];
    const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (!node.parentElement.checkVisibility({ visibilityProperty: true })) continue;
      for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{N}@.]+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const boxes = [...range.getClientRects()];
        const split = new Set(boxes.map((box) => box.top)).size > 1;
        if (split && word.length <= LONGEST_WHOLE_WORD) found.push(`split: ${word}`);
        if (boxes.some((box) => isClipped(box, node.parentElement))) found.push(`clipped: ${word}`);
      }
    }
    return found;
  });

/** Controls that are under 44 points, too small for a gloved thumb. */
export const smallTargets = (page) =>
  page
    .locator('button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]')
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => control.ariaLabel ?? control.textContent),
    );

/** Words drawn smaller than this. The tab bar keeps its size, as the system's own does. */
export const wordsUnder = (page, pixels) =>
  page.locator('[dir]:not(html):visible:not([role=navigation] *, nav *)').evaluateAll(
    (texts, least) =>
      texts
        .filter((text) => /[\p{L}\p{N}]/u.test(text.textContent))
        .filter((text) => parseFloat(getComputedStyle(text).fontSize) < least)
        .map((text) => text.textContent),
    pixels,
  );

/** The icons on the page that the built font lacks. */
export const iconsWithoutGlyph = (page) =>
  page
    .locator('[data-icon]')
    .evaluateAll((icons) =>
      icons
        .filter((icon) => getComputedStyle(icon, '::before').content === 'none')
        .map((icon) => icon.dataset.icon),
    );
