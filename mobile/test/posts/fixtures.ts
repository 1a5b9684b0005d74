export function postOf(given = {}) {
  return {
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
    ...given,
  };
}
