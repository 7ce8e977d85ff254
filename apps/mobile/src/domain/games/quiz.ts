import type { DictEntry, Sense } from '@mynah/shared';
import { intersection, uniqBy } from 'es-toolkit/array';
import { lowerFirst } from 'es-toolkit/string';
import { joinCloze } from './cloze';
import type { GameWord } from './GameWord';
import { getInflection, getWordClass, inflectEntry } from './inflection';
import { type Random, shuffleByRank, shuffleItems } from './random';
import { QUESTION_COUNT, type Round, type RoundInput } from './Round';
import { listKeywords, mayShareMeaning } from './synonyms';

const DISTRACTOR_COUNT = 3;

interface Candidate {
  entry: DictEntry;
  sense: Sense;
}

interface QuizOption extends Candidate {
  text: string;
}

/** A sentence alone rarely excludes every other word, so a question also shows the word's definition. */
interface QuizQuestion {
  word: GameWord;
  options: QuizOption[];
}

export interface QuizRound extends Round {
  questions: QuizQuestion[];
}

function mayBeCorrect({ entry }: Candidate, word: GameWord): boolean {
  const sentenceKeywords = word.sentence ? listKeywords(joinCloze(word.sentence)) : [];
  const partners = listKeywords([entry.headword, ...entry.collocations].join(' '));
  return intersection(partners, sentenceKeywords).length > 0 || mayShareMeaning(entry, word.entry);
}

/** Returns the candidate's form that is grammatical in the word's sentence, or null if it has none. */
function findMatchingForm({ entry, sense }: Candidate, word: GameWord): string | null {
  const wordClass = getWordClass(word.entry, word.sense.pos);
  const answer = word.sentence?.answer ?? word.entry.headword;
  // The capital of a sentence's first word would reveal the answer.
  if (entry === word.entry)
    return lowerFirst(entry.headword) === entry.headword ? lowerFirst(answer) : answer;
  if (getWordClass(entry, sense.pos) !== wordClass) return null;
  return inflectEntry(entry, getInflection(answer, word.entry, wordClass), wordClass);
}

function selectDistractors(word: GameWord, candidates: readonly Candidate[], random: Random): Candidate[] {
  const getRank = (candidate: Candidate): number =>
    (findMatchingForm(candidate, word) === null ? 2 : 0) + (candidate.sense.pos === word.sense.pos ? 0 : 1);
  const distractors: Candidate[] = [];
  for (const candidate of shuffleByRank(candidates, getRank, random)) {
    if (distractors.length === DISTRACTOR_COUNT) break;
    if (!mayBeCorrect(candidate, word)) distractors.push(candidate);
  }
  return distractors;
}

/** Either every option is inflected for the sentence or none is, so that an ending never reveals the answer. */
function buildQuestion(word: GameWord, candidates: readonly Candidate[], random: Random): QuizQuestion {
  const choices = shuffleItems([word, ...selectDistractors(word, candidates, random)], random);
  const forms = choices.map((choice) => findMatchingForm(choice, word));
  const options = choices.map(({ entry, sense }, index) => {
    const form = forms.includes(null) ? null : forms[index];
    return { entry, sense, text: form ?? entry.headword };
  });
  return { word, options };
}

export function buildQuizRound({ words, starterEntries, random }: RoundInput): QuizRound | null {
  const starterCandidates = starterEntries.map((entry): Candidate => ({ entry, sense: entry.senses[0] }));
  const candidates = uniqBy([...words, ...starterCandidates], ({ entry }) => entry.headword);
  const questions = words
    .slice(0, QUESTION_COUNT)
    .map((word) => buildQuestion(word, candidates, random))
    .filter(({ options }) => options.length > 1);
  return questions.length > 0 ? { words: questions.map(({ word }) => word), questions } : null;
}
