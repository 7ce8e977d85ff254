import { definePatternRule } from '../defineRule';

/** "Do you hungry?", "I am not like fish", "I have hungry", "I never been there". */
export const wrongAuxiliary = definePatternRule(
  'wrongAuxiliary',
  `
  ^ [do] you hungry|thirsty|busy|happy|ready|sure|tired|married|ok|okay|afraid|interested|sleepy => are
  i [do] n't|not very? hungry|thirsty|busy|happy|ready|sure|tired|married|afraid|interested|sleepy|good => am
  he|she|it [does] n't|not very? hungry|busy|happy|ready|sure|tired|married|afraid|good|easy|expensive|big => is
  he|she|it|that [does] n't|not right|wrong $ => is
  we|they|you [do] n't|not very? hungry|busy|happy|ready|sure|tired|married|afraid|interested => are
  i [have] hungry|thirsty|sleepy|afraid|hunger $|and|now|because|of => am
  it [makes] very? cold|hot $|today|in|here|outside => is
  ^ [are] you like <Object.mass> $ => do
  i [am|'m] not like <Object.food>|<Object.uncountable>|<VerbPhrase.gerund> $ => do
  ^|and|but i|we|they [never|always been|seen|eaten|done] => have $3 $4
  ^|and|but he|she [never|always been|seen|eaten|done] => has $3 $4
  ^|and|but i|we|they [been] => have been
  i [am|'m not can] <Verb.base>|<Noun> => can't
  `,
);
