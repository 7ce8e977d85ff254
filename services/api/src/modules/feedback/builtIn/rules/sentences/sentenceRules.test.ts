import { describeRule } from '../../../../../../test/checkAnswer';
import { adverbBeforeObject, misplacedAdverb } from './adverbPosition';
import { doubleConjunction } from './doubleConjunction';
import { extraComma } from './extraComma';
import { missingObject } from './missingObject';
import { missingRelativePronoun } from './missingRelativePronoun';
import { missingSubject, missingSubjectAfterOpener } from './missingSubject';
import { doubleNegative, missingDo, negatorPosition } from './negation';
import { embeddedQuestionOrder, questionOrder } from './questionOrder';
import { repeatedSubject } from './repeatedSubject';
import { repeatedWord } from './repeatedWord';
import { thereIs } from './thereIs';

describeRule('adverbBeforeObject', adverbBeforeObject, {
  flagged: ['I like [very much pizza>pizza very much].'],
  correct: ['I like pizza very much.'],
});

describeRule('doubleConjunction', doubleConjunction, {
  flagged: ['Although it was late, [but we>we] kept talking.'],
  correct: ['It was late, but we kept talking.'],
});

describeRule('doubleNegative', doubleNegative, {
  flagged: ["I didn't see [nothing>anything]."],
  correct: ['I saw nothing.'],
});

describeRule('embeddedQuestionOrder', embeddedQuestionOrder, {
  flagged: ["I don't know where [is the bank>the bank is]."],
  correct: ["I don't know what is wrong."],
});

describeRule('extraComma', extraComma, {
  flagged: ['I [think,>think] that the plan is good.'],
  correct: ['It is true, I think, that the plan is good.'],
});

describeRule('misplacedAdverb', misplacedAdverb, {
  flagged: ['He is not [enough old>old enough] to drive.'],
  correct: ['We have enough old towels.'],
});

describeRule('missingDo', missingDo, {
  flagged: ["I [no like>don't like] onions."],
  correct: ['I have no onions.'],
});

describeRule('missingObject', missingObject, {
  flagged: ['I [like>like it] very much.'],
  correct: ['Stay as long as you like.'],
});

describeRule('missingRelativePronoun', missingRelativePronoun, {
  flagged: ['I have a cousin [lives>who lives] in Canada.'],
  correct: ['I have a cousin living in Canada.'],
});

describeRule('missingSubject', missingSubject, {
  flagged: ['[Is>It is] very cold today.'],
  correct: ['Is it very cold today?'],
});

describeRule('missingSubjectAfterOpener', missingSubjectAfterOpener, {
  flagged: ['For me [is>it is] difficult to get up early.'],
  correct: ['The hardest thing for me is getting up early.'],
});

describeRule('negatorPosition', negatorPosition, {
  flagged: ["I [don't can>can't] drive."],
  correct: ['This plan is no good.'],
});

describeRule('questionOrder', questionOrder, {
  flagged: ['Where [you work>do you work]?'],
  correct: ['Do you know where you work?'],
});

describeRule('repeatedSubject', repeatedSubject, {
  flagged: ['My father [he is>is] a farmer.'],
  correct: ['My father says he is a farmer.'],
});

describeRule('repeatedWord', repeatedWord, {
  flagged: ['We sat in [the the>the] garden.'],
  correct: ['She had had enough.'],
});

describeRule('thereIs', thereIs, {
  flagged: ['In my town [have>there are] many cafes.'],
  correct: ['The people in my town have many pets.'],
});
