import { buildChart } from './buildChart';
import { tokenize } from './tokenize';
import type { ParsedSentence, Phrase } from './types';

/** Exceeds the cost of every violation, so that a phrase with a mistake in it is preferred to two fragments. */
const FRAGMENT_COST = 8;
const INCOMPLETE_SENTENCE_COST = 5;

interface Cover {
  fragments: Phrase[];
  cost: number;
}

/** Returns the cheapest sequence of adjacent phrases that covers every token. */
function findCheapestCover(chart: Phrase[][]): Cover {
  const emptyCover: Cover = { fragments: [], cost: -FRAGMENT_COST };
  const coversByLastIndex: Cover[] = [];
  for (const phrases of chart) {
    let cheapestCover: Cover = { fragments: [], cost: Infinity };
    for (const phrase of phrases) {
      const prefix = coversByLastIndex[phrase.first.index - 1] ?? emptyCover;
      const isIncomplete = !phrase.first.previous && !phrase.last.next && phrase.category !== 'Sentence';
      const cost =
        prefix.cost +
        phrase.cost +
        FRAGMENT_COST +
        (isIncomplete ? FRAGMENT_COST + INCOMPLETE_SENTENCE_COST : 0);
      if (!phrase.hasGap && cost < cheapestCover.cost)
        cheapestCover = { fragments: [...prefix.fragments, phrase], cost };
    }
    coversByLastIndex.push(cheapestCover);
  }
  return coversByLastIndex.at(-1) ?? emptyCover;
}

function flattenPhrase(phrase: Phrase): Phrase[] {
  return [phrase, ...phrase.parts.flatMap(flattenPhrase)];
}

/** Makes the head of each part a dependent of the phrase's head. */
function linkDependents({ head, parts, production }: Phrase): void {
  parts.forEach((part, index) => {
    if (part.head === head) return;
    part.head.parent = head;
    part.head.relation = production?.symbols[index]?.relation;
    head.dependents.push(part.head);
  });
}

/** Returns the most plausible parse of `text`, which may break constraints or consist of fragments. */
export function parseSentence(text: string): ParsedSentence {
  const tokens = tokenize(text);
  const { fragments, cost } = findCheapestCover(buildChart(tokens));
  const phrases = fragments.flatMap(flattenPhrase);
  const words = phrases.filter((phrase) => phrase.parts.length === 0).map((phrase) => phrase.head);
  phrases.forEach(linkDependents);
  words.forEach((word, index) => {
    word.previous = words[index - 1];
    word.next = words[index + 1];
  });
  const violations = phrases.flatMap((phrase) => phrase.outcome.violation ?? []);
  const isComplete = fragments.length === 1 && fragments[0]?.category === 'Sentence';
  const vocabulary = new Set([
    ...tokens.map((token) => token.text),
    ...words.map(({ lemma }) => `@${lemma}`),
  ]);
  return { text, tokens, words, vocabulary, fragments, phrases, isComplete, cost, violations };
}
