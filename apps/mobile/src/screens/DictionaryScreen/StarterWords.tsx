import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SuggestedWords } from '@/components/word/SuggestedWords';
import { selectStarterWords } from '@/domain/dictionary/selectStarterWords';
import { useNow } from '@/hooks/useDevice';
import { useProfile } from '@/hooks/useProfile';

/** A few words at the learner's level. */
export function StarterWords({ excludedHeadwords }: { excludedHeadwords: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const headwords = selectStarterWords(useProfile().level, useNow()).filter(
    (headword) => !excludedHeadwords.includes(headword),
  );
  return <SuggestedWords title={t('dictionary.start.starterWords')} headwords={headwords} />;
}
