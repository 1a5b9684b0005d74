import { api } from '@food/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import PostScreen from '@/app/posts/PostScreen';
import { fakeServer, signInAs, TestApi } from '@/test/api';
import { renderScreen } from '@/test/support/screen';

const post = {
  id: 'post-1',
  author: {
    id: 'ben',
    handle: 'ben',
    displayName: 'Ben',
    avatarPath: null,
    tier: 'bronze',
    sample: false,
  },
  venue: {
    id: 'venue-1',
    name: 'Red Lantern',
    match: { percent: 90, estimate: false },
    fit: { capped: false, gap: null, unconfirmed: [] },
  },
  dish: null,
  caption: 'Worth the queue',
  photoPaths: ['photos/one'],
  photos: [{ path: 'photos/one', width: 4, height: 3, blurhash: '00TI:j' }],
  likeCount: 4,
  commentCount: 0,
  liked: false,
  edited: false,
  createdAt: '2026-01-01T12:00:00.000Z',
};

async function open(arrange) {
  const server = fakeServer();
  server.on(api.getPost, () => post);
  server.on(api.postComments, () => ({ items: [], nextCursor: null }));
  arrange(server);
  await signInAs();
  renderScreen(<PostScreen />, { name: 'Post', params: { id: post.id }, wrapper: TestApi });
}

test('a refused like is taken back, with a message', async () => {
  await open((server) => server.refuse(api.likePost, 403, { message: 'Not now.' }));
  fireEvent.press(await screen.findByLabelText('Like. 4 likes'));
  await screen.findByText('Not now.');
  await waitFor(() => expect(screen.getByLabelText('Like. 4 likes')).not.toBeChecked());
});

test('a refused comment stays in its field, beside the reason', async () => {
  await open((server) => server.refuse(api.addComment, 403, { message: 'Not now.' }));
  fireEvent.changeText(await screen.findByLabelText('Add a comment'), 'Looks good');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText('Not now.');
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Looks good');
});

test('a post that is gone says so, and takes no comment', async () => {
  await open((server) => server.refuse(api.getPost, 404, { message: 'Gone' }));
  await screen.findByText("This post isn't available");
  expect(screen.queryByLabelText('Add a comment')).toBeNull();
});
