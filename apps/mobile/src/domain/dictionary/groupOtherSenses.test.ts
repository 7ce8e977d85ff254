import type { DictEntry, PartOfSpeech } from '@mynah/shared';
import { buildEntry } from '@test/builders';
import { groupOtherSenses } from './groupOtherSenses';
import { selectSense } from './selectSense';

const buildSense = (pos: PartOfSpeech, def: string) => buildEntry('light', { pos, def }).senses[0];

const ENTRY: DictEntry = {
  ...buildEntry('light'),
  senses: [
    buildSense('noun', 'brightness'),
    buildSense('adjective', 'not heavy'),
    buildSense('noun', 'a lamp'),
    buildSense('adjective', 'pale'),
    buildSense('verb', 'to set on fire'),
  ],
};

function listOtherSenses(tappedPos: PartOfSpeech) {
  return groupOtherSenses(ENTRY, selectSense(ENTRY, { pos: tappedPos, def: null })).map(({ pos, senses }) => [
    pos,
    ...senses.map(({ ordinal, def }) => `${ordinal} ${def}`),
  ]);
}

it('continues with the part of speech of the tapped word', () => {
  expect(listOtherSenses('adjective')).toEqual([
    ['adjective', '2 pale'],
    ['noun', '1 brightness', '2 a lamp'],
    ['verb', '1 to set on fire'],
  ]);
});

it('leaves no empty group when the main sense is the only one of its part of speech', () => {
  expect(listOtherSenses('verb').map(([pos]) => pos)).toEqual(['noun', 'adjective']);
});

it('keeps the order of an entry that lacks the tapped part of speech', () => {
  expect(listOtherSenses('adverb')[0]).toEqual(['noun', '2 a lamp']);
});
