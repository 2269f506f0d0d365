/**
 * Playwright taps faster than any thumb, so the app would take two single taps on one spot for a
 * double tap. This dates each single tap a second later than the last, and a second tap just
 * after its first, however busy the machine is.
 */
export const paceTaps = (context) =>
  context.addInitScript(() => {
    let tappedAt = 0;
    function redate(event) {
      if (event.type === 'mousedown') tappedAt += event.detail < 2 ? 1000 : 150;
      Object.defineProperty(event, 'timeStamp', { value: tappedAt });
    }
    for (const type of ['mousedown', 'mouseup', 'click']) addEventListener(type, redate, true);
  });

/** Two taps on one spot, far enough apart for the screen to have changed under the second. */
export async function doubleTap(locator) {
  const page = locator.page();
  await locator.click();
  await page.waitForTimeout(120);
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}
