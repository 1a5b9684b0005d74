import { readFile } from 'node:fs/promises';
import { api } from '@food/core';
import { report } from '../server/test/support/moderation';
import { claimVenue, ownedVenue, PROOF_PDF } from '../server/test/support/owners';
import { addDish, addVenue } from '../server/test/support/places';
import { plainJpeg } from '../server/test/support/posts';
import { follow } from '../server/test/support/profiles';
import { review } from '../server/test/support/reviews';
import { expect, expectAccessible, screenshot, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function publish(author, caption) {
  const venue = await addVenue(author, { name: 'Red Lantern' });
  const photoPaths = [await author.upload(await plainJpeg(400, 300), 'photo')];
  return author.call(api.createPost, { body: { venueId: venue.id, caption, photoPaths } });
}

/** A guarded picture has no address of its own to check, only pixels. */
async function expectPicture(holder) {
  const widthOf = () => holder.locator('img').evaluate((image) => image.naturalWidth);
  await expect.poll(widthOf).toBeGreaterThan(0);
}

test('a third report hides a post, and a moderator restores it from the queue', async ({
  page,
  diner,
  moderator,
  openAs,
}) => {
  const [ana, ben, staff] = [await diner({ handle: 'ana' }), await diner(), await moderator()];
  const post = await publish(ana, 'Ask for the off-menu noodles');
  for (const other of [await diner(), await diner()]) await report(other, 'post', post);

  await openAs(ben, `/posts/${post.id}`);
  await button(page, 'More options').click();
  await button(page, 'Report').click();
  await expect(button(page, 'Send report')).toBeDisabled();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await page.getByRole('textbox', { name: 'Details (optional)' }).fill('Reads like <b>an ad</b>');
  await expectAccessible(page);
  await screenshot(page, 'report-sheet');
  await button(page, 'Send report').click();
  await expect(page.getByText('It may have been deleted or hidden.')).toBeVisible();

  await openAs(ana, '/notifications');
  await expect(page.getByText(/Your post is hidden until a moderator/)).toBeVisible();
  await openAs(ana, '/moderation');
  await expect(page.getByText('For moderators only')).toBeVisible();

  await openAs(staff, '/');
  await button(page, 'Menu').click();
  await button(page, 'Moderation').click();
  await expect(page.getByText('Ask for the off-menu noodles')).toBeVisible();
  await expect(page.getByText('Spam (×2)')).toBeVisible();
  await expect(page.getByText('Spam or advertising: Reads like <b>an ad</b>')).toBeVisible();
  await expectPicture(button(page, 'Photo'));
  await expectAccessible(page);
  await screenshot(page, 'queue-hidden');
  await button(page, 'Reject report').click();
  await screenshot(page, 'queue-question');
  await button(page, 'Reject').click();
  await expect(page.getByText('Report rejected')).toBeVisible();
  await expect(page.getByText('No open reports')).toBeVisible();
  await screenshot(page, 'queue-empty');

  await openAs(ben, `/posts/${post.id}`);
  await expect(page.getByText('Ask for the off-menu noodles')).toBeVisible();
  await button(page, 'More options').click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'Offensive content' }).click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Thank you. A moderator will look at it.')).toBeVisible();
  await openAs(staff, '/moderation');
  await expect(page.getByText('1 report · 1 does not count toward hiding')).toBeVisible();
});

test('a moderator reads proofs, suspends an author and reinstates them', async ({
  page,
  diner,
  moderator,
  openAs,
}) => {
  const [ana, ben, staff] = [await diner({ handle: 'ana' }), await diner(), await moderator()];
  const post = await publish(ana, 'Cheap watches');
  await report(ben, 'post', post);
  await claimVenue(null, ben, post.venue);
  const proofPath = await ben.upload(await plainJpeg(600, 800, 'wheat'), 'proof');
  await ben.call(api.claimVenue, { params: { id: (await addVenue(ben)).id }, body: { proofPath } });

  await openAs(staff, '/moderation?tab=claims');
  const download = page.waitForEvent('download');
  await button(page, 'Get the proof (PDF)').click();
  expect(await readFile(await (await download).path())).toEqual(PROOF_PDF);
  await expectAccessible(page);
  await screenshot(page, 'queue-claims');
  await button(page, 'Proof').click();
  await expectPicture(page.getByRole('group', { name: 'Proof' }));
  await screenshot(page, 'queue-proof');
  await button(page, 'Close').click();

  await page.getByRole('tab', { name: 'Reports' }).click();
  await button(page, 'More options').click();
  await button(page, 'Suspend @ana').click();
  await button(page, 'Suspend').click();
  await expect(page.getByText(/@ana · Suspended/)).toBeVisible();
  expect((await ana.send(api.getMe)).status).toBe(401);
  await button(page, 'Approve report').click();
  await button(page, 'Approve').click();
  await expect(page.getByText('Report approved')).toBeVisible();

  await page.getByRole('tab', { name: 'Suspended' }).click();
  await screenshot(page, 'queue-suspended');
  await button(page, 'Reinstate @ana').click();
  await expect(page.getByText('Reinstated @ana')).toBeVisible();
  expect(await ben.call(api.getProfile, { params: { handle: 'ana' } })).toMatchObject({
    postCount: 0,
    points: 0,
  });
});

