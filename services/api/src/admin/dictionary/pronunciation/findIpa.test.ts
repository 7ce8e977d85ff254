import { expect, it } from 'vitest';
import { findIpa } from './findIpa';

it.each([
  ['cat', 'kæt'],
  ['complain', 'kəmˈpleɪn'],
  ['extreme', 'ɛkˈstrim'],
  ['Atlantic', 'ətˈlæntɪk'],
  ['computer', 'kəmˈpjutɚ'],
  ['around', 'əˈraʊnd'],
  ['engineer', 'ˌɛndʒəˈnɪr'],
  ['thirty', 'ˈθɝdi'],
])('marks the stressed syllables of "%s"', (word, expectedIpa) => {
  expect(findIpa(word, 'adjective')).toBe(expectedIpa);
});

it.each([
  ['permit', 'noun', 'ˈpɝˌmɪt'],
  ['permit', 'verb', 'pɚˈmɪt'],
  ['estimate', 'noun', 'ˈɛstəmət'],
  ['estimate', 'verb', 'ˈɛstəˌmeɪt'],
  ['effect', 'noun', 'ɪˈfɛkt'],
  ['family', 'noun', 'ˈfæməli'],
] as const)('chooses the pronunciation of "%s" as a %s', (word, pos, expectedIpa) => {
  expect(findIpa(word, pos)).toBe(expectedIpa);
});

it('stresses the content words of a phrase', () => {
  expect(findIpa('cross my mind', 'phrase')).toBe('ˈkrɔs maɪ ˈmaɪnd');
});

it('derives an unlisted adverb from its adjective', () => {
  expect(findIpa('unhelpfully', 'adverb')).toBe(`${findIpa('unhelpful', 'adjective')}i`);
});

it('gives no IPA for a phrase with an unlisted word', () => {
  expect(findIpa('green xyzzyq', 'noun')).toBe('');
});
