import { TRANSLATION_LANGUAGES } from '@mynah/shared';

export const COLUMNS = [
  'headword',
  'pos',
  'ipa',
  'definition',
  'example',
  'collocations',
  ...TRANSLATION_LANGUAGES,
] as const;
export type Column = (typeof COLUMNS)[number];

export const COLLOCATION_SEPARATOR = '|';
