import { sumBy } from 'es-toolkit';
import { getWordAgreement } from '../grammar/agreement';
import { PRODUCTIONS } from '../grammar/productions';
import { applyProduction } from './applyProduction';
import { listWords } from './listWords';
import type { Phrase, Production, Token, Word } from './types';

/** A phrase that costs this much more than another of its category and span cannot be part of the best parse. */
const BEAM_WIDTH = 7;
/** Bounds the parsing time of text in which every word has several readings. Real sentences rarely reach it. */
const MAX_PHRASE_COUNT = 8000;

/** A trie of the productions' right-hand sides. */
interface TrieNode {
  completedProductions: Production[];
  nodesByCategory: Map<string, TrieNode>;
}

/** Adjacent phrases that begin one or more productions. */
interface PartialMatch {
  parts: Phrase[];
  /** The node that is reached by appending the awaited category. */
  nextNode: TrieNode;
}

/** The phrases that cover one span of tokens, by category. */
type Cell = Map<string, Phrase[]>;
/** The partial matches that end at one token, by the category that they await. */
type Agenda = Map<string, PartialMatch[]>;

function getOrInsert<Value>(map: Map<string, Value>, key: string, createValue: () => Value): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

function buildTrie(productions: readonly Production[]): TrieNode {
  const createNode = (): TrieNode => ({ completedProductions: [], nodesByCategory: new Map() });
  const root = createNode();
  for (const production of productions) {
    let node = root;
    for (const { name } of production.symbols) node = getOrInsert(node.nodesByCategory, name, createNode);
    node.completedProductions.push(production);
  }
  return root;
}

const TRIE = buildTrie(PRODUCTIONS);

function createLeaf(word: Word): Phrase {
  return {
    category: word.wordClass === 'Literal' ? word.text : word.wordClass,
    first: word.first,
    last: word.last,
    head: word,
    content: word,
    agreement: getWordAgreement(word),
    hasGap: false,
    cost: word.cost,
    parts: [],
    production: undefined,
    outcome: {},
  };
}

function hasSameFeatures(first: Phrase, second: Phrase): boolean {
  return (
    first.head === second.head &&
    first.content === second.content &&
    first.agreement === second.agreement &&
    first.hasGap === second.hasGap
  );
}

function isOutsideBeam(phrase: Phrase, candidates: Phrase[]): boolean {
  return candidates.some(
    (candidate) => candidate.hasGap === phrase.hasGap && candidate.cost + BEAM_WIDTH < phrase.cost,
  );
}

/** Adds `phrase` and the phrases that consist of it alone, unless `cell` has an equivalent that costs no more. */
function addPhrase(cell: Cell | undefined, phrase: Phrase | null): void {
  if (!cell || !phrase) return;
  const candidates = getOrInsert(cell, phrase.category, () => []);
  const index = candidates.findIndex((candidate) => hasSameFeatures(candidate, phrase));
  if ((candidates[index]?.cost ?? Infinity) <= phrase.cost || isOutsideBeam(phrase, candidates)) return;
  candidates[index === -1 ? candidates.length : index] = phrase;
  for (const production of TRIE.nodesByCategory.get(phrase.category)?.completedProductions ?? []) {
    addPhrase(cell, applyProduction(production, [phrase]));
  }
}

/** Appends `phrase` to `match`: completed productions go to `cells`, and longer ones wait in `agenda`. */
function extendMatch(match: PartialMatch, phrase: Phrase, cells: Cell[], agenda: Agenda): void {
  const parts = [...match.parts, phrase];
  const cell = cells[(parts[0] ?? phrase).first.index];
  for (const production of match.nextNode.completedProductions)
    addPhrase(cell, applyProduction(production, parts));
  for (const [category, nextNode] of match.nextNode.nodesByCategory) {
    getOrInsert(agenda, category, () => []).push({ parts, nextNode });
  }
}

/**
 * Parses `tokens` bottom-up. Item `n` of the result holds every phrase whose last token has the index `n`.
 * The result is empty for text that is too ambiguous, which is then neither corrected nor verified.
 */
export function buildChart(tokens: Token[]): Phrase[][] {
  const agendas: Agenda[] = [];
  const chart: Phrase[][] = [];
  for (const token of tokens) {
    if (sumBy(chart, ({ length }) => length) > MAX_PHRASE_COUNT) return [];
    const cellsByStart = Array.from({ length: token.index + 1 }, (): Cell => new Map());
    const agenda: Agenda = new Map();
    const phrases: Phrase[] = [];
    for (const word of listWords(token)) addPhrase(cellsByStart[word.first.index], createLeaf(word));

    // Shortest span first: a cell is final before its phrases extend the matches that start earlier.
    for (const cell of cellsByStart.toReversed()) {
      for (const [category, candidates] of cell) {
        for (const phrase of candidates.filter((candidate) => !isOutsideBeam(candidate, candidates))) {
          phrases.push(phrase);
          const nextNode = TRIE.nodesByCategory.get(category);
          for (const [awaited, node] of nextNode?.nodesByCategory ?? []) {
            getOrInsert(agenda, awaited, () => []).push({ parts: [phrase], nextNode: node });
          }
          for (const match of agendas[phrase.first.index - 1]?.get(category) ?? []) {
            extendMatch(match, phrase, cellsByStart, agenda);
          }
        }
      }
    }
    agendas.push(agenda);
    chart.push(phrases);
  }
  return chart;
}
