import { describeRule } from '../../../../../../test/checkAnswer';
import { capitalization } from './capitalization';
import { irregularComparative, irregularPlural, irregularVerb } from './irregularForm';
import { missingApostrophe } from './missingApostrophe';
import { misspelling } from './misspelling';
import { mistypedShortWord } from './mistypedShortWord';

describeRule('capitalization', capitalization, {
  flagged: ['I study [english>English] at night.'],
  correct: ['We ordered french fries.'],
});

describeRule('irregularComparative', irregularComparative, {
  flagged: ['This cake is [gooder>better] than mine.'],
  correct: ['She is cleverer than me.'],
});

describeRule('irregularPlural', irregularPlural, {
  flagged: ['They have two [childs>children].'],
  correct: ["The child's coat is wet."],
});

describeRule('irregularVerb', irregularVerb, {
  flagged: ['She [teached>taught] me to swim.'],
  correct: ['She reached the top.'],
});

describeRule('missingApostrophe', missingApostrophe, {
  flagged: ["I [dont>don't] eat meat."],
  correct: ['The dog wagged its tail.'],
});

describeRule('misspelling', misspelling, {
  flagged: ['I stayed home [becouse>because] it rained.'],
  correct: ['We ate banh xeo with Thuy.', 'My favourite colour is grey.'],
});

describeRule('mistypedShortWord', mistypedShortWord, {
  flagged: ['There were a lot [od>of] people.'],
  correct: ['I lost my id in the park.'],
});
