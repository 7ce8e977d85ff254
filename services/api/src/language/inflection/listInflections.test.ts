import { expect, it } from 'vitest';
import { listInflections } from './listInflections';

it.each([
  ['go', 'verb', 'go goes went gone going'],
  ['be', 'verb', 'be am are is was were been being'],
  ['study', 'verb', 'study studies studied studying'],
  ['stop', 'verb', 'stop stops stopped stopping'],
  ['visit', 'verb', 'visit visits visited visiting'],
  ['prefer', 'verb', 'prefer prefers preferred preferring'],
  ['travel', 'verb', 'travel travels traveled travelled traveling travelling'],
  ['die', 'verb', 'die dies died dying'],
  ['use', 'verb', 'use uses used using'],
  ['agree', 'verb', 'agree agrees agreed agreeing'],
  ['city', 'noun', 'city cities'],
  ['grandchild', 'noun', 'grandchild grandchildren'],
  ['human', 'noun', 'human humans'],
  ['big', 'adjective', 'big bigger biggest'],
  ['happy', 'adjective', 'happy happier happiest'],
  ['good', 'adjective', 'good better best'],
  ['expensive', 'adjective', 'expensive'],
  ['slowly', 'adverb', 'slowly'],
  ['for', 'preposition', 'for'],
])('lists the forms of "%s" as a %s', (lemma, pos, expectedForms) => {
  expect(listInflections(lemma, pos)).toEqual(expectedForms.split(' '));
});
