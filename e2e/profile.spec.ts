import { api } from '@food/core';
import sharp from 'sharp';
import { addVenue, PORTO } from '../server/test/support/places';
import { plainJpeg } from '../server/test/support/posts';
import { about, follow, recommend } from '../server/test/support/profiles';
import { expect, expectAccessible, screenshot, test } from './support';
import { centreOf, touchDown } from './support/touch';

const button = (page, name) => page.getByRole('button', { name });
const tab = (page, name) => page.getByRole('tab', { name });
const handleOf = (page, name) => button(page, `Move or remove ${name}`);
const tiles = (page) => button(page, /^Post at/);

async function listOf(diner) {
  const { items } = await diner.call(api.userRecommendations, about(diner));
  return items.map(({ venue }) => venue.name);
}

/** The labels of some controls, from the top of the screen down. */
function downTheScreen(controls) {
  return controls.evaluateAll((elements) =>
    elements
      .sort((one, other) => one.getBoundingClientRect().y - other.getBoundingClientRect().y)
      .map((element) => element.ariaLabel.replace(/^(Move or remove|Add) | to my .*/g, '')),
  );
}

async function recommendAll(diner, names) {
  const venues = [];
  for (const name of names) {
    venues.push(await addVenue(diner, { name }));
    await recommend(diner, venues.at(-1), `Go to ${name} early.`);
  }
  return venues;
}

/** Scrolls the list in front with the wheel, and waits until it rests. */
async function scrollBy(page, distance) {
  await page.mouse.move(195, 560);
  await page.mouse.wheel(0, distance);
  await page.evaluate(
    () =>
      new Promise((rested) => {
        let timer = setTimeout(rested, 150);
        const again = () => {
          clearTimeout(timer);
          timer = setTimeout(rested, 150);
        };
        addEventListener('scroll', again, true);
      }),
  );
}

test("one's own list: drag, swipe with Undo, move and edit", async ({ page, diner, openAs }) => {
  const ana = await diner({ handle: 'ana' });
  await recommendAll(ana, ['Alba', 'Brasa', 'Cais', 'Duna']);
  const expectOrder = async (...names) => {
    await expect.poll(() => listOf(ana)).toEqual(names);
    await expect.poll(() => downTheScreen(handleOf(page, ''))).toEqual(names);
  };
  const open = async () => {
    await tab(page, /Recommendations 4/).click();
    await expect(handleOf(page, 'Alba')).toBeVisible();
    await scrollBy(page, 300);
  };
  const dragOnto = async (name, other) => {
    const [from, to] = [
      await centreOf(handleOf(page, name)),
      await centreOf(handleOf(page, other)),
    ];
    const finger = await touchDown(page, from);
    await expect(page.locator('[style*="rotate"]')).toHaveCount(1);
    await finger.moveBy(0, to.y - from.y);
    await screenshot(page, 'profile-mid-drag');
    await finger.lift();
  };
  await openAs(ana, '/profile');
  await open();
  await expectAccessible(page);

  await dragOnto('Alba', 'Cais');
  await expectOrder('Brasa', 'Cais', 'Alba', 'Duna');
  await page.reload();
  await open();
  await expectOrder('Brasa', 'Cais', 'Alba', 'Duna');

  const swipeAway = async (name) => {
    const finger = await touchDown(page, await centreOf(page.getByText(name, { exact: true })));
    await finger.moveBy(-160, 0);
    await finger.lift();
  };
  await swipeAway('Cais');
  await expectOrder('Brasa', 'Alba', 'Duna');
  expect((await ana.call(api.getMe)).points).toBe(15);
  await button(page, 'Undo').click();
  await expectOrder('Brasa', 'Cais', 'Alba', 'Duna');
  expect((await ana.call(api.getMe)).points).toBe(20);

  // Rows that have shifted without changing size must still be found where they now are.
  await swipeAway('Brasa');
  await expectOrder('Cais', 'Alba', 'Duna');
  await dragOnto('Duna', 'Cais');
  await expectOrder('Duna', 'Cais', 'Alba');

  await handleOf(page, 'Duna').click();
  await expect(button(page, 'Move down')).toBeVisible();
  await expect(button(page, 'Move up')).toBeHidden();
  await button(page, 'Move down').click();
  await expectOrder('Cais', 'Duna', 'Alba');

  await button(page, /Edit note on Duna/).click();
  await page.getByLabel('Your note').fill('Sit by the window.');
  await expectAccessible(page);
  await button(page, 'Save note').click();
  await expect(page.getByText('“Sit by the window.”')).toBeVisible();
});

