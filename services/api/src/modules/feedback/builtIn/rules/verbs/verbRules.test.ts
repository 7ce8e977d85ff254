import { describeRule } from '../../../../../../test/checkAnswer';
import { formAfterAuxiliary } from './formAfterAuxiliary';
import { formAfterBe } from './formAfterBe';
import { formAfterPreposition, gerundAfterTo, infinitiveForPreposition } from './formAfterPreposition';
import { formAfterTo, usedTo } from './formAfterTo';
import { futureTense } from './futureTense';
import { gerundOrInfinitive } from './gerundOrInfinitive';
import { missingBe } from './missingBe';
import { parallelVerbs } from './parallelVerbs';
import { passiveParticiple } from './passiveParticiple';
import { pastTense } from './pastTense';
import { presentPerfect } from './presentPerfect';
import { stativeContinuous } from './stativeContinuous';
import { subjectVerbAgreement } from './subjectVerbAgreement';
import { toAfterModal } from './toAfterModal';
import { unrealPast } from './unrealPast';
import { verbAsSubject } from './verbAsSubject';
import { willInCondition } from './willInCondition';
import { wrongAuxiliary } from './wrongAuxiliary';

describeRule('formAfterAuxiliary', formAfterAuxiliary, {
  flagged: [
    'My son can [rides>ride] a bike.',
    "We didn't [bought>buy] any bread.",
    'I have never [eat>eaten] oysters.',
  ],
  correct: ['I have work on Sunday.', 'I do the shopping on Fridays.'],
});

describeRule('formAfterBe', formAfterBe, {
  flagged: [
    'I [am agree>agree] with my sister.',
    'She is [cook>cooking] dinner now.',
    'This table is [make>made] of wood.',
    'My dream is [travel>to travel] around the world.',
  ],
  correct: ['All I do is work.'],
});

describeRule('formAfterPreposition', formAfterPreposition, {
  flagged: ['I stretch before [go>going] to bed.', 'We went to the market [for buy>to buy] fruit.'],
  correct: ['I go swimming after work.'],
});

describeRule('formAfterTo', formAfterTo, {
  flagged: ['She decided to [sold>sell] her car.'],
  correct: ['Practice is the key to learning a language.'],
});

describeRule('futureTense', futureTense, {
  flagged: ['Tomorrow I [went>will go] to the dentist.'],
  correct: ['I booked a table for tomorrow.'],
});

describeRule('gerundAfterTo', gerundAfterTo, {
  flagged: ['I look forward to [meet>meeting] your family.'],
  correct: ['I used to meet him there.'],
});

describeRule('gerundOrInfinitive', gerundOrInfinitive, {
  flagged: ['I enjoy [to bake>baking] bread.', 'We want [buy>to buy] a house.'],
  correct: ['I stopped to buy some milk.', 'She paid us back the deposit.'],
});

describeRule('missingBe', missingBe, {
  flagged: ['My uncle [very>is very] funny.', 'It will [cold>be cold] tomorrow.'],
  correct: ['I find my uncle very funny.'],
});

describeRule('parallelVerbs', parallelVerbs, {
  flagged: ['He gets up and [make>makes] coffee.'],
  correct: ['He wants to get up and make coffee.'],
});

describeRule('passiveParticiple', passiveParticiple, {
  flagged: ['This problem must be [solving>solved] soon.'],
  correct: ['She must be solving the problem.'],
});

describeRule('pastTense', pastTense, {
  flagged: ['Yesterday I [go>went] to school.', 'We [have visited>visited] Rome two years ago.'],
  correct: ['I remember meeting her last year.'],
});

describeRule('presentPerfect', presentPerfect, {
  flagged: ['I [live>have lived] here since 2019.'],
  correct: ["I walk to work since I don't have a car."],
});

describeRule('stativeContinuous', stativeContinuous, {
  flagged: ['I [am knowing>know] her brother.'],
  correct: ['I am thinking about her brother.'],
});

describeRule('subjectVerbAgreement', subjectVerbAgreement, {
  flagged: ['My aunt [work>works] in a bank.', 'There [is>are] many bikes outside.', 'They [was>were] late.'],
  correct: [
    'Ten years is a long time.',
    'My family are coming on Sunday.',
    'If I were rich, I would travel.',
  ],
});

describeRule('toAfterModal', toAfterModal, {
  flagged: ['You should [to rest>rest].'],
  correct: ['I do what I can to help.'],
});

describeRule('unrealPast', unrealPast, {
  flagged: ['I wish I [can>could] sing.'],
  correct: ['I hope I can sing.'],
});

describeRule('usedTo', usedTo, {
  flagged: ['I [use>used] to play chess when I was young.'],
  correct: ['Did you use to play chess?'],
});

describeRule('verbAsSubject', verbAsSubject, {
  flagged: ['[Learn>Learning] Japanese is difficult.'],
  correct: ['Work is difficult this week.'],
});

describeRule('willInCondition', willInCondition, {
  flagged: ['If it [will snow>snows], we will stay inside.'],
  correct: ["I don't know if it will snow."],
});

describeRule('wrongAuxiliary', wrongAuxiliary, {
  flagged: ['[Do>Are] you thirsty?', 'I [have>am] hungry.'],
  correct: ['I am not like my brother.'],
});

describeRule('infinitiveForPreposition', infinitiveForPreposition, {
  flagged: ['He insisted [to pay>on paying].', 'We succeeded [to find>in finding] the house.'],
  correct: ['It has always been my dream to travel.', 'She succeeded to the throne.'],
});
