import { describeRule } from '../../../../../../test/checkAnswer';
import { articleSound } from './articleSound';
import { extraArticle } from './extraArticle';
import { missingArticle } from './missingArticle';
import { missingPossessive } from './missingPossessive';
import { numberAfterDeterminer } from './numberAfterDeterminer';
import { pluralAfterOf } from './pluralAfterOf';
import { possessivePronoun, pronounCase } from './pronounForm';
import { relativePronoun } from './relativePronoun';
import { uncountablePlural } from './uncountablePlural';

describeRule('articleSound', articleSound, {
  flagged: ['I ate [a>an] orange.', 'She works at [an>a] university.'],
  correct: ['He is an honest man.'],
});

describeRule('extraArticle', extraArticle, {
  flagged: ['We play [the basketball>basketball] on Fridays.'],
  correct: ['We play the basketball game on Fridays.'],
});

describeRule('missingArticle', missingArticle, {
  flagged: [
    'My brother is [engineer>an engineer].',
    'We walked to [station>the station].',
    'I like [cat>cats].',
  ],
  correct: ['We go to school by bus.', 'She was elected president.', 'Our choir got second prize.'],
});

describeRule('missingPossessive', missingPossessive, {
  flagged: ["My [brother>brother's] wife is a pilot."],
  correct: ['My brother Tom is a pilot.'],
});

describeRule('numberAfterDeterminer', numberAfterDeterminer, {
  flagged: [
    'I have [three cousin>three cousins].',
    'I like [this shoes>these shoes].',
    'He gave me [an advice>some advice].',
  ],
  correct: ['I have some coffee.'],
});

describeRule('pluralAfterOf', pluralAfterOf, {
  flagged: ['One of my [neighbor>neighbors] is a chef.'],
  correct: ['He is one of the family.'],
});

describeRule('possessivePronoun', possessivePronoun, {
  flagged: ['[She>Her] name is Mai.'],
  correct: ['The red bag is mine.'],
});

describeRule('pronounCase', pronounCase, {
  flagged: ['I had lunch with [she>her].'],
  correct: ['She is taller than I am.'],
});

describeRule('relativePronoun', relativePronoun, {
  flagged: ['I have a friend [which>who] speaks Thai.'],
  correct: ['I have a car which uses little fuel.'],
});

describeRule('uncountablePlural', uncountablePlural, {
  flagged: ['We need new [furnitures>furniture].'],
  correct: ['She researches rare plants.'],
});

describeRule('pronounCase after a word that can start a clause', pronounCase, {
  flagged: ['Ana arrived after [he>him].'],
  correct: ['I take a bath and after I go to bed.'],
});
