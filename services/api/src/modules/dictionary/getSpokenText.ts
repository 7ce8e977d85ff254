/** Unambiguous respellings by IPA. A synthesizer has no context to choose a lone heteronym's pronunciation. */
const RESPELLINGS: ReadonlyMap<string, string> = new Map(Object.entries({ lɪv: 'liv' }));

/** Returns the text that a synthesizer pronounces as `ipa`. */
export function getSpokenText(headword: string, ipa: string): string {
  return RESPELLINGS.get(ipa) ?? headword;
}
