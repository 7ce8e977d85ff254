import { describeRule } from '../../../../../../test/checkAnswer';
import { adjectiveOrder } from './adjectiveOrder';
import { adverbForm } from './adverbForm';
import { comparativeForm, comparisonWord, missingComparative } from './comparison';
import { feelingAdjective, missingFeelingEnding } from './feelingAdjective';

describeRule('adjectiveOrder', adjectiveOrder, {
  flagged: ['I have a [jacket blue>blue jacket].'],
  correct: ['I painted the door blue.'],
});

describeRule('adverbForm', adverbForm, {
  flagged: ['She drives very [careful>carefully].'],
  correct: ['The soup smells very good.'],
});

describeRule('comparativeForm', comparativeForm, {
  flagged: ['This room is [more big>bigger] than mine.'],
  correct: ['We need more big boxes.'],
});

describeRule('comparisonWord', comparisonWord, {
  flagged: ['He is older [that>than] me.'],
  correct: ['He was older then.'],
});

describeRule('feelingAdjective', feelingAdjective, {
  flagged: ['I am [interesting>interested] in history.'],
  correct: ['My teacher is interesting.'],
});

describeRule('missingComparative', missingComparative, {
  flagged: ['My sister is [tall>taller] than me.'],
  correct: ['My plan is different than yours.'],
});

describeRule('missingFeelingEnding', missingFeelingEnding, {
  flagged: ['I was very [surprise>surprised].'],
  correct: ['It was a surprise.'],
});
