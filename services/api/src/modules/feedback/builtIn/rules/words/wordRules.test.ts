import { describeRule } from '../../../../../../test/checkAnswer';
import { age } from './age';
import { collocation, collocationPhrase } from './collocation';
import { similarMeaning, similarSpelling } from './confusedWords';
import { fixedPhrase } from './fixedPhrase';
import { mistypedWord } from './mistypedWord';
import { wordFamily } from './wordFamily';
import { wordForm } from './wordForm';

describeRule('age', age, {
  flagged: ['I [have 25 years>am 25 years old].'],
  correct: ['I have 25 years of experience.'],
});

describeRule('collocation', collocation, {
  flagged: ['I [did>made] a mistake.', 'Please [open>turn on] the light.'],
  correct: ['Games make homework fun.'],
});

describeRule('collocationPhrase', collocationPhrase, {
  flagged: ['I [very>really] like this song.'],
  correct: ['The price is too high.'],
});

describeRule('fixedPhrase', fixedPhrase, {
  flagged: [
    '[In>On] the other hand, it is cheap.',
    'She said [me goodbye>goodbye to me].',
    'He [gave to>gave] me a pen.',
    'I [feel myself>feel] lonely.',
    'My bag is not [big>as big] as yours.',
    'I asked [a>for] help.',
  ],
  correct: [
    'She held a cup in the other hand.',
    'It is the best film I have ever seen.',
    'It looks like old wood.',
  ],
});

describeRule('mistypedWord', mistypedWord, {
  flagged: ['There is a park in [out>our] city.'],
  correct: ['I went out in the city.'],
});

describeRule('similarMeaning', similarMeaning, {
  flagged: ['Please [remember>remind] me to call her.', 'She [said>told] me that she was busy.'],
  correct: ['She said that she was busy.'],
});

describeRule('similarSpelling', similarSpelling, {
  flagged: ['I have [an other>another] idea.', 'I want to [loose>lose] weight.'],
  correct: ['I like loose clothes.'],
});

describeRule('wordFamily', wordFamily, {
  flagged: ['This change is [significantly>significant] for my family.'],
  correct: ['The price changed significantly.'],
});

describeRule('wordForm', wordForm, {
  flagged: ['The subway is very [convenience>convenient].'],
  correct: ['I went to the convenience store.'],
});
