import { expect, it } from 'vitest';
import { applyCorrections } from './corrections';

const TEXT = 'He have two brother. She go.';
const CORRECTIONS = [
  { start: 25, end: 27, suggestion: 'goes' },
  { start: 3, end: 7, suggestion: 'has' },
  { start: 12, end: 19, suggestion: 'brothers' },
];

it('applies corrections given in any order', () => {
  expect(applyCorrections(TEXT, CORRECTIONS)).toBe('He has two brothers. She goes.');
});

it('returns only the given range', () => {
  expect(applyCorrections(TEXT, CORRECTIONS, { start: 21, end: 28 })).toBe('She goes.');
});
