import { api } from '@food/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import PhotosScreen from '@/app/posts/PhotosScreen';
import PostScreen from '@/app/posts/PostScreen';
import { CaptionSheet } from '@/components/posts/CaptionSheet';
import { FollowingFeed } from '@/components/posts/FollowingFeed';
import { FITTED, fitted, panned, zoomed } from '@/components/viewer/zoom';
import { account, fakeServer, signInAs, TestApi } from '@/test/api';
import { press } from '@/test/support/press';
import { renderScreen } from '@/test/support/screen';
import { postOf } from './fixtures';

const post = postOf();

async function open(arrange) {
  const server = fakeServer();
  server.on(api.getPost, () => post);
  server.on(api.postComments, () => ({ items: [], nextCursor: null }));
  arrange(server);
  await signInAs();
  return renderScreen(<PostScreen />, { name: 'Post', params: { id: post.id }, wrapper: TestApi });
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

test('a hidden post tells its author so, and can still be deleted', async () => {
  await open((server) => server.on(api.getPost, postOf({ author: account(), hidden: true })));
  await screen.findByText(/hidden from everyone else/);
  expect(screen.getByText('Worth the queue')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add a comment')).toBeNull();
  await press('More options');
  await screen.findByText('Delete post');
});

test('closing Edit caption asks before typing is dropped', async () => {
  const onClose = jest.fn();
  await signInAs();
  renderScreen(<CaptionSheet visible post={post} onClose={onClose} />, { wrapper: TestApi });
  fireEvent.changeText(await screen.findByLabelText('Caption'), 'Worth two queues');
  await press('Close');
  await screen.findByText('Discard your changes?');
  expect(onClose).not.toHaveBeenCalled();
  await press('Discard');
  await waitFor(() => expect(onClose).toHaveBeenCalled(), { timeout: 5000 });
});

async function openFollowing(items, followsAnyone, own = []) {
  const server = fakeServer();
  server.on(api.followingFeed, { items, nextCursor: null, followsAnyone });
  server.on(api.userPosts, { items: own, nextCursor: null });
  await signInAs();
  renderScreen(<FollowingFeed />, { wrapper: TestApi });
}

test('someone who follows only quiet people is not told to follow people', async () => {
  await openFollowing([], true, [postOf({ author: account() })]);
  await screen.findByText('No posts yet');
  expect(screen.queryByText(/Follow people|Posted/)).toBeNull();
});

test('a post that is held for a moderator is not called posted', async () => {
  const createdAt = new Date().toISOString();
  await openFollowing([], true, [postOf({ author: account(), createdAt, hidden: true })]);
  await screen.findByText('Hidden: only you can see it');
  expect(screen.queryByText('Posted')).toBeNull();
});

test('a long caption unfolds in the feed', async () => {
  const caption = 'So good. '.repeat(40).trim();
  await openFollowing([postOf({ caption })], true);
  expect((await screen.findByText(caption)).props.numberOfLines).toBeGreaterThan(0);
  await press('Read more');
  expect(screen.getByText(caption).props.numberOfLines).toBeUndefined();
});

test('a photo opens at full size, where swipes and buttons turn and zoom', async () => {
  const photos = ['a', 'b', 'c'].map((name) => ({ ...post.photos[0], path: `photos/${name}` }));
  const { visited, unmount } = await open((server) => server.on(api.getPost, postOf({ photos })));
  await press('Enlarge photo 2 of 3');
  const { name, params } = visited();
  unmount();

  const paths = `${params.paths},../me/export`;
  const viewer = renderScreen(<PhotosScreen />, { name, params: { ...params, paths } });
  await act(async () =>
    fireEvent(screen.getByText('2 / 3'), 'layout', {
      nativeEvent: { layout: { width: 400, height: 800 } },
    }),
  );
  const drag = (end) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId('drag'), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { state: State.END, translationX: 0, velocityX: 0, ...end },
      ]),
    );
  await drag({ translationX: -40 });
  await screen.findByText('2 / 3');
  await drag({ translationX: -200 });
  await screen.findByText('3 / 3');
  await press('Zoom in');
  await screen.findByLabelText('Zoom out');
  await press('Previous photo');
  await screen.findByLabelText('Zoom in');
  await press('Close');
  expect(viewer.visited()).toEqual({ name: 'Before' });
});

test('zooming keeps the point under the fingers, and the photo never leaves its frame', () => {
  const frame = { width: 400, height: 800 };
  const shown = fitted(2, frame);
  expect(shown).toEqual({ width: 400, height: 200 });
  const closer = zoomed(FITTED, 2, { x: 300, y: 400 }, shown, frame);
  expect(closer).toMatchObject({ scale: 2, x: -100 });
  expect(panned(closer, -900, 900, shown, frame)).toEqual({ scale: 2, x: -200, y: 0 });
  expect(zoomed(closer, 99, { x: 0, y: 0 }, shown, frame).scale).toBe(5);
  const { scale, x } = zoomed(closer, 0.1, { x: 0, y: 0 }, shown, frame);
  expect([scale, Math.abs(x)]).toEqual([1, 0]);
});
