import { readFileSync } from 'node:fs';
import { api } from '@food/core';
import {
  addOffer,
  makeTasted,
  MATCHING,
  ownedVenue,
  PROOF_PDF,
} from '../server/test/support/owners';
import { addVenue } from '../server/test/support/places';
import { plainJpeg } from '../server/test/support/posts';
import { review } from '../server/test/support/reviews';
import { expect, expectAccessible, PASSWORD, screenshot, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const text = (page, words) => page.getByText(words).filter({ visible: true });
const field = (page, name) => page.getByRole('textbox', { name });

async function chooseFile(page, opener, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await chooser).setFiles(file);
}

test('check 8: an offer for 70 and up shows at a match of 80, and not at 65', async ({
  page,
  diner,
  moderator,
  openAs,
}) => {
  const { owner, venue, params } = await ownedVenue({ diner }, await moderator());
  await makeTasted({ diner }, owner, venue);

  await openAs(owner, `/dashboard/${venue.id}`);
  await button(page, 'New offer').click();
  await field(page, 'Title').fill('Free iced tea');
  await field(page, 'Details (optional)').fill('With any curry, Monday to Friday.');
  await field(page, 'Minimum match (%)').fill('70');
  await page.getByLabel('First day').fill('2026-01-02');
  await page.getByLabel('Last day').fill('2026-01-01');
  await button(page, 'Publish').click();
  await expect(text(page, 'End the offer after it starts.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'offer-form');
  await page.getByLabel('Last day').fill('2099-01-18');
  await button(page, 'Publish').click();
  await expect(page.getByRole('article')).toContainText(/Live.*Jan 18, 2099 · Match 70% and up/);

  for (const percent of [65, 80]) {
    const viewed = page.waitForResponse(`**/venues/${venue.id}/view`);
    await openAs(await diner({ taste: MATCHING[percent] }), `/venues/${venue.id}`);
    await expect(text(page, `${percent}% match`)).toBeVisible();
    await expect(text(page, 'What to order')).toBeVisible();
    await expect(text(page, 'Free iced tea')).toHaveCount(percent === 80 ? 1 : 0);
    await viewed;
  }
  await expectAccessible(page);
  await screenshot(page, 'venue-offer');
  expect((await owner.call(api.venueStatistics, { params })).views).toBe(2);
});

test('check 9: an approved claim lists the venue, whose owner cannot rate it', async ({
  page,
  diner,
  moderator,
  openAs,
}) => {
  const ana = await diner();
  const venue = await addVenue(ana, { name: 'Red Lantern' });
  await openAs(ana, `/venues/${venue.id}`);
  await expect(button(page, 'Rate')).toBeVisible();
  await button(page, 'More options').click();
  await button(page, 'Claim this place').click();
  const proof = { name: 'lease.pdf', mimeType: 'application/pdf', buffer: Buffer.from('Not one') };
  await chooseFile(page, /^Proof of ownership/, proof);
  await button(page, 'Send for review').click();
  await expect(text(page, 'A proof must be a PDF or a photo.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'claim-refused');
  await chooseFile(page, /^Proof of ownership/, { ...proof, buffer: PROOF_PDF });
  await expect(text(page, 'A proof must be a PDF or a photo.')).toBeHidden();
  await button(page, 'Send for review').click();
  await button(page, 'Your claim is waiting for review').click();
  await expect(button(page, /Red Lantern.*Waiting for review/)).toBeVisible();
  await screenshot(page, 'dashboard-pending');

  await openAs(await moderator(), '/moderation?tab=claims');
  await button(page, /^Approve/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
  await expect(text(page, 'No claims are waiting')).toBeVisible();

  await openAs(ana, '/');
  await button(page, /menu/i).click();
  await button(page, 'Owner Dashboard').click();
  await expect(text(page, 'Your places')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'dashboard');
  await button(page, /^Red Lantern/)
    .last()
    .click();
  await button(page, 'Open its page').click();
  await expect(button(page, 'Manage')).toBeVisible();
  await expect(button(page, /^(Rate|Review)$/)).toHaveCount(0);
  await screenshot(page, 'venue-owner');
  const rating = { params: { id: venue.id }, body: { stars: 5 } };
  expect((await ana.send(api.rateVenue, rating)).status).toBe(403);
});

test('an owner edits the place and a dish, replies, and ends an offer', async ({
  page,
  diner,
  moderator,
  openAs,
}) => {
  const { owner, venue, params } = await ownedVenue({ diner }, await moderator());
  const ben = await diner();
  await review(ben, venue);
  await addOffer(owner, venue);
  const photo = { name: 'room.jpg', mimeType: 'image/jpeg', buffer: await plainJpeg(400, 300) };
  const back = () => button(page, 'Back').click();
  await openAs(owner, `/dashboard/${venue.id}`);
  await expect(page.getByRole('article')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Details and photos/).click();
  await field(page, 'Name').fill('Casa Nova');
  await button(page, /^Add photo/).click();
  await chooseFile(page, 'Choose from library', photo);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await screenshot(page, 'edit-venue');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Casa Nova' })).toBeVisible();

  await button(page, /^Dishes/).click();
  await button(page, 'Add a dish').click();
  await field(page, 'Name').fill('Larb');
  await button(page, /^Add photo/).click();
  await chooseFile(page, 'Choose from library', photo);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, /^Larb/)).toBeVisible();
  expect(await ben.call(api.getVenue, { params })).toMatchObject({
    photoPaths: [expect.any(String)],
    dishes: [{ name: 'Larb', photoPath: expect.any(String) }],
  });
  await button(page, /^Larb/).click();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await screenshot(page, 'dish-form');
  await button(page, 'Remove this dish').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(text(page, 'No dishes yet')).toBeVisible();
  await back();

  await button(page, /^Reply to reviews/).click();
  await button(page, 'Reply').click();
  await field(page, 'Your reply').fill('Thank you, come again.');
  await screenshot(page, 'reply');
  await button(page, 'Publish reply').click();
  await expect(button(page, 'Edit reply')).toBeVisible();
  await screenshot(page, 'replied');
  expect((await ben.call(api.notifications)).items).toMatchObject([
    { type: 'reply', text: 'Thank you, come again.' },
  ]);
  await back();

  await button(page, 'End now').click();
  await button(page, 'End the offer').click();
  await expect(page.getByRole('article')).toContainText('Ended');
  expect((await ben.call(api.getVenue, { params })).offers).toEqual([]);
});

test('an owner pastes a menu, and a newcomer scans its table card', async ({
  page,
  diner,
  moderator,
  openAs,
}) => {
  test.setTimeout(180_000);
  const { owner, venue, params } = await ownedVenue({ diner }, await moderator());
  await makeTasted({ diner }, owner, venue);
  const drinks = Array.from({ length: 200 }, (_, at) => `Wine no ${at + 1} ... €${at + 3}`);
  const menu = readFileSync('server/test/owners/menu.txt', 'utf8');

  await openAs(owner, `/dashboard/${venue.id}`);
  await button(page, /^Add your menu/).click();
  await screenshot(page, 'menu-source');
  await chooseFile(page, 'Choose a text or CSV file', 'server/test/owners/menu.csv');
  await expect(
    page.getByRole('checkbox', { name: /Pão com azeitonas.*Vegan.*€2.50/ }),
  ).toBeChecked();
  await button(page, 'Change the text or file').click();
  await field(page, 'Paste your menu').fill(menu);
  await button(page, 'Preview').click();
  await expect(text(page, '“Prices include VAT”')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'menu-preview');
  await button(page, 'Change the text or file').click();
  await field(page, 'Paste your menu').fill([menu, 'Drinks:', ...drinks].join('\n'));
  await button(page, 'Preview').click();
  await button(page, 'Add 205 dishes').click();
  await expect(text(page, '205 dishes need tags')).toBeVisible();
  await button(page, 'Show more dishes').scrollIntoViewIfNeeded();
  await screenshot(page, 'menu-dashboard');

  await button(page, /^Dishes/).click();
  await field(page, 'Search the menu').fill('tofu');
  await button(page, /^Mapo tofu.*€11.50/).click();
  await field(page, /^Price/).fill('12,5');
  await page.getByRole('switch', { name: 'On the menu' }).click();
  await expect(page.getByRole('switch', { name: 'On the menu' })).not.toBeChecked();
  await screenshot(page, 'menu-dish-form');
  await button(page, 'Save').click();
  await expect(text(page, 'No longer on the menu')).toBeVisible();
  expect((await owner.call(api.getVenue, { params })).offMenuDishes).toMatchObject([
    { price: 12.5 },
  ]);

  await openAs(null, `/table-cards/${venue.id}`);
  await screenshot(page, 'menu-card');
  for (const format of ['A4', 'Letter']) {
    expect((await page.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(
      1,
    );
  }
  await page.getByRole('link', { name: `Log a meal at ${venue.name}` }).click();
  await button(page, 'Create an account').click();
  await page.getByLabel('Name').fill('New Comer');
  await page.getByLabel('Handle').fill('newcomer');
  await page.getByLabel('Email').fill('newcomer@example.com');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Create account').click();
  await page.getByRole('checkbox', { name: 'Thai' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Log a meal' })).toBeVisible();
  await expect(text(page, venue.name)).toBeVisible();

  await page.goto(`/venues/${venue.id}`);
  await button(page, /^Show all \d+ dishes/).click();
  await expect(text(page, 'Starters')).toBeVisible();
  await expect(page.getByText(/^Wine no 150$/)).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'menu-long');
  await field(page, 'Search the menu').fill('wine 150');
  await expect(button(page, /^Wine no 150.*€152.00/)).toBeVisible();
});
