import { expect, markDays } from './fixtures.js';

/** Opens Find on one real rider's card, repeated as Rider 0, Rider 1 and so on. */
export async function openCrowdedFind(server, openPhone, size) {
  await markDays(await server.newRider(), { 0: 'all' });
  const { page, rider, visit } = await openPhone({ path: '/settings/safety' });
  const answer = await rider.get('/find');
  const items = Array.from({ length: size }, (_, row) => ({
    ...answer.items[0],
    id: String(row),
    displayName: `Rider ${row}`,
  }));
  await page.route(/\/find\?/, (route) => route.fulfill({ json: { ...answer, items } }));
  await visit('/');

  const cards = page.getByRole('group', { name: /^Rider \d/ });
  const cardAt = (row) => page.getByRole('group', { name: `Rider ${row}`, exact: true });

  /** The list only estimates where a distant row is, so this closes in on it. */
  const scrollTo = (row) =>
    expect(async () => {
      await cards.last().evaluate((card, wanted) => {
        let list = card;
        while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
        const rowsAway = wanted - card.ariaLabel.split(' ')[1];
        list.scrollTop +=
          card.getBoundingClientRect().top + rowsAway * card.parentElement.offsetHeight - 200;
      }, row);
      await expect(cardAt(row)).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [0] });

  return { page, cards, cardAt, scrollTo };
}
