import { api } from '@food/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TypicalDishes } from '@/components/guide/TypicalDishes';
import { UsualTaste } from '@/components/guide/UsualTaste';
import { HomeRails } from '@/components/home/HomeRails';
import { DishPicker } from '@/components/match/DishPicker';
import { account, fakeServer, signInAs, TestApi } from '@/test/api';
import { renderScreen } from '@/test/support/screen';
import { dishCard, NO_NEEDS, pageOf, TASTE, venueCard } from './fixtures';

const VINDALOO = {
  name: 'Vindaloo',
  about: 'Very hot curry with vinegar',
  taste: { spicy: 4, sweet: 1, savory: 4, sour: 3, richness: 3, adventurous: 2 },
  ...NO_NEEDS,
};
const TAJ = venueCard({
  id: 'taj',
  name: 'Taj',
  cuisines: ['indian'],
  match: { percent: 40, estimate: true },
  askFor: ['Vindaloo'],
  typicalDishes: [VINDALOO],
  close: true,
});
const TASTED = venueCard();
const RAILS = ['Tasted and a good match', 'Dishes for you', 'Worth a try'];

async function open(element, arrange) {
  const server = fakeServer();
  arrange(server);
  await signInAs({ taste: TASTE });
  renderScreen(element, { wrapper: TestApi });
  return server;
}

function openRails({ list = [TAJ, TASTED], dishes = [], toTry = [TAJ] }, arrange = () => {}) {
  const rails = <HomeRails query={{ cityId: '1' }} enabled tastedOnly={false} list={list} />;
  return open(rails, (server) => {
    server.on(api.forYou, () => pageOf(TASTED));
    server.on(api.dishesForYou, () => pageOf(...dishes));
    server.on(api.worthATry, () => pageOf(...toTry));
    arrange(server);
  });
}

const dish = (percent) =>
  dishCard({ id: 'larb', name: 'Larb', match: { percent, estimate: false } });

test.each([
  ['a buried place and good dishes', { dishes: [dish(90)] }, [RAILS[0], RAILS[1]]],
  ['a buried place and poor dishes', { dishes: [dish(40)] }, [RAILS[0], RAILS[2]]],
  ['nothing buried', { list: [TASTED, TAJ], dishes: [dish(90)] }, [RAILS[1], RAILS[2]]],
])('with %s, Home shows the two rails with most to say', async (_, given, expected) => {
  await openRails(given);
  await screen.findByText(expected[1]);
  expect(RAILS.filter((title) => screen.queryByText(title))).toEqual(expected);
});

test('a rail that fails says so, and can be loaded again', async () => {
  const server = await openRails({}, (failing) => failing.refuse(api.worthATry, 422));
  await screen.findByText('“Worth a try” did not load.');
  server.on(api.worthATry, () => pageOf(TAJ));
  fireEvent.press(screen.getByText('Retry'));
  expect(await screen.findByText('Ask for Vindaloo')).toBeOnTheScreen();
});

test('a 40% tile says why it is there, and its sheet adds the cuisine', async () => {
  const server = await openRails({}, (saving) =>
    saving.on(api.saveTaste, ({ body }) => account({ taste: body })),
  );
  await screen.findByText('Outside your usual cuisines, close to your taste');
  fireEvent.press(screen.getByText('40% estimate'));
  fireEvent.press(await screen.findByText('Add Indian to my cuisines'));
  await screen.findByText('Indian is now one of your cuisines');
  expect(server.requests(api.saveTaste)).toMatchObject([
    { body: { ...TASTE, cuisines: ['thai', 'indian'] } },
  ]);
});

test('"They have it" adds a typical dish, and Undo removes it', async () => {
  const server = await open(<TypicalDishes venue={{ ...TAJ, dishes: [] }} />, (each) => {
    each.on(api.typicalDishes, { dishes: [VINDALOO] });
    each.on(api.addDish, ({ body }) => dishCard({ id: 'new', ...body, added: true }));
    each.on(api.deleteDish, {});
  });
  await screen.findByText(/typical of Indian places.*may not be on the menu/);
  fireEvent.press(screen.getByLabelText('They have it: Vindaloo'));
  fireEvent.press(await screen.findByText('Undo'));
  await waitFor(() =>
    expect(server.requests(api.deleteDish)).toMatchObject([{ params: { id: 'new' } }]),
  );
  expect(server.requests(api.addDish)).toMatchObject([{ body: { name: 'Vindaloo' } }]);
});

test('a dish short of tags says how it usually tastes, with no percentage', async () => {
  await open(<UsualTaste name="Lamb vindaloo" mine={TASTE} />, (server) =>
    server.on(api.dishGuide, { dish: VINDALOO, contains: ['meat'] }),
  );
  expect(await screen.findByText(/^Usually much .* than you like$/)).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

test("the dish picker offers the guide's names for what is typed", async () => {
  const onNew = jest.fn();
  const picker = (
    <DishPicker venueId="taj" visible onClose={() => {}} onPick={() => {}} onNew={onNew} />
  );
  await open(picker, (server) => {
    server.on(api.getVenue, { ...TAJ, dishes: [] });
    server.on(api.dishNames, ({ query }) => ({ names: query.q === 'vin' ? [VINDALOO] : [] }));
  });
  fireEvent.changeText(await screen.findByLabelText('Dish name'), 'vin');
  fireEvent.press(await screen.findByText('Vindaloo'));
  expect(onNew).toHaveBeenCalledWith('Vindaloo');
});
