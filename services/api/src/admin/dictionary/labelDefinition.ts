/** Headwords that differ only in case share an entry, so a sense of "May" under "may" names its spelling. */
export function labelDefinition(definition: string, spelling: string, headword: string): string {
  return spelling === headword ? definition : `(${spelling}) ${definition}`;
}
