import { expect, it } from 'vitest';
import { isOffensiveTerm } from './isOffensiveTerm';

it.each(['asshole', 'wankers', 'crapped', 'bullshitter', 'piss off'])('flags "%s"', (term) => {
  expect(isOffensiveTerm(term)).toBe(true);
});

it.each(['assess', 'class', 'cocktail', 'spices', 'welfare', 'shiitake', 'ho chi minh city'])(
  'allows "%s"',
  (term) => {
    expect(isOffensiveTerm(term)).toBe(false);
  },
);
