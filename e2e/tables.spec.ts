import { api, WANT_TO_TRY } from '@food/core';
import { addDish, addVenue, LISBON, metersNorth } from '../server/test/support/places';
import { follow } from '../server/test/support/profiles';
import { tagDish } from '../server/test/support/reviews';
import { atTable, GUEST, tableOf } from '../server/test/support/tables';
import { expect, expectAccessible, PASSWORD, screenshot, test } from './support';
import { storeSignIn, watchForFaults } from './support/app';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const choice = (page, name) => page.getByRole('checkbox', { name, exact: true });
const thumb = (page, name) => page.getByRole('checkbox', { name: `Vote for ${name}` });

async function closeSheet(page) {
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('three diners and a guest go from the invitation to the choice', async ({
  page,
  browser,
  server,
  faults,
  diner,
  openAs,
}) => {
  test.slow();
  const cuisines = ['middle_eastern', 'italian'];
  const sara = await diner({ displayName: 'Sara', cuisines, taste: [4, 2, 3, 3, 3, 3] });
  const bea = await diner({ displayName: 'Bea', cuisines, dietary: ['vegetarian'] });
  await follow(bea, sara);
  await sara.call(api.saveHomeCity, { body: { cityId: LISBON.id } });
  const tasters = { diner };
  for (const [name, cuisine, meters, menu] of [
    ['Café Zaytun', 'middle_eastern', 1200, { 'Lamb kofta': 4, Shakshuka: 2 }],
    ['Nonna Blu', 'italian', 600, { 'Tomato bruschetta': 0 }],
  ]) {
    const facts = { name, cuisines: [cuisine], dietary: ['vegetarian', 'nut-free'] };
    const venue = await addVenue(sara, { ...facts, ...metersNorth(LISBON, meters) });
    for (const [dish, spicy] of Object.entries(menu)) {
      await tagDish(
        tasters,
        await addDish(sara, venue, dish),
        Array(3).fill([spicy, 2, 3, 3, 3, 3]),
      );
    }
  }
  const saved = await addVenue(bea, { name: 'Horta', lat: 38.8, lon: -9.38, city: 'Sintra' });
  await bea.call(api.saveEntry, { params: { id: WANT_TO_TRY, venueId: saved.id }, body: {} });

  async function phoneOf(account, address) {
    const context = await browser.newContext();
    const own = await watchForFaults(context, ({ origin }) => origin === server.url);
    context.on('close', () => faults.push(...own));
    const phone = await context.newPage();
    await storeSignIn(phone, server.url, account?.token ?? null);
    await phone.goto(address);
    return phone;
  }

  await openAs(sara);
  await button(page, 'Menu').click();
  await button(page, 'Eat together').click();
  await button(page, 'Start a table').click();
  await page.getByLabel('Name', { exact: true }).fill('Friday dinner');
  await page.getByRole('radio', { name: 'No time yet' }).click();
  await screenshot(page, 'table-start');
  await button(page, 'Start the table').click();
  await button(page, 'Add people').click();
  await button(page, 'Invite Bea').click();
  const link = await page.getByText(/\?join=/).innerText();
  await expect(page.getByText('Invited', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'table-invite');

  await page.getByRole('button', { name: /^Add a guest/ }).click();
  await choice(page, 'Nut-free').click();
  await page.getByRole('slider', { name: 'Spicy' }).press('ArrowLeft');
  for (const cuisine of ['Middle Eastern', 'Italian']) await choice(page, cuisine).click();
  await screenshot(page, 'table-guest');
  await button(page, 'Add to the table').click();

  const beas = await phoneOf(bea, `${server.url}/notifications`);
  await beas.getByText('Sara invited you to eat together').click();
  await expect(beas.getByText(/sees your match .* Yours are: Vegetarian/)).toBeVisible();
  await button(beas, 'Join the table').click();

  const alis = await phoneOf(null, link);
  await expect(alis.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await alis.getByLabel('Name').fill('Ali');
  await alis.getByLabel('Handle').fill('ali');
  await alis.getByLabel('Email').fill('ali@example.com');
  await alis.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(alis, 'Create account').click();
  for (const cuisine of ['Middle Eastern', 'Italian']) await choice(alis, cuisine).click();
  await button(alis, 'Save').click();
  await button(alis, 'Ask to join').click();
  await expect(alis.getByText('Waiting for Sara to let you in.')).toBeVisible();
  await screenshot(alis, 'table-waiting');

  await expect(button(page, 'Admit Ali')).toBeVisible();
  await screenshot(page, 'table-request');
  await button(page, 'Admit Ali').click();
  for (const phone of [page, beas, alis]) {
    await expect(phone.getByRole('heading', { name: 'Best for all four' })).toBeVisible();
    await expect(phone.getByText('95% or more for everyone')).toBeVisible();
    await thumb(phone, 'Café Zaytun').click();
  }
  await expect(thumb(page, 'Café Zaytun')).toHaveText(/3$/);
  await expectAccessible(page);
  await screenshot(page, 'table');

  await button(page, 'A dish for each').click();
  await expect(page.getByRole('dialog')).toContainText(
    /You\W*Lamb kofta\W*100%.*Bea\W*Shakshuka\W*93%\W*Not confirmed vegetarian.*Guest.*rough/,
  );
  await screenshot(page, 'table-dishes');
  await closeSheet(page);

  await button(beas, 'Add from my lists').click();
  await beas.getByRole('dialog').getByText('Horta').click();
  await expect(thumb(beas, 'Horta')).toBeChecked();
  await button(page, 'Votes (2)').click();
  await expect(thumb(page, 'Horta')).toHaveText(/1$/);

  await button(page, 'Choose Café Zaytun').click();
  await expect(button(alis, 'Directions')).toBeVisible();
  await screenshot(alis, 'table-chosen');
  await beas.goto(`${server.url}/notifications`);
  await beas
    .getByText(/Sara.* chose .*Café Zaytun/)
    .first()
    .click();
  await button(beas, 'Log a meal').click();
  await expect(beas).toHaveURL(/\/meal\?venueId=/);
  await button(page, 'People and settings').click();
  await screenshot(page, 'table-people');
  for (const phone of [beas, alis]) await phone.context().close();
});

test('without reviews a table says that it estimates, and offers places worth a try', async ({
  page,
  diner,
  openAs,
}) => {
  const host = await diner({ taste: [5, 1, 4, 3, 2, 4] });
  await addVenue(host, { name: 'Baan Suan' });
  await addVenue(host, { name: 'Taj da Ribeira', cuisines: ['indian'] });
  const at = new Date(Date.now() + 86_400_000).toISOString();
  const table = await tableOf(host, [], { cityId: LISBON.id, at });
  await host.call(api.addGuest, atTable(table, { ...GUEST, spicy: 1, dietary: ['vegetarian'] }));
  await openAs(host, `/tables/${table.id}`);
  await expect(page.getByText(/^These are estimates/)).toBeVisible();
  await expect(page.getByText(/^Ask for /)).toHaveCount(2);
  await expect(button(page, 'Why Baan Suan?')).toHaveText('Why?');
  await expect(page.getByText('Estimate: 50% or more for everyone')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'table-estimates');

  await host.call(api.endTable, atTable(table));
  await expect(page.getByText('This table is not available')).toBeVisible();
});

test('a host renews the link, changes the table and its people, and hands it on', async ({
  page,
  diner,
  openAs,
}) => {
  const [host, bea, caio] = await Promise.all(
    ['Sara', 'Bea', 'Caio'].map((displayName) => diner({ displayName })),
  );
  await addVenue(host, { name: 'Baan Suan' });
  const table = await tableOf(host, [bea, caio]);
  await host.call(api.addGuest, atTable(table, GUEST));
  const seen = () => bea.call(api.getTable, atTable(table));
  const manage = async (name) => {
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await button(page, 'People and settings').click();
    await button(page, name).click();
  };
  await openAs(host, '/tables');
  const row = page.getByRole('button', { name: /Friday dinner/ });
  await expect(row).toContainText('4 people');
  await screenshot(page, 'table-list');
  await row.click();

  await button(page, 'Invite by link or code').click();
  await button(page, 'Renew the link').click();
  await expect(page.getByText(/\?join=/)).not.toContainText(table.inviteCode);
  await expect(page.getByText(/\?join=/)).toContainText((await seen()).inviteCode);
  await closeSheet(page);

  await manage('Name, place and time');
  await page.getByLabel('Name', { exact: true }).fill('Late lunch');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Late lunch' })).toBeVisible();

  await manage(`Edit ${GUEST.name}`);
  await choice(page, 'Halal').click();
  await button(page, 'Save').click();
  await expect.poll(async () => (await seen()).needs).toEqual(['halal']);

  await manage('Remove Caio');
  await button(page, 'Remove').click();
  await expect(page.getByRole('heading', { name: 'Best for all three' })).toBeVisible();

  await manage('Leave the table');
  await button(page, 'Leave').click();
  await expect(page.getByText('Choosing for more than one?')).toBeVisible();
  expect(await seen()).toMatchObject({ name: 'Late lunch', host: { id: bea.id }, size: 1 });
});
