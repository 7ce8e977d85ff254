import { expect, it } from 'vitest';
import { listInflections } from '../../language/inflection/listInflections';
import { LEXICON } from '../../language/spelling/lexicon';
import { listHeadwordCandidates } from './listHeadwordCandidates';

const COMMON_WORDS = [...LEXICON]
  .filter(([word, zipf]) => word.length > 1 && zipf >= 3)
  .map(([word]) => word);

it.each(['noun', 'verb', 'adjective'])('reverses every real %s inflection of the common words', (pos) => {
  const missedForms = COMMON_WORDS.flatMap((lemma) =>
    listInflections(lemma, pos).filter(
      (form) => form !== lemma && LEXICON.has(form) && !listHeadwordCandidates(form).includes(lemma),
    ),
  );

  expect(missedForms).toEqual([]);
});
