import { findBlankSpans, findRevealedWords } from '../../../modules/story/occurrences';
import type { GeneratedStory, StoryWord } from '../../../modules/story/types';

const MAX_TITLE_LENGTH = 80;
const MIN_TEXT_LENGTH = 100;
const MAX_TEXT_LENGTH = 2000;

function findWordProblem({ title, text, blanks }: GeneratedStory, word: StoryWord): string | null {
  const [blank, secondBlank] = blanks.filter(({ headword }) => headword === word.headword);
  if (!blank || secondBlank) return 'must be marked exactly once';
  const isForm = findBlankSpans(text, word).some(
    ({ start, end }) => start === blank.start && end === blank.end,
  );
  if (!isForm) return 'must be marked with the headword or an inflection of it';
  const isRevealed =
    [...findRevealedWords([word], text, blanks), ...findRevealedWords([word], title)].length > 0;
  return isRevealed ? 'must not appear outside its marker' : null;
}

/** Returns the rules that `story` breaks. A word is named by its index, so the messages are safe to log. */
export function listStoryProblems(story: GeneratedStory, words: readonly StoryWord[]): string[] {
  const { title, text, blanks } = story;
  const problems = words.flatMap((word, index) => {
    const problem = findWordProblem(story, word);
    return problem ? [`words[${index}] ${problem}`] : [];
  });
  if (blanks.length !== words.length)
    problems.push(`marker count is ${blanks.length}, expected ${words.length}`);
  if (/[[\]|]/.test(title + text)) problems.push('a marker is not in the format [[headword|form]]');
  if (title === '' || title.length > MAX_TITLE_LENGTH) {
    problems.push(`title length is ${title.length}, expected 1 to ${MAX_TITLE_LENGTH} characters`);
  }
  if (text.length < MIN_TEXT_LENGTH || text.length > MAX_TEXT_LENGTH) {
    problems.push(
      `text length is ${text.length}, expected ${MIN_TEXT_LENGTH} to ${MAX_TEXT_LENGTH} characters`,
    );
  }
  return problems;
}
