import { normalizeHeadword } from '@mynah/shared';
import { intersection } from 'es-toolkit/array';
import { type Cloze, createCloze } from './cloze';
import { confusePartner } from './confusedPartners';
import { listFixedPairs } from './fixedPairs';
import type { GameWord } from './GameWord';
import { getWordClass } from './inflection';
import { type Random, shuffleByRank, shuffleItems } from './random';
import { QUESTION_COUNT, type Round, type RoundInput } from './Round';
import { listKeywords } from './synonyms';

const OPTION_COUNT = 4;
const MIN_QUESTION_COUNT = 3;

interface CollocationOption {
  /** `confused` is a common mistake. `unrelated` is natural only with another word: the cloze's answer. */
  kind: 'correct' | 'confused' | 'unrelated';
  cloze: Cloze;
}

interface CollocationQuestion {
  word: GameWord;
  collocation: Cloze;
  options: CollocationOption[];
}

export interface CollocationRound extends Round {
  questions: CollocationQuestion[];
}

/** Omits a collocation that inflects the word, which the question shows as its headword. */
function listCollocations({ entry, sense }: GameWord): Cloze[] {
  return sense.collocations
    .flatMap((text) => createCloze(text, entry) ?? [])
    .filter(({ answer }) => normalizeHeadword(answer) === normalizeHeadword(entry.headword));
}

function listConfusedOptions(collocation: Cloze): CollocationOption[] {
  const side = collocation.after === '' ? 'before' : 'after';
  const text = confusePartner(collocation[side], collocation.answer);
  return text === null ? [] : [{ kind: 'confused', cloze: { ...collocation, [side]: text } }];
}

/** Another saved word's partner is no safe distractor: an entry lists only a few of its natural partners. */
function listUnrelatedOptions({ entry, sense }: GameWord): CollocationOption[] {
  const definitions = entry.senses.map(({ def }) => def);
  const entryKeywords = [
    entry.headword,
    ...listKeywords([...entry.forms, ...definitions, ...entry.collocations].join(' ')),
  ];
  return listFixedPairs(getWordClass(entry, sense.pos))
    .filter(({ keywords }) => intersection(keywords, entryKeywords).length === 0)
    .map(({ cloze }) => ({ kind: 'unrelated', cloze }));
}

function buildQuestion(word: GameWord, random: Random): CollocationQuestion | null {
  const getRank = (cloze: Cloze): number => -listConfusedOptions(cloze).length;
  const [collocation] = shuffleByRank(listCollocations(word), getRank, random);
  if (!collocation) return null;
  const options: CollocationOption[] = [
    { kind: 'correct', cloze: collocation },
    ...listConfusedOptions(collocation),
    ...shuffleItems(listUnrelatedOptions(word), random),
  ];
  return { word, collocation, options: shuffleItems(options.slice(0, OPTION_COUNT), random) };
}

/** Returns null if too few of the words have collocations. */
export function buildCollocationRound({ words, random }: RoundInput): CollocationRound | null {
  const questions = words
    .filter((word) => listCollocations(word).length > 0)
    .slice(0, QUESTION_COUNT)
    .flatMap((word) => buildQuestion(word, random) ?? []);
  if (questions.length < MIN_QUESTION_COUNT) return null;
  return { words: questions.map(({ word }) => word), questions };
}
