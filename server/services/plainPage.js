/** A page of a few paragraphs. Both arguments are HTML. */
export const plainPage = (title, body) => `<!doctype html><html lang="en"><title>${title}</title>
<meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark">
<main style="font: 1.1rem/1.5 system-ui; max-width: 34rem; margin: 10vh auto; padding: 0 1.5rem">
<h1>${title}</h1>${body}</main>`;
