/** Each cost approximates the negative log probability of that error in learners' writing. */
const COSTS = {
  vowelSubstitution: 3.4,
  soundSubstitution: 3.4,
  adjacentKeySubstitution: 4.3,
  substitution: 6,
  doubleLetterOmission: 1.6,
  apostropheOmission: 1,
  vowelOmission: 2.8,
  omission: 3.1,
  doubleLetterInsertion: 2.3,
  vowelInsertion: 3.8,
  insertion: 4.7,
  transposition: 2.8,
};

const VOWELS = 'aeiouy';
const SIMILAR_SOUNDS = [
  'csz',
  'ckq',
  'cst',
  'sx',
  'cg',
  'gk',
  'gj',
  'mn',
  'lr',
  'bp',
  'bv',
  'fp',
  'fv',
  'vw',
  'dt',
];
const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

const KEYS = KEYBOARD_ROWS.flatMap((letters, row) =>
  [...letters].map((letter, index) => ({ letter, row, column: index + row / 2 })),
);
type Key = (typeof KEYS)[number];

function computeSubstitutionCost(first: Key, second: Key): number {
  const containsBoth = (letters: string): boolean =>
    letters.includes(first.letter) && letters.includes(second.letter);
  if (containsBoth(VOWELS)) return COSTS.vowelSubstitution;
  if (SIMILAR_SOUNDS.some(containsBoth)) return COSTS.soundSubstitution;
  const isAdjacent = Math.abs(first.row - second.row) <= 1 && Math.abs(first.column - second.column) <= 1;
  return isAdjacent ? COSTS.adjacentKeySubstitution : COSTS.substitution;
}

const SUBSTITUTION_COSTS = new Map(
  KEYS.map((first) => [
    first.letter,
    new Map(KEYS.map((second) => [second.letter, computeSubstitutionCost(first, second)])),
  ]),
);

function getOmissionCost(letter: string, index: number, letters: string[]): number {
  if (letter === letters[index - 1]) return COSTS.doubleLetterOmission;
  if (letter === "'") return COSTS.apostropheOmission;
  return VOWELS.includes(letter) ? COSTS.vowelOmission : COSTS.omission;
}

function getInsertionCost(letter: string, previousLetter: string): number {
  if (letter === previousLetter) return COSTS.doubleLetterInsertion;
  return VOWELS.includes(letter) ? COSTS.vowelInsertion : COSTS.insertion;
}

/** Returns the weighted Damerau-Levenshtein distance of writing `misspelling` in place of `word`. */
export function computeEditCost(misspelling: string, word: string): number {
  const omissionCosts = word.split('').map(getOmissionCost);
  let secondLastRow: number[] = [];
  let lastRow = [0];
  omissionCosts.forEach((cost, index) => lastRow.push((lastRow[index] ?? 0) + cost));

  let previousLetter = '';
  for (const letter of misspelling) {
    const insertionCost = getInsertionCost(letter, previousLetter);
    const substitutionCosts = SUBSTITUTION_COSTS.get(letter);
    let cost = (lastRow[0] ?? 0) + insertionCost;
    const row = [cost];
    for (let index = 0; index < word.length; index++) {
      const wordLetter = word.charAt(index);
      const substitutionCost =
        letter === wordLetter ? 0 : (substitutionCosts?.get(wordLetter) ?? COSTS.substitution);
      const isTransposed = previousLetter === wordLetter && index > 0 && letter === word[index - 1];
      cost = Math.min(
        cost + (omissionCosts[index] ?? 0),
        (lastRow[index + 1] ?? 0) + insertionCost,
        (lastRow[index] ?? 0) + substitutionCost,
        isTransposed ? (secondLastRow[index - 1] ?? 0) + COSTS.transposition : Infinity,
      );
      row.push(cost);
    }
    secondLastRow = lastRow;
    lastRow = row;
    previousLetter = letter;
  }
  return lastRow[word.length] ?? 0;
}
