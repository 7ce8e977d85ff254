import { buildSentences } from '@test/builders';
import { type Segment, splitSentences } from './splitSentences';

function splitText(text: string, savedHeadwords: string[] = [], sentences = buildSentences([text])) {
  return splitSentences(sentences, {
    isSaved: (headword) => savedHeadwords.includes(headword),
    phrases: savedHeadwords.filter((headword) => headword.includes(' ')),
  }).flat();
}

const listWords = (segments: Segment[]) => segments.filter(({ token }) => token).map(({ text }) => text);

/** Returns the text with each highlighted run in square brackets. */
const formatHighlights = (segments: Segment[]) =>
  segments
    .map(({ text, isSaved }) => (isSaved ? `[${text}]` : text))
    .join('')
    .replaceAll('][', '');

describe('words', () => {
  it('finds four tappable words in "She can\'t work part-time."', () => {
    expect(listWords(splitText("She can't work part-time."))).toEqual(['She', 'can’t', 'work', 'part-time']);
  });

  it('excludes the quotes around a word', () => {
    expect(listWords(splitText("He wrote 'rain' twice."))).toEqual(['He', 'wrote', 'rain', 'twice']);
  });

  it.each(['“Well… 😀 no,” she said.', '…'])('covers the whole text of %s', (text) => {
    expect(formatHighlights(splitText(text))).toBe(text);
  });
});

describe('highlighting', () => {
  it.each([
    [['go'], 'We [went] home.'],
    [['buy'], 'She [buys] what he [bought].'],
    [['new', 'car', 'corn', 'for'], 'A caring nurse read the news at the forest corner.'],
    [['take care of'], 'I [take care of] the cat.'],
    [['take care of'], 'Please take care.'],
    [['go away'], 'The pain [went away].'],
    [['take my time'], 'They [take their time].'],
    [['by myself'], 'She lives [by herself].'],
    [["as far as I'm concerned"], '[As far as I’m concerned], it is done.'],
    [['pick up'], 'I [pick] him [up] at six.'],
    [['put on'], 'I put it on the table.'],
    [['go on'], 'Before you go, on Monday, call me.'],
  ])('with %j saved, shows %s', (savedHeadwords, expectedText) => {
    const segments = splitText(expectedText.replace(/[[\]]/g, ''), savedHeadwords);

    expect(formatHighlights(segments)).toBe(expectedText);
  });

  it('leaves a name alone when the same word is saved', () => {
    const sentences = buildSentences(['Bill paid the bill.']);
    sentences[0]!.tokens[0]!.pos = 'name';

    const segments = splitText('Bill paid the bill.', ['bill'], sentences);

    expect(formatHighlights(segments)).toBe('Bill paid the [bill].');
  });

  it('highlights both parts of a saved target phrase that the server found separated', () => {
    const sentences = buildSentences(['I picked my son up.']);
    sentences[0]!.phraseSpans = [
      { phrase: 'pick up', start: 2, end: 8 },
      { phrase: 'pick up', start: 16, end: 18 },
    ];

    const segments = splitText('I picked my son up.', ['pick up'], sentences);

    expect(formatHighlights(segments)).toBe('I [picked] my son [up].');
  });
});

describe('phrases of a word', () => {
  it('reaches "care" and the saved "take care of" from the word "care"', () => {
    const segments = splitText('I take care of the cat.', ['take care of']);

    expect(segments.find(({ text }) => text === 'care')).toMatchObject({
      token: { lemma: 'care' },
      phrases: ['take care of'],
    });
  });

  it('lists a phrase once when it is both a target and saved', () => {
    const text = 'I was in a hurry.';

    const segments = splitText(text, ['in a hurry'], buildSentences([text], ['in a hurry']));

    expect(segments.find((segment) => segment.text === 'hurry')?.phrases).toEqual(['in a hurry']);
  });
});
