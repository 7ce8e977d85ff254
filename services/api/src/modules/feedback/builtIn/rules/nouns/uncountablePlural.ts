import { listLemmaCandidates } from '../../../../../language/inflection/listLemmaCandidates';
import { appendS } from '../../../../../language/inflection/suffixes';
import { parseWordSet } from '../../lexicon/wordList';
import { matchesText } from '../../parser/tokenContext';
import { defineWordRule } from '../defineRule';

/** Uncountable nouns whose "-s" form is neither a verb nor in ordinary use. */
const NOUNS_WITHOUT_PLURAL =
  parseWordSet(`advice baggage clothing equipment evidence feedback fun furniture garbage
  happiness homework housework information jewelry knowledge luck luggage money music pollution scenery seafood
  slang software traffic transportation`);
/** Their "-s" form is right as a verb. */
const NOUNS_WITH_VERB_FORM = parseWordSet('progress research stuff weather');

/** "Informations", "homeworks". */
export const uncountablePlural = defineWordRule((word) => {
  if (!word.text.endsWith('s')) return null;
  const isHeadOfHair =
    word.text === 'hairs' && matchesText(word.previous, /^(?:my|your|his|her)$/) && word.next?.lemma === 'be';
  if (isHeadOfHair) return { kind: 'uncountablePlural', span: word, replacement: 'hair' };
  const noun = listLemmaCandidates(word.last.text).find(
    (lemma) =>
      appendS(lemma) === word.last.text &&
      (NOUNS_WITHOUT_PLURAL.has(lemma) || (word.wordClass === 'Noun' && NOUNS_WITH_VERB_FORM.has(lemma))),
  );
  return noun ? { kind: 'uncountablePlural', span: word.last, replacement: noun } : null;
});
