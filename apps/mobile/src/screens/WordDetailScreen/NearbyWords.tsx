import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchCompletions } from '@/api/dictionary';
import { SectionHeader } from '@/components/common';
import { EntryRow } from '@/components/word/EntryRow';
import { useRuntime } from '@/hooks/useRuntime';

/** Without its last letters a word finds its family: "decis" finds "decisive" for "decision". */
const SUFFIX_LENGTH = 3;
const MIN_PREFIX_LENGTH = 5;
const MAX_WORD_COUNT = 4;

/** The most common entries that start like `headword`. They are optional, so a failure shows nothing. */
export function NearbyWords({ headword }: { headword: string }): ReactNode {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const firstWordLength = `${headword} `.indexOf(' ');
  const prefix = headword.slice(0, Math.max(firstWordLength - SUFFIX_LENGTH, MIN_PREFIX_LENGTH));
  const { data = [] } = useQuery({
    queryKey: ['completions', prefix],
    queryFn: ({ signal }) => fetchCompletions(api, prefix, signal),
  });
  const entries = data.filter((entry) => entry.headword !== headword).slice(0, MAX_WORD_COUNT);
  if (entries.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('dictionary.entry.nearbyWords')} />
      {entries.map((entry) => (
        <EntryRow key={entry.headword} headword={entry.headword} entry={entry} />
      ))}
    </View>
  );
}
