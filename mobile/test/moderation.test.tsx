import { api } from '@food/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import BlockedScreen from '@/app/moderation/BlockedScreen';
import ModerationScreen from '@/app/moderation/ModerationScreen';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { account, fakeServer, signInAs, TestApi } from '@/test/api';
import { press } from '@/test/support/press';
import { renderScreen } from '@/test/support/screen';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ben = account({ handle: 'ben', displayName: 'Ben' });
const pageOf = (...items) => ({ items, nextCursor: null });

const reportedVenue = {
  id: 'case-1',
  targetType: 'venue',
  targetId: 'venue-1',
  hidden: false,
  own: false,
  author: null,
  venueName: 'Red Lantern',
  dishName: null,
  stars: null,
  text: 'Rua Augusta 1',
  photoPaths: [],
  reportCount: 1,
  countedReports: 1,
  reasons: ['It has moved'],
  reports: [{ id: 'report-1', reason: 'It has moved', openByReporter: 1 }],
  held: false,
  deleted: false,
  earlierTexts: [],
  currentText: null,
  context: null,
  createdAt: '2026-01-01T12:00:00.000Z',
};

async function openQueue(arrange, tab = 'reports') {
  const server = fakeServer();
  arrange(server);
  await signInAs({ role: 'moderator' });
  const options = { name: 'Moderation', params: { tab }, wrapper: TestApi };
  return renderScreen(<ModerationScreen />, options);
}

test('"Something else" needs words, and a refused report keeps them', async () => {
  const server = fakeServer();
  server.refuse(api.createReport, 409, { message: 'Already decided.' });
  await signInAs();
  const onClose = jest.fn();
  renderScreen(
    <ReportSheet visible targetType="post" targetId={crypto.randomUUID()} onClose={onClose} />,
    {
      wrapper: TestApi,
    },
  );
  fireEvent.press(await screen.findByRole('radio', { name: 'Something else' }));
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Tell us what is wrong'), ' My photo ');
  await press('Send report');
  await screen.findByText('Already decided.');
  expect(server.requests(api.createReport)[0].body.reason).toBe('My photo');
  expect(screen.getByDisplayValue(' My photo ')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('a refused decision brings its entry back, with the reason', async () => {
  await openQueue((server) => {
    server.on(api.reportedItems, pageOf(reportedVenue));
    server.refuse(api.decideReport, 403, { message: 'Not yours to decide.' });
  });
  await press('Approve report');
  await screen.findByText(/The place is removed for good/);
  await press('Approve');
  await screen.findByText('Not yours to decide.');
  expect(await screen.findByText('It has moved')).toBeOnTheScreen();
});

test('a reported place leads to its edit screen', async () => {
  const { visited } = await openQueue((server) =>
    server.on(api.reportedItems, pageOf(reportedVenue)),
  );
  await press('More options');
  await press(/Correct its details or dishes/);
  await waitFor(() => expect(visited()).toEqual({ name: 'EditVenue', params: { id: 'venue-1' } }));
});

test("a moderator's own case offers no decision", async () => {
  await openQueue((server) =>
    server.on(api.reportedItems, pageOf({ ...reportedVenue, own: true })),
  );
  await screen.findByText(/another moderator must decide/);
  expect(screen.queryByRole('button', { name: 'Approve report' })).toBeNull();
});

test("a PDF proof is fetched with the moderator's token, and goes to the share sheet", async () => {
  const bytes = Uint8Array.from([37, 80, 68, 70]);
  const fetched = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce({ ok: false, status: 404 })
    .mockResolvedValueOnce({ ok: true, arrayBuffer: async () => bytes.buffer });
  const venue = { id: 'venue-1', name: 'Red Lantern', address: '', city: 'Lisbon' };
  const { createdAt } = reportedVenue;
  const claim = { id: 'claim-1', venue, claimant: ben, proofPath: 'proofs/a.pdf', createdAt };
  await openQueue((server) => server.on(api.pendingClaims, pageOf(claim)), 'claims');

  await press('Get the proof (PDF)');
  await screen.findByText('The file could not be fetched. Try again.');
  expect(shareAsync).not.toHaveBeenCalled();
  await press('Get the proof (PDF)');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(fetched.mock.lastCall[1].headers).toEqual({ Authorization: 'Bearer token-of-ana' });
  expect([...(await new File(shareAsync.mock.lastCall[0]).bytes())]).toEqual([...bytes]);
  fetched.mockRestore();
});

test('a refused unblock leaves the diner in the list', async () => {
  const server = fakeServer();
  server.on(api.blockedPeople, pageOf(ben));
  server.refuse(api.unblock, 403, { message: 'Not now.' });
  await signInAs();
  renderScreen(<BlockedScreen />, { name: 'Blocked', wrapper: TestApi });
  await press('Unblock @ben');
  await screen.findByText('Not now.');
  expect(await screen.findByText('@ben')).toBeOnTheScreen();
});
