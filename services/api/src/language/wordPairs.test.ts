import { expect, it } from 'vitest';
import { getWordFrequency, isAttestedWordPair } from './wordPairs';

it('attests a common word pair', () => {
  expect(isAttestedWordPair('depend', 'on')).toBe(true);
});

it('does not attest a pair with the wrong preposition', () => {
  expect(isAttestedWordPair('depend', 'of')).toBe(false);
});

it('ranks the first word of the list above a rare word', () => {
  expect(getWordFrequency('the')).toBeGreaterThan(getWordFrequency('kettle'));
});
