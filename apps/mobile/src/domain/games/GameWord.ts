import {
  applyCorrections,
  type DictEntry,
  normalizeHeadword,
  type Sense,
  type WordCard,
} from '@mynah/shared';
import { uniqBy } from 'es-toolkit/array';
import { findEntrySpans } from '../dictionary/findEntrySpans';
import { selectSense } from '../dictionary/selectSense';
import { curlQuotes } from '../reading/curlQuotes';
import { type Cloze, createCloze } from './cloze';

/** A saved word, with what the games need from its dictionary entry. */
export interface GameWord {
  card: WordCard;
  entry: DictEntry;
  sense: Sense;
  /** The sense's definition, with an ellipsis wherever it uses the word itself. */
  definition: string;
  sentence: Cloze | null;
}

/** The source sentence is used only if it cannot hold another sense than the one that the game defines. */
function selectSentence(card: WordCard, entry: DictEntry, sense: Sense): Cloze | null {
  const possibleSenses = entry.senses.filter(({ pos }) => card.pos === null || pos === card.pos);
  const sourceSentence = possibleSenses.length === 1 ? card.source?.sentence : undefined;
  return (
    createCloze(curlQuotes(sense.example ?? ''), entry) ??
    createCloze(curlQuotes(sourceSentence ?? ''), entry)
  );
}

export function createGameWord(card: WordCard, entry: DictEntry, sense: Sense): GameWord {
  const ellipses = findEntrySpans(sense.def, entry).map((span) => ({ ...span, suggestion: '…' }));
  const definition = applyCorrections(curlQuotes(sense.def), ellipses);
  return { card, entry, sense, definition, sentence: selectSentence(card, entry, sense) };
}

/** Keeps the order of `cards`, and omits a card that has no entry or repeats a headword. */
export function createGameWords(cards: readonly WordCard[], entries: readonly DictEntry[]): GameWord[] {
  const entriesByKey = new Map(entries.map((entry) => [normalizeHeadword(entry.headword), entry]));
  const words = cards.flatMap((card) => {
    const entry = entriesByKey.get(normalizeHeadword(card.headword));
    return entry ? createGameWord(card, entry, selectSense(entry, card)) : [];
  });
  return uniqBy(words, ({ entry }) => entry);
}
