const SILENT_H_PATTERN = /^(?:hour|honest|hono|heir)/;
const CONSONANT_SOUND_PATTERN =
  /^(?:eu|ewe|once|one\b|uk\b|ukr|ufo|unanim|uni(?![mn]|de)|u[bkrst][aeiou]|u\.)/;
const VOWEL_SOUND_PATTERN = /^(?:[aeiou8]|1[18](?!\d)|x-)/;

/** Returns "a" or "an", according to the first sound of `text`. */
export function selectArticle(text: string): 'a' | 'an' {
  const word = text.toLowerCase();
  const startsWithVowel =
    SILENT_H_PATTERN.test(word) || (VOWEL_SOUND_PATTERN.test(word) && !CONSONANT_SOUND_PATTERN.test(word));
  return startsWithVowel ? 'an' : 'a';
}