test('the grid stays bounded, and each tab keeps its place', async ({ page, diner, openAs }) => {
  const ana = await diner({ handle: 'ana' });
  const names = Array.from({ length: 10 }, (_, index) => `Place ${index + 1}`);
  const [first, second] = await recommendAll(ana, names);
  const photoPaths = [await ana.upload(await plainJpeg())];
  for (let count = 0; count < 120; count += 1) {
    const venueId = count === 0 ? first.id : second.id;
    await ana.call(api.createPost, { body: { venueId, photoPaths } });
  }
  await openAs(ana, '/profile');
  await expect(tiles(page).first()).toBeVisible();
  await expectAccessible(page);

  const oldest = button(page, /^Post at Place 1,/);
  await expect(async () => {
    await scrollBy(page, 1500);
    await expect(oldest).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await scrollBy(page, 1500);
  expect(await tiles(page).count()).toBeLessThanOrEqual(48);
  await expect(tab(page, /Posts 120/)).toBeInViewport();
  await expect(button(page, 'Edit profile')).not.toBeInViewport();
  const inGrid = await centreOf(oldest);

  await tab(page, /Recommendations/).click();
  await expect(handleOf(page, 'Place 2')).toBeInViewport();
  const finger = await touchDown(page, { x: 150, y: 600 });
  await finger.moveBy(0, -400);
  await finger.lift();
  await scrollBy(page, 0);
  await expect(handleOf(page, 'Place 2')).not.toBeInViewport();
  const inList = await centreOf(handleOf(page, 'Place 7'));

  await tab(page, /Posts/).click();
  expect(await centreOf(oldest)).toEqual(inGrid);
  await oldest.click();
  await expect(page).toHaveURL(/\/posts\//);
  await button(page, 'Back').click();
  await expect.poll(() => centreOf(oldest)).toEqual(inGrid);
  await tab(page, /Recommendations/).click();
  expect(await centreOf(handleOf(page, 'Place 7'))).toEqual(inList);
});

test("another's profile, from a shared link", async ({ page, context, diner, openAs }) => {
  const ana = await diner({
    handle: 'ana',
    taste: [5, 5, 5, 5, 5, 5],
    cuisines: ['thai', 'greek'],
  });
  const ben = await diner({ handle: 'ben', displayName: 'Ben', dietary: ['halal'] });
  const { lat, lon, city } = PORTO;
  await recommend(ben, await addVenue(ben, { name: 'Forno', cuisines: ['pizza'], lat, lon, city }));
  await recommendAll(ben, ['Lime']);

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(ben, '/profile');
  await tab(page, /Recommendations/).click();
  await button(page, 'Share recommendations').click();
  await button(page, 'Make the link').click();
  await button(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  await openAs(null, await page.evaluate(() => navigator.clipboard.readText()));
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Forno', 'Lime']);
  await page.goto('/diners/ben?tab=recommendations');
  await page.getByLabel('Email').fill(ana.email);
  await page.getByLabel('Password', { exact: true }).fill(ana.password);
  await page.keyboard.press('Enter');

  const shown = () => downTheScreen(button(page, /^Add .* to my/));
  await expect.poll(shown).toEqual(['Forno', 'Lime']);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Best for me' }).click();
  await expect.poll(shown).toEqual(['Lime', 'Forno']);
  await button(page, 'City: All cities').click();
  await button(page, /^Porto/).click();
  await expect.poll(shown).toEqual(['Forno']);

  await button(page, 'Add Forno to my recommendations').click();
  await page.getByLabel('Your note').fill('Ben was right.');
  await button(page, 'Add to Recommendations').click();
  await expect(button(page, 'Forno is in my recommendations')).toBeVisible();

  await button(page, '60% like you').click();
  const comparison = page.getByRole('dialog', { name: 'You and Ben' });
  await expect(comparison.getByLabel('Spicy: you 5, Ben 3, out of 5')).toBeVisible();
  await expect(comparison).toContainText('Forno');
  await expect(comparison).toContainText('Thai');
  await expect(comparison).not.toContainText(/Halal|Greek|Lime/);
  await expectAccessible(page);
  await button(page, 'Close').click();

  // The list is answered before the follow reaches the server.
  await page.route('**/v1/users/ben/follow', async (route) => {
    await page.getByText('No followers yet').waitFor();
    await route.continue();
  });
  await button(page, 'Follow Ben').click();
  await button(page, /^1 Follower$/).click();
  await expect(page.getByText('@ana')).toBeVisible();
  await expectAccessible(page);
});

test('editing the profile', async ({ page, diner, openAs }) => {
  const ana = await diner({ handle: 'ana' });
  await follow(await diner({ handle: 'ben' }), ana);
  await openAs(ana, '/profile');
  await button(page, 'Edit profile').click();

  const handle = page.getByRole('textbox', { name: 'Handle' });
  await handle.fill('BEN');
  await expect(page.getByText('That handle is taken.')).toBeVisible();
  await handle.fill('ana_eats');
  await expect(page.getByText('@ana_eats is available.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Bio' }).fill('Chilli first.');
  await button(page, 'Add a photo').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, /library/i).click();
  const buffer = await plainJpeg(900, 600);
  await (await choosing).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Remove photo')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(page.getByText('@ana_eats', { exact: true })).toBeVisible();
  await expect(page.getByText('Chilli first.')).toBeVisible();
  await expect(button(page, /^1 Follower$/)).toBeVisible();
  const { avatarPath } = await ana.call(api.getMe);
  const avatar = await page.request.get(`/v1/media/${avatarPath}?size=full`);
  expect(await sharp(await avatar.body()).metadata()).toMatchObject({ width: 600, height: 600 });
});
