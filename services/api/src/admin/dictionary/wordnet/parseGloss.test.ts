import { expect, it } from 'vitest';
import { parseGloss } from './parseGloss';

it.each([
  ['a hot drink  ', 'A hot drink.', []],
  ['move fast; hurry; "run home"; "he ran"- A. Writer', 'Move fast; hurry.', ['run home', 'he ran']],
  ['(followed by `of\') sure: "certain of it"', "(followed by 'of') sure.", ['certain of it']],
])('splits %j', (gloss, definition, examples) => {
  expect(parseGloss(gloss)).toEqual({ definition, examples });
});
