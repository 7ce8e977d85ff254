import { IRREGULAR_VERBS } from '../../language/inflection/irregularVerbs';
import { listLemmaCandidates } from '../../language/inflection/listLemmaCandidates';

/** Each rule is "inflected ending:lemma ending". */
const ENDING_RULES = `
people:person feet:foot teeth:tooth geese:goose mice:mouse lice:louse oxen:ox
zzes:z ices:ex ices:ix ae:a i:us a:um a:on eaux:eau`
  .trim()
  .split(/\s/)
  .map((rule) => rule.split(':'));

/** Applied as endings, so that they also cover compounds such as "outran". */
const IRREGULAR_VERB_RULES = [...IRREGULAR_VERBS].flatMap(([lemma, { past, participle }]) =>
  [...past, ...participle].map((form) => [form, lemma]),
);
const RULES = [...ENDING_RULES, ...IRREGULAR_VERB_RULES].map(([ending = '', lemmaEnding = '']) => ({
  ending,
  lemmaEnding,
}));

const PRESENT_FORMS_OF_BE = ['am', 'is', 'are'];

/** Extends `listLemmaCandidates` with the rare forms and compounds that only a full dictionary confirms. */
export function listHeadwordCandidates(word: string): string[] {
  const candidates = [
    ...(PRESENT_FORMS_OF_BE.includes(word) ? ['be'] : []),
    ...listLemmaCandidates(word),
    ...RULES.filter(({ ending }) => word.endsWith(ending)).map(
      ({ ending, lemmaEnding }) => word.slice(0, -ending.length) + lemmaEnding,
    ),
  ];
  return [...new Set(candidates)].filter((candidate) => candidate.length > 1 && candidate !== word);
}
