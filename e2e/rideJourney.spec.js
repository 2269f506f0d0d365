import { readFile } from 'node:fs/promises';

import ICAL from 'ical.js';

import { DAY, HOUR, MINUTE } from '../rules/index.js';
import { dayOf } from './support/calendar.js';
import { bubble, pinnedRide } from './support/chat.js';
import { expect, markDays, ridersNamed, test } from './support/fixtures.js';
import { button, press, shown } from './support/locators.js';
import { doubleTap } from './support/thumb.js';

const todaysRide = (page) => page.getByRole('region', { name: /^Today's ride/ });

/** What each phone has stored is the same, and is there after a restart without signal. */
async function expectBothToHave(phones, rides) {
  for (const { page, context, signal, visit } of phones) {
    const rows = button(page, /With (Ana|Ben)/);
    await visit('/coming-up');
    await expect(rows).toHaveText(rides);
    await context.clock.runFor(1000);
    await signal.cut();
    await page.reload();
    await expect(rows).toHaveText(rides);
    await expect(rows.first()).toContainText('Last checked');
    await signal.restore();
  }
}

test('two riders in different time zones get from a request to the lift, one of them always away', async ({
  server,
  openPhone,
  skipTime,
}) => {
  test.setTimeout(4 * MINUTE);
  const riders = await ridersNamed(server, 'Ana', 'Ben');
  for (const rider of riders) await markDays(rider, { 0: 'pm', 3: 'am', 4: 'pm' });
  await riders[1].post('/billing/purchase', { plan: 'monthly' });
  const ride = { resortId: 'zermatt', date: '2027-02-13', slot: 'am' };
  await riders[1].post('/requests', { toId: riders[0].id, ride, note: 'Glacier first?' });
  const ana = await openPhone({ rider: riders[0], timezoneId: 'America/Los_Angeles' });

  await test.step('Ana accepts on Find, where she sees the ride, while his app is closed', async () => {
    const card = ana.page.getByRole('group', { name: 'Ben' });
    await expect(card).toContainText(/13 Feb · Morning/);
    await press(card, /^Accept/);
    await expect(bubble(ana.page, /Glacier first|Ana confirmed Saturday/)).toHaveCount(2);
  });
  const chatPath = new URL(ana.page.url()).pathname.replace('/app', '');
  const ben = await openPhone({ rider: riders[1], timezoneId: 'Asia/Tokyo', path: chatPath });

  await test.step('Ben sets a time and adds Sunday, while Ana has no signal', async () => {
    await ana.signal.cut();
    await press(pinnedRide(ben.page), /Confirmed/);
    await press(ben.page, 'Change ride');
    await ben.page.getByLabel('Time (optional)').fill('09:30');
    await ben.page.getByRole('textbox', { name: /Meeting point/ }).fill('Sunnegga base');
    await doubleTap(button(ben.page, 'Propose ride'));
    await press(pinnedRide(ben.page), /Waiting for Ana/);
    await press(ben.page, /^Say what you wear/);
    await ben.page.getByRole('textbox', { name: /What you wear/ }).fill('Red jacket');
    await press(ben.page, 'Save');
    await press(ben.page, 'Plan another ride');
    await ben.page.getByRole('radio', { name: /14 Feb/ }).click();
    await press(ben.page, 'Propose ride');
    await expect(pinnedRide(ben.page)).toContainText('1 more ride');
    await ana.signal.restore();
  });

  await test.step('Ana confirms both, and takes one to her calendar, while Ben has no signal', async () => {
    await ben.signal.cut();
    await expect(bubble(ana.page, /Ben moved Saturday.* to 9:30/)).toBeVisible();
    await press(pinnedRide(ana.page), 'Confirm');
    await press(pinnedRide(ana.page), /Confirmed.*1 more ride/);
    const download = ana.page.waitForEvent('download');
    await press(ana.page, 'Add to my calendar');
    const file = ICAL.Component.fromString(await readFile(await (await download).path(), 'utf8'));
    expect(new ICAL.Event(file.getFirstSubcomponent('vevent')).startDate.toString()).toBe(
      '2027-02-13T08:30:00Z',
    );
    await press(ana.page, /14 Feb.*For you to confirm/);
    await press(ana.page, 'Confirm ride');
    await expect(button(ana.page, 'Confirm ride')).toBeHidden();
    await ben.signal.restore();
  });
  const sunday = /14 Feb · Afternoon.*Confirmed/;
  await expectBothToHave([ana, ben], [/13 Feb · 0?9:30.*Sunnegga base.*Confirmed/, sunday]);

  await test.step('on the day Ana is late, and then calls it off, without signal', async () => {
    await skipTime(3 * DAY - HOUR);
    await ana.visit('/');
    await expect(todaysRide(ana.page)).toContainText(
      /Today · 0?9:30.*With Ben.*Sunnegga base.*Red jacket/,
    );
    await ana.signal.cut();
    await press(ana.page, '10 minutes late');
    await press(ana.page, "Can't make it");
    await press(ana.page, 'Undo');
    await press(ana.page, "Can't make it");
    await expect(todaysRide(ana.page)).toContainText('Ben is not told yet');
    await skipTime(MINUTE);
    await ana.signal.restore();
    await expect(todaysRide(ana.page)).toBeHidden();
    await ben.visit(chatPath);
    for (const words of ['10 minutes late', 'Ana called off Saturday', "Can't make it"])
      await expect(bubble(ben.page, words)).toHaveCount(1);
  });
  await expectBothToHave([ana, ben], [/Tomorrow · Afternoon.*Confirmed/]);

  await test.step('Ben clears Sunday, and is asked about the ride', async () => {
    await ana.signal.cut();
    await ben.visit('/calendar');
    await expect(dayOf(ben.page, 14)).toHaveAccessibleName(/confirmed ride with Ana/);
    await dayOf(ben.page, 14).press('0');
    await press(ben.page, 'Call it off');
    await expect(dayOf(ben.page, 14)).not.toHaveAccessibleName(/ride with/);
    await ana.signal.restore();
    await expect(shown(ana.page, 'Nothing planned yet')).toBeVisible();
  });
});
