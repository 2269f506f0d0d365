/** Downloads a text file. */
export async function handOverFile({ name, mimeType, text }) {
  const href = `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
