import { api } from '@food/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { ImportReview } from '@/components/sharing/ImportReview';
import { fakeServer, signInAs, TestApi } from '@/test/api';
import { press } from '@/test/support/press';
import { renderScreen } from '@/test/support/screen';

const CONGA = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Conga',
  address: '',
  city: 'Porto',
  closedDown: false,
  distanceMeters: null,
};
const BLANK = {
  note: '',
  address: '',
  venue: null,
  candidates: [],
  wanted: true,
  lists: [],
  stars: null,
  review: '',
};
const PREVIEW = {
  leftOut: 1,
  unreadFiles: [],
  entries: [
    { ...BLANK, name: 'Conga', venue: CONGA, wanted: false, stars: 4, review: 'Hot.' },
    { ...BLANK, name: 'Moinho', lists: ['May', 'June'] },
  ],
};

async function open() {
  const server = fakeServer();
  server.refuse(api.importPlaces, 409, { message: 'This list is full.' });
  await signInAs();
  const review = (
    <ImportReview
      listId="want-to-try"
      preview={PREVIEW}
      onRestart={jest.fn()}
      onSaved={jest.fn()}
    />
  );
  renderScreen(review, { wrapper: TestApi });
  return () => server.requests(api.importPlaces).at(-1).body;
}

test('a review is no wish, and its stars are ratings only when the diner says so', async () => {
  const sent = await open();
  expect(await screen.findByText(/1 entry has no name/)).toBeVisible();
  await press('Save 2 places');
  expect(await screen.findByText('This list is full.')).toBeVisible();
  expect(sent()).toMatchObject({
    ratings: [],
    entries: [
      { venueId: CONGA.id, lists: ['Reviewed elsewhere'], note: '4 of 5 stars\nHot.' },
      { name: 'Moinho', lists: [null] },
    ],
  });

  for (const name of [/^Use my stars/, /^Keep my 2 lists/])
    fireEvent.press(screen.getByRole('switch', { name }));
  await press('Save 2 places');
  expect(sent().ratings).toEqual([{ venueId: CONGA.id, stars: 4 }]);
  expect(sent().entries[1].lists).toEqual(['May', 'June']);
});
