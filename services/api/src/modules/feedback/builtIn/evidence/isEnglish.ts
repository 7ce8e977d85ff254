import { getReadings } from '../lexicon/getReadings';
import { parseWordSet } from '../lexicon/wordList';
import type { ParsedSentence } from '../parser/types';

/** Frequent words of the learners' languages in Latin letters. The lexicon has several as rare English words. */
const FOREIGN_WORDS =
  parseWordSet(`al amigo casa com como con cua da das de del desu di el ela ele ella em en es esta
  estoy eu ga gosto gusta hay hen hoc hola khong la las lo los mas meu mi minha mis muito muy na nao ni os para
  pero por porque que rat se shi sou soy su suki te tengo tenho thich toi tu um uma un una va wa watashi wo xihuan yo`);
const MIN_ENGLISH_SHARE = 0.5;

/** Returns false for text in another language, whose words must not be "corrected" into English ones. */
export function isEnglish({ tokens }: ParsedSentence): boolean {
  const words = tokens
    .filter(
      (token) => /\p{L}/u.test(token.text) && !(token.isCapitalized && token.previous && token.text !== 'i'),
    )
    .map(({ text }) => text);
  const foreignCount = words.filter((word) => FOREIGN_WORDS.has(word)).length;
  const englishCount = words.filter(
    (word) => !FOREIGN_WORDS.has(word) && getReadings(word).length > 0,
  ).length;
  return englishCount - foreignCount >= MIN_ENGLISH_SHARE * words.length;
}
