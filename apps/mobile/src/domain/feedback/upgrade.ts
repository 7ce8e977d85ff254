import { findWordSpans, normalizeHeadword, sliceSpan, type Upgrade } from '@mynah/shared';
import { listWordKeys } from './listWordKeys';

type UpgradeTexts = Pick<Upgrade, 'original' | 'improved'>;

/** False when no rewrite applied, and the upgrade is only the learner's own sentence to practise. */
export function isRewrite({ original, improved }: UpgradeTexts): boolean {
  return listWordKeys(original).join(' ') !== listWordKeys(improved).join(' ');
}

/** Splits the improved sentence into segments, and marks the words that the original does not have. */
export function splitUpgrade({ original, improved }: UpgradeTexts): { text: string; isNew: boolean }[] {
  const originalWords = new Set(listWordKeys(original));
  const spans = findWordSpans(improved);
  const segments = spans.flatMap((span, index) => {
    const word = sliceSpan(improved, span);
    return [
      { text: improved.slice(spans[index - 1]?.end ?? 0, span.start), isNew: false },
      { text: word, isNew: !originalWords.has(normalizeHeadword(word)) },
    ];
  });
  return [...segments, { text: improved.slice(spans.at(-1)?.end ?? 0), isNew: false }];
}
