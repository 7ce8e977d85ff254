import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEntries } from '@/hooks/queries/useEntries';
import { SectionHeader } from '../common';
import { EntryRow } from './EntryRow';
import { EntryRowsSkeleton } from './EntryRowsSkeleton';

interface SuggestedWordsProps {
  title: string;
  headwords: readonly string[];
}

/** Words that one tap saves. Offline, only those that are stored. */
export function SuggestedWords({ title, headwords }: SuggestedWordsProps): ReactNode {
  const { entries, isLoading } = useEntries(headwords);
  const availableEntries = headwords.flatMap((headword) => entries.get(headword) ?? []);
  if (availableEntries.length === 0 && !isLoading) return null;
  return (
    <View>
      <SectionHeader title={title} />
      {availableEntries.length === 0 && <EntryRowsSkeleton />}
      {availableEntries.map((entry) => (
        <EntryRow key={entry.headword} headword={entry.headword} entry={entry} />
      ))}
    </View>
  );
}
