import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '@/components/common';
import { EntryRow } from '@/components/word/EntryRow';
import { selectStarterWords } from '@/domain/dictionary/selectStarterWords';
import { useEntries } from '@/hooks/queries/useEntries';
import { useNow } from '@/hooks/useDevice';
import { useProfile } from '@/hooks/useProfile';
import { EntryRowsSkeleton } from './EntryRowsSkeleton';

/** A few words at the learner's level. Offline, only those that are stored. */
export function StarterWords({ excludedHeadwords }: { excludedHeadwords: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const headwords = selectStarterWords(useProfile().level, useNow());
  const { entries, isLoading } = useEntries(headwords);
  const availableEntries = headwords
    .filter((headword) => !excludedHeadwords.includes(headword))
    .flatMap((headword) => entries.get(headword) ?? []);
  if (availableEntries.length === 0 && !isLoading) return null;
  return (
    <View>
      <SectionHeader title={t('dictionary.start.starterWords')} />
      {availableEntries.length === 0 && <EntryRowsSkeleton />}
      {availableEntries.map((entry) => (
        <EntryRow key={entry.headword} headword={entry.headword} entry={entry} />
      ))}
    </View>
  );
}
