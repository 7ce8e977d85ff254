import { expect, it } from 'vitest';
import { selectNewest } from './selectNewest';

it('selects the version with the later updatedAt', () => {
  const older = { updatedAt: '2027-01-01T09:00:00.000Z', reps: 9 };
  const newer = { updatedAt: '2027-01-01T09:00:00.001Z', reps: 1 };

  expect(selectNewest(older, newer)).toBe(newer);
});

it('breaks a tie independently of argument order and key order', () => {
  const first = { updatedAt: '2027-01-01T09:00:00.000Z', reps: 1 };
  const second = { reps: 2, updatedAt: '2027-01-01T09:00:00.000Z' };

  expect([selectNewest(first, second), selectNewest(second, first)]).toEqual([second, second]);
});
