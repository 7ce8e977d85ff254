const RULES: readonly (readonly [RegExp, string])[] = [
  [/^k(?=n)|^p(?=s)|^w(?=r)|(?<=w)h|(?<=m)b$|gh(?=t)/g, ''],
  [/ph/g, 'f'],
  [/(?<=[nrt])ough$/g, 'uf'],
  [/(?:ti|ssi|ci)(?=[ao])/g, 'sh'],
  [/d?g(?=[eiy])/g, 'j'],
  [/c(?=[eiy])|z/g, 's'],
  [/c(?!h)|q/g, 'k'],
  [/au|ow|oa/g, 'o'],
  [/y/g, 'i'],
  [/(.)\1/g, '$1'],
  [/(?<=...)e$/g, ''],
];

/** Drops silent letters and gives each sound one spelling, so that "phone" and "fone" become equal. */
export function respellBySound(word: string): string {
  return RULES.reduce((spelling, [pattern, replacement]) => spelling.replace(pattern, replacement), word);
}
