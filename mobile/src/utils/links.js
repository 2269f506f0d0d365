import { LinkifyIt } from 'linkify-it';

// Only web addresses: any other scheme could start something on the phone.
const webLinks = new LinkifyIt({ fuzzyEmail: false })
  .add('ftp:', null)
  .add('mailto:', null)
  .add('//', null);

// From a plus or a zero, nine digits or more, which no date or time of day has.
const PHONE = /(^|[\s(])((?:\+\d|0)(?:[ ()-]{0,2}\d){8,14})(?![\d:])/g;

const phonesIn = (text) =>
  [...text.matchAll(PHONE)].map(({ 1: before, 2: number, index }) => ({
    index: index + before.length,
    lastIndex: index + before.length + number.length,
    url: `tel:${number.replace('(0)', '').replace(/[^\d+]/g, '')}`,
  }));

/** A text in parts `{ text, url? }`, where web addresses and phone numbers have a `url`. */
export function splitAtLinks(text) {
  const links = [...(webLinks.match(text) ?? []), ...phonesIn(text)];
  const parts = [];
  let from = 0;
  for (const { index, lastIndex, url } of links.sort((one, other) => one.index - other.index)) {
    if (index < from) continue;
    parts.push({ text: text.slice(from, index) }, { text: text.slice(index, lastIndex), url });
    from = lastIndex;
  }
  return [...parts, { text: text.slice(from) }];
}
