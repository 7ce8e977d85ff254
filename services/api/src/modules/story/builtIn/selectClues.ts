import { overlapsSpan } from '@mynah/shared';
import { minBy, partition, sortBy } from 'es-toolkit';
import { findBlankSpans, findRevealedWords } from '../occurrences';
import type { Passage, StoryWord } from '../types';
import { listClues } from './listClues';

/** Returns `clue` with a further blank for each of `words` that it reveals. */
function addBlanks(clue: Passage, words: readonly StoryWord[]): Passage {
  const blanks = [...clue.blanks];
  for (const word of findRevealedWords(words, clue.text, clue.blanks)) {
    const freeSpan = findBlankSpans(clue.text, word).find(
      (span) => !blanks.some((blank) => overlapsSpan(blank, span)),
    );
    if (freeSpan) blanks.push({ ...freeSpan, headword: word.headword });
  }
  return { text: clue.text, blanks: sortBy(blanks, ['start']) };
}

/**
 * Returns lines that hold one blank per word and reveal none of the words. If every clue for a word mentions
 * another of the words, the two share a line: "Every ___ needs a ___."
 */
export function selectClues(words: readonly StoryWord[]): Passage[] {
  const countRevealedWords = ({ text, blanks }: Passage): number =>
    findRevealedWords(words, text, blanks).length;
  const revealsNoWord = (clue: Passage): boolean => countRevealedWords(clue) === 0;
  const [independentWords, dependentWords] = partition(words, (word) => listClues(word).some(revealsNoWord));

  const selectedClues: Passage[] = [];
  const needsBlank = (word: StoryWord): boolean =>
    !selectedClues.some(({ blanks }) => blanks.some(({ headword }) => headword === word.headword));
  // Dependent words go first, while the words that they mention have no blank yet.
  for (const word of [...dependentWords, ...independentWords]) {
    if (!needsBlank(word)) continue;
    const otherWords = words.filter((otherWord) => otherWord !== word && needsBlank(otherWord));
    const ownClues = listClues(word);
    const bestClue =
      ownClues.find(revealsNoWord) ??
      minBy([...ownClues, ...ownClues.map((clue) => addBlanks(clue, otherWords))], countRevealedWords);
    if (bestClue) selectedClues.push(bestClue);
  }
  return selectedClues;
}
