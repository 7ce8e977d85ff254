import { describeRule } from '../../../../../../test/checkAnswer';
import { dependentPreposition } from './dependentPreposition';
import { extraPreposition } from './extraPreposition';
import { incompletePhrase, missingPreposition } from './missingPreposition';
import { placePreposition } from './placePreposition';
import { sinceOrFor, timePreposition } from './timePreposition';

describeRule('dependentPreposition', dependentPreposition, {
  flagged: [
    'We arrived [at>in] Paris yesterday.',
    'We went [to>on] a trip.',
    'It depends [of>on] the price.',
    'She is married [with>to] a doctor.',
  ],
  correct: ['She is married with a child.'],
});

describeRule('extraPreposition', extraPreposition, {
  flagged: ['I like both [of cats>cats] and dogs.', 'We [discussed about>discussed] the plan.'],
  correct: ['We talked about the plan.', 'The new rules kick in next month.'],
});

describeRule('incompletePhrase', incompletePhrase, {
  flagged: ['I take [care>care of] my grandmother.'],
  correct: ['Take care on the stairs.'],
});

describeRule('missingPreposition', missingPreposition, {
  flagged: ['I often [listen>listen to] the radio.'],
  correct: ['Please wait a minute.'],
});

describeRule('placePreposition', placePreposition, {
  flagged: ['She is [in>on] holiday.', 'I found it [in>on] the internet.'],
  correct: ['I am interested in the internet.'],
});

describeRule('sinceOrFor', sinceOrFor, {
  flagged: ['I have worked here [since>for] three years.'],
  correct: ['I have worked here since June.'],
});

describeRule('timePreposition', timePreposition, {
  flagged: ['I get up [on>at] seven.', 'I have a class [in>on] Tuesday.'],
  correct: ['I have a class in March.'],
});
