import fc from 'fast-check';
import { checkRetype, isReworded } from './checkRetype';

interface Example {
  wrong: string;
  correct: string;
  retypes: Partial<Record<ReturnType<typeof checkRetype>, string[]>>;
}

const EXAMPLES: Example[] = [
  {
    wrong: "She don't like coffee.",
    correct: "She doesn't like coffee.",
    retypes: {
      correct: [
        'She doesn’t like coffee.',
        "  she  doesn't like\ncoffee ",
        "SHE DOESN'T LIKE COFFEE!",
        "She doesn' t like coffee .",
        "Shedoesn't likecoffee",
        'Ｓｈｅ ｄｏｅｓ ｎｏｔ ｌｉｋｅ ｃｏｆｆｅｅ。',
        'She does not like coffee.',
        "She doesn't like tea very much.",
        "My sister doesn't drink coffee.",
      ],
      wrong: ['she do not like coffee', "She don't like tea.", "She don't like coffee and he doesn't."],
      inconclusive: [
        '',
        "doesn't",
        "She didn't like coffee.",
        'She does like coffee.',
        'She doesnt like coffee.',
        'She hates coffee.',
        "They don't like coffee.",
        "It doesn't matter.",
        "She don't doesn't like coffee.",
        'Cô ấy không thích cà phê.',
      ],
    },
  },
  {
    wrong: 'I like tea and she like coffee.',
    correct: 'I like tea and she likes coffee.',
    retypes: {
      correct: ['We like milk and she likes coffee.'],
      wrong: ['He likes tea and she like coffee.'],
    },
  },
  {
    wrong: 'I went to market.',
    correct: 'I went to the market.',
    retypes: {
      correct: ['We walked to the market today.'],
      wrong: ['The boy went to market.'],
      inconclusive: ['I went to a market.', 'I went to school.'],
    },
  },
  {
    wrong: 'I am agree with you.',
    correct: 'I agree with you.',
    retypes: {
      correct: ['I agree with her.'],
      wrong: ["I'm agree with you."],
      inconclusive: ['I is agree with you.', 'I with you.'],
    },
  },
  {
    wrong: 'I go always by bus.',
    correct: 'I always go by bus.',
    retypes: { correct: ['I always go by train.'], inconclusive: ['I go by bus.'] },
  },
  {
    wrong: 'I speak english.',
    correct: 'I speak English.',
    retypes: { correct: ['i speak English'], wrong: ['i speak english'] },
  },
  {
    wrong: 'Where do you live.',
    correct: 'Where do you live?',
    retypes: { correct: ['where do you live ?'], inconclusive: ['Where do you live'] },
  },
  {
    wrong: 'However I agree.',
    correct: 'However, I agree.',
    retypes: { correct: ['however,i agree'], wrong: ['however i agree'] },
  },
  { wrong: 'I read alot.', correct: 'I read a lot.', retypes: { wrong: ['i read alot'] } },
  { wrong: 'Yes ,I do.', correct: 'Yes, I do.', retypes: { correct: ['yes, i do'] } },
  {
    wrong: 'I don`t know.',
    correct: "I don't know.",
    retypes: { correct: ["i don't know", 'I don’t know.'] },
  },
  { wrong: "Yes, I'm.", correct: 'Yes, I am.', retypes: { wrong: ['yes i’m'] } },
  {
    wrong: 'Its raining.',
    correct: "It's raining.",
    retypes: { correct: ['It is raining.'], inconclusive: ['It has raining.'] },
  },
  {
    wrong: 'She is lived here for years.',
    correct: 'She has lived here for years.',
    retypes: { correct: ["She's lived here for years."] },
  },
  {
    wrong: 'He has twenty years old.',
    correct: 'He is twenty years old.',
    retypes: { correct: ["He's twenty years old."] },
  },
  { wrong: "She's a new car.", correct: 'She has a new car.', retypes: { wrong: ['She is a new car.'] } },
  {
    wrong: 'This is my brother car.',
    correct: "This is my brother's car.",
    retypes: { inconclusive: ['This is my brother is car.'] },
  },
  {
    wrong: 'They not ready.',
    correct: "They aren't ready.",
    retypes: { correct: ["They're not ready.", 'They are not ready.'] },
  },
  { wrong: 'I no can swim.', correct: "I can't swim.", retypes: { correct: ['I cannot swim.'] } },
];

describe.each(EXAMPLES)('$wrong → $correct', ({ retypes, ...card }) => {
  const { correct = [], wrong = [], inconclusive = [] } = retypes;

  it.each([
    ...[card.correct, ...correct].map((text) => ({ text, expectedVerdict: 'correct' })),
    ...[card.wrong, ...wrong].map((text) => ({ text, expectedVerdict: 'wrong' })),
    ...inconclusive.map((text) => ({ text, expectedVerdict: 'inconclusive' })),
  ])('returns $expectedVerdict for "$text"', ({ text, expectedVerdict }) => {
    expect(checkRetype(card, text)).toBe(expectedVerdict);
  });
});

it('distinguishes the two sentences of any card', () => {
  const anyToken = fc.constantFrom(
    'I',
    'i',
    'she',
    "she's",
    'is',
    'has',
    'not',
    "isn't",
    "I'd",
    'had',
    ',',
    '.',
    '?',
    'a',
  );
  const anyText = fc.array(anyToken, { maxLength: 4 }).map((tokens) => tokens.join(' '));
  const property = fc.property(anyText, anyText, anyText, anyText, (prefix, mistake, fix, suffix) => {
    const buildSentence = (range: string) => `Now ${prefix} ${range} ${suffix}`.trim();
    const card = { wrong: buildSentence(mistake), correct: buildSentence(fix) };
    fc.pre(mistake !== fix);

    expect([checkRetype(card, card.wrong), checkRetype(card, card.correct)]).toEqual(['wrong', 'correct']);
  });
  fc.assert(property, { seed: 2027, numRuns: 2000 });
});

describe('isReworded', () => {
  it('ignores case, punctuation and contractions', () => {
    expect(isReworded("She doesn't like coffee.", 'she does not like coffee')).toBe(false);
  });

  it('detects a changed word', () => {
    expect(isReworded("She doesn't like coffee.", "She doesn't likes coffee.")).toBe(true);
  });
});
