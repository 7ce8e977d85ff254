/** Verbs of several syllables whose stressed last syllable doubles its consonant. */
const FINAL_STRESS_PATTERN =
  /^(?:(?:ad|com|e|o|per|re|sub|trans)mit|(?:con|de|in|pre|re|trans)fer|(?:con|in|oc|re)cur|(?:com|dis|ex|pro|re)pel|acquit|babysit|begin|control|debug|deter|embed|equip|excel|forbid|forget|format|kidnap|offset|outrun|overlap|patrol|program|rebel|regret|reset|unplug|unwrap|unzip|upset)$/;
const SHORT_SYLLABLE_PATTERN = /^(?:[^aeiou]*|s?qu)[aeiou][bdgklmnprtvz]$/;
const CONSONANT_Y_PATTERN = /[^aeiou]y$/;

/** Appends the regular plural or third-person ending: "watch" gives "watches", "study" gives "studies". */
export function appendS(word: string): string {
  if (CONSONANT_Y_PATTERN.test(word)) return `${word.slice(0, -1)}ies`;
  return /(?:s|x|z|ch|sh)$/.test(word) ? `${word}es` : `${word}s`;
}

/** Appends a suffix that starts with a vowel, with the regular spelling changes. */
export function appendSuffix(word: string, suffix: 'ed' | 'er' | 'est' | 'ing'): string {
  if (SHORT_SYLLABLE_PATTERN.test(word) || FINAL_STRESS_PATTERN.test(word)) {
    return word + word.slice(-1) + suffix;
  }
  if (/^(?:panic|picnic|mimic|traffic)$/.test(word)) return `${word}k${suffix}`;
  if (suffix === 'ing') {
    if (word.endsWith('ie')) return `${word.slice(0, -2)}ying`;
    return /.[^eoy]e$/.test(word) ? `${word.slice(0, -1)}ing` : `${word}ing`;
  }
  if (CONSONANT_Y_PATTERN.test(word)) return `${word.slice(0, -1)}i${suffix}`;
  return word.replace(/e$/, '') + suffix;
}
