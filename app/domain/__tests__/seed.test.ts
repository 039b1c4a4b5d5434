import { createHash } from 'node:crypto';

import { SEED_CARDS } from '../seed';

test('seed ids are unique', () => {
  expect(new Set(SEED_CARDS.map(({ id }) => id)).size).toBe(134);
});

// Stored cards, schedules and usage events refer to these ids.
test('seed ids are stable', () => {
  const ids = SEED_CARDS.map(({ id }) => id).sort();
  expect(createHash('sha256').update(ids.join()).digest('hex')).toBe(
    '42c92d83ebab116966f9c7158889757be3c34cebf7ff5d3e35f2e0d4565b203d',
  );
});
