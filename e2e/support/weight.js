/** The bytes of the app's files that have come over the wire: its `code` with the page, and `all`. */
export const bytesLoadedBy = (page) =>
  page.evaluate(() => {
    const files = performance.getEntries().filter(({ name }) => name.includes('/app/'));
    const weigh = (some) => some.reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0);
    return {
      code: weigh(files.filter(({ name }) => !/\.(woff2|png|ico|css)$/.test(name))),
      all: weigh(files),
    };
  });
