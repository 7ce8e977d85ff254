import { appendFilledFrames, fillFrame } from './frames';

const FRAME = 'I used to ___, but now I ___.';
const SENTENCE = 'I used to run, but now I swim.';

describe('fillFrame', () => {
  it.each([
    ['clean values', ['run', 'swim']],
    ['values with extra spaces', [' run ', 'swim  ']],
    ['values that repeat the frame’s punctuation', ['run,', 'swim.']],
  ])('builds the sentence from %s', (_title, blankValues) => {
    expect(fillFrame(FRAME, blankValues)).toBe(SENTENCE);
  });

  it.each([[[]], [['run']], [['run', '  ']]])('returns null for the incomplete values %j', (blankValues) => {
    expect(fillFrame(FRAME, blankValues)).toBeNull();
  });

  it('treats a value as plain text', () => {
    expect(fillFrame(FRAME, ['___', 'pay $&'])).toBe('I used to ___, but now I pay $&.');
  });
});

describe('appendFilledFrames', () => {
  const blankValuesByFrame = { [FRAME]: ['run', 'swim'] };

  it('appends only the completed frames', () => {
    expect(appendFilledFrames('Hello.', [FRAME, 'I like ___.'], blankValuesByFrame)).toBe(
      `Hello. ${SENTENCE}`,
    );
  });

  it('does not repeat a sentence that the text already has', () => {
    expect(appendFilledFrames(SENTENCE, [FRAME], blankValuesByFrame)).toBe(SENTENCE);
  });
});
