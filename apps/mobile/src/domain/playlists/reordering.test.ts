import { findDropIndex, moveItem } from './reordering';

it.each([
  [0, 2, 'bca'],
  [2, 0, 'cab'],
  [-1, 0, 'abc'],
  [5, 0, 'abc'],
])('moves index %i of abc to %i, giving %s', (fromIndex, toIndex, expected) => {
  expect(moveItem([...'abc'], fromIndex, toIndex).join('')).toBe(expected);
});

it.each([
  [59, 0],
  [61, 1],
  [161, 2],
])('drops the first of three unequal rows, dragged by %i, at index %i', (dragOffset, expectedIndex) => {
  expect(findDropIndex([80, 120, 80], 0, dragOffset)).toBe(expectedIndex);
});
