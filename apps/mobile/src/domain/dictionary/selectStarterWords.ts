import type { Level } from '@mynah/shared';
import { getDayOfYear } from 'date-fns/getDayOfYear';

/** Headwords of the core dictionary. Each set has four, which is enough to unlock the games. */
const STARTER_WORD_SETS: Record<Level, readonly (readonly string[])[]> = {
  A1: [
    ['breakfast', 'busy', 'visit', 'get up'],
    ['weather', 'early', 'wait', 'on time'],
    ['ticket', 'tired', 'cook', 'go back'],
    ['weekend', 'hungry', 'buy', 'turn off'],
  ],
  A2: [
    ['habit', 'crowded', 'borrow', 'in a hurry'],
    ['advice', 'quiet', 'invite', 'look forward to'],
    ['journey', 'heavy', 'promise', 'take a break'],
    ['mistake', 'comfortable', 'spend', 'pick up'],
  ],
  B1: [
    ['decision', 'confident', 'afford', 'take care of'],
    ['opportunity', 'patient', 'improve', 'give up'],
    ['effort', 'honest', 'avoid', 'run out of'],
    ['deadline', 'grateful', 'manage', 'in charge of'],
  ],
  B2: [
    ['evidence', 'reliable', 'overcome', 'take for granted'],
    ['impact', 'efficient', 'negotiate', 'come up with'],
    ['priority', 'relevant', 'persuade', 'stick to'],
    ['assumption', 'realistic', 'adapt', 'in the long run'],
  ],
  C1: [
    ['incentive', 'impartial', 'overlook', 'jump to conclusions'],
    ['perspective', 'modest', 'undertake', 'at the expense of'],
    ['merit', 'underlying', 'justify', 'account for'],
  ],
  C2: [
    ['scrutiny', 'plausible', 'concede', 'give rise to'],
    ['hindsight', 'scrupulous', 'supersede', 'by no means'],
    ['premise', 'profound', 'conceive', 'for the sake of'],
  ],
};

/** Returns the words that the Dictionary tab offers at `level`. They change each day. */
export function selectStarterWords(level: Level, now: Date): readonly string[] {
  const wordSets = STARTER_WORD_SETS[level];
  return wordSets[getDayOfYear(now) % wordSets.length] ?? [];
}

export function listStarterWords(level: Level): string[] {
  return STARTER_WORD_SETS[level].flat();
}
