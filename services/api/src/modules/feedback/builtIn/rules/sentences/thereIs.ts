import { definePatternRule } from '../defineRule';

/** "In my city have many parks", "there have a park". */
export const thereIs = definePatternRule(
  'thereIs',
  `
  ^|and|but|because|that there [have|has] <Object.plural> !been => are
  ^|and|but|because|that there [have|has] a|an !lot|few => is
  ^|and|but|because in|near|at <Determiner> <Adjective>? <Noun> ,? [have|has] <Object.plural>|many => there are
  ^|and|but|because in|near|at <Determiner> <Adjective>? <Noun> ,? [have|has] <Object.base> => there is
  ^|and|but|because in <Name.place> ,? [have|has] <Object.plural>|many => there are
  ^|and|but|because in <Name.place> ,? [have|has] <Object.base> => there is
  ^ here [have|has] <Object.plural> => there are
  `,
);
