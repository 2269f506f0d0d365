/** The browser's font size setting, which sizes in pixels would otherwise ignore. */
export const BROWSER_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
