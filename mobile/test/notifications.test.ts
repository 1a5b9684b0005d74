import { openScreen } from '@/lib/navigation';
import { headlineOf, openerOf } from '@/lib/push/subject';

jest.mock('@/lib/navigation', () => ({ openScreen: jest.fn() }));

const NOTHING = { actor: null, venue: null, dishId: null, postId: null, detail: null };
const actor = { handle: 'bruno', displayName: 'Bruno' };
const venue = { id: 'v', name: 'Red Lantern' };

test.each([
  [{ type: 'follow', subject: 'profile', actor }, 'Bruno', ['Diner', { handle: 'bruno' }]],
  [{ type: 'like', subject: 'post', actor, postId: 'p' }, 'Bruno', ['Post', { id: 'p' }]],
  [
    { type: 'comment', subject: 'comment', actor, postId: 'p', commentId: 'c' },
    'Bruno',
    ['Post', { id: 'p', comment: 'c' }],
  ],
  [
    { type: 'moderation', subject: 'post', postId: 'p', detail: 'hidden' },
    'post',
    ['Post', { id: 'p' }],
  ],
  [
    { type: 'reply', subject: 'review', venue, dishId: 'd' },
    'Red Lantern',
    ['Reviews', { venueId: 'v', dishId: 'd' }],
  ],
  [
    { type: 'moderation', subject: 'dish', venue, detail: 'dish_removed' },
    'taken off the menu of Red Lantern',
    ['Venue', { id: 'v' }],
  ],
  [
    { type: 'moderation', subject: 'reply', venue, detail: 'held' },
    'Your reply is held',
    ['Reviews', { venueId: 'v' }],
  ],
  [{ type: 'offer', subject: 'venue', venue }, 'Red Lantern', ['Venue', { id: 'v' }]],
  [
    { type: 'claim', subject: 'venue', venue, detail: 'approved' },
    'Red Lantern',
    ['ManageVenue', { id: 'v' }],
  ],
  [
    { type: 'claim', subject: 'venue', venue, detail: 'rejected' },
    'Red Lantern',
    ['Venue', { id: 'v' }],
  ],
])('notification %# names its source and opens its subject', (given, source, destination) => {
  const notification = { ...NOTHING, ...given };
  expect(headlineOf(notification)).toContain(source);
  openerOf(notification)();
  expect(openScreen).toHaveBeenLastCalledWith(...destination);
});
