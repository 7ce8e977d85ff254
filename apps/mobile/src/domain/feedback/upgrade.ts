import { findWordSpans, normalizeHeadword, sliceSpan, type Span, type Upgrade } from '@mynah/shared';
import { listWords } from '../dictionary/findEntrySpans';

type UpgradeTexts = Pick<Upgrade, 'original' | 'improved'>;

/** False when no rewrite applied, and the upgrade is only the learner's own sentence to practise. */
export function isRewrite({ original, improved }: UpgradeTexts): boolean {
  return listWords(original).join(' ') !== listWords(improved).join(' ');
}

/** Returns the spans of the words in `improved` that `original` does not have. */
export function findNewWordSpans({ original, improved }: UpgradeTexts): Span[] {
  const originalWords = new Set(listWords(original));
  return findWordSpans(improved).filter(
    (span) => !originalWords.has(normalizeHeadword(sliceSpan(improved, span))),
  );
}