test("a diner reports a reply and a dish, and a moderator dismisses all of that diner's reports", async ({
  page,
  diner,
  moderator,
  openAs,
}) => {
  const [ben, staff] = [await diner(), await moderator()];
  const { owner, venue } = await ownedVenue({ diner }, staff, { name: 'Red Lantern' });
  const dish = await addDish(owner, venue, 'Rat stew');
  const params = { id: (await review(ben, dish)).id };
  const reply = (text) => owner.call(api.replyToReview, { params, body: { text } });
  await reply('You know nothing about food.');
  const send = async (cause) => {
    await page.getByRole('radio', { name: cause }).click();
    await button(page, 'Send report').click();
    await expect(button(page, 'Send report')).toBeHidden();
  };

  await openAs(ben, `/dishes/${dish.id}`);
  await button(page, "Report the owner's reply").scrollIntoViewIfNeeded();
  await screenshot(page, 'reply-flag');
  await button(page, "Report the owner's reply").click();
  await send('Harassment or hate');
  await button(page, 'More options').click();
  await button(page, 'Report').click();
  await send('Not served here');
  await reply('Thank you for coming.');

  await openAs(staff, '/moderation');
  await expect(page.getByText('You know nothing about food.')).toBeVisible();
  await expect(page.getByText('Thank you for coming.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'queue-reply');
  await button(page, 'Dismiss all 2 reports by this reporter').first().click();
  await button(page, 'Dismiss all').click();
  await expect(page.getByText('No open reports')).toBeVisible();

  await owner.call(api.editVenue, { params: { id: venue.id }, body: { name: 'No ragheads' } });
  await openAs(owner, '/notifications');
  await expect(page.getByText(/is held for a moderator/)).toBeVisible();
  await openAs(owner, `/dashboard/${venue.id}`);
  await expect(page.getByText(/This place is hidden from everyone else/)).toBeVisible();
  await screenshot(page, 'manage-hidden');
  await openAs(owner, `/venues/${venue.id}`);
  await expect(page.getByText(/This place is hidden from everyone else/)).toBeVisible();
  await screenshot(page, 'venue-hidden');
});

test('a block empties the feed, and is lifted from Settings', async ({ page, diner, openAs }) => {
  const [ana, ben] = [await diner({ handle: 'ana' }), await diner({ handle: 'ben' })];
  await publish(ben, 'Another long lunch');
  await follow(ana, ben);

  await openAs(ana, '/');
  await page.getByRole('tab', { name: 'Following' }).click();
  await page.getByRole('link', { name: /^Diner/ }).click();
  await button(page, 'More options').click();
  await button(page, 'Block').click();
  await expect(page.getByText('Block @ben?')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'block-question');
  await page
    .getByRole('group', { name: 'Block @ben?' })
    .getByRole('button', { name: 'Block' })
    .click();
  await expect(page.getByText('Follow people to fill your feed')).toBeVisible();
  expect((await ben.send(api.getProfile, { params: { handle: 'ana' } })).status).toBe(404);

  await openAs(ana, '/settings');
  await button(page, 'Blocked people').click();
  await expect(button(page, 'Unblock @ben')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'blocked');
  await button(page, 'Unblock @ben').click();
  await expect(page.getByText('Unblocked @ben')).toBeVisible();
  await expect(page.getByText('You have blocked nobody')).toBeVisible();
  await screenshot(page, 'blocked-empty');
  await openAs(ana, '/diners/ben');
  await expect(page.getByRole('button', { name: /^Follow / })).toBeVisible();
});
