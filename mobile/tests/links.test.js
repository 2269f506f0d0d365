import { splitAtLinks } from '../src/utils/links';

test.each([
  ['See (https://example.com/a_(b)).', ['https://example.com/a_(b)']],
  ['079 123 45 67 or +1 (970) 555-0142', ['tel:0791234567', 'tel:+19705550142']],
  ['+41 (0)79 123 45 67', ['tel:+41791234567']],
  ['On 2027-02-10 at 09:30, or 08-02-2027 10:15', []],
  ['javascript:alert(1) mailto:a@example.com //example.com', []],
])('the links in "%s"', (text, urls) => {
  const parts = splitAtLinks(text);
  expect(parts.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
