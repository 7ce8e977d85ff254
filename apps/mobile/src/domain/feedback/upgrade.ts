import { findWordSpans, normalizeHeadword, sliceSpan, type Span, type Upgrade } from '@mynah/shared';
import { listWordKeys } from './listWordKeys';

type UpgradeTexts = Pick<Upgrade, 'original' | 'improved'>;

/** False when no rewrite applied, and the upgrade is only the learner's own sentence to practise. */
export function isRewrite({ original, improved }: UpgradeTexts): boolean {
  return listWordKeys(original).join(' ') !== listWordKeys(improved).join(' ');
}

/** Returns the spans of the words in `improved` that `original` does not have. */
export function findNewWordSpans({ original, improved }: UpgradeTexts): Span[] {
  const originalWords = new Set(listWordKeys(original));
  return findWordSpans(improved).filter(
    (span) => !originalWords.has(normalizeHeadword(sliceSpan(improved, span))),
  );
}
