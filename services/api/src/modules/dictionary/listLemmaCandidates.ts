import { IRREGULAR_VERBS } from '../../language/inflection/irregularVerbs';

/** Each rule is "inflected ending:lemma ending". */
const ENDING_RULES = `
s: es: ies:y zzes:z ed: ed:e ied:y cked:c ing: ing:e ying:ie cking:c er: er:e ier:y est: est:e iest:y
men:man children:child people:person feet:foot teeth:tooth geese:goose mice:mouse lice:louse oxen:ox
ves:f ves:fe ses:sis ices:ex ices:ix ae:a i:us a:um a:on eaux:eau`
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

const SUPPLETIVE_FORMS = Object.entries({
  be: ['am', 'is', 'are'],
  have: ['has'],
  good: ['better', 'best'],
  well: ['better', 'best'],
  bad: ['worse', 'worst'],
  badly: ['worse', 'worst'],
  far: ['farther', 'farthest'],
});

/** Returns every string that `word` could be an inflection of. Most are not words: the dictionary decides. */
export function listLemmaCandidates(word: string): string[] {
  const candidates = [
    ...SUPPLETIVE_FORMS.filter(([, forms]) => forms.includes(word)).map(([lemma]) => lemma),
    ...RULES.filter(({ ending }) => word.endsWith(ending)).map(
      ({ ending, lemmaEnding }) => word.slice(0, -ending.length) + lemmaEnding,
    ),
    word.replace(/([a-z])\1(?:ed|ing|er|est|es)$/, '$1'),
  ];
  return [...new Set(candidates)].filter((candidate) => candidate.length > 1 && candidate !== word);
}
