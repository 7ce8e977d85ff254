import { normalizeHeadword } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '@/components/common';
import { EntryRow } from '@/components/word/EntryRow';
import { useEntries } from '@/hooks/queries/useEntries';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { showToast } from '@/interaction/toast';

export function RecentLookups({ headwords }: { headwords: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { recentLookupStore } = useRuntime().dictionaryStore;
  const runAction = useRunAction();
  const { entries } = useEntries(headwords);

  const clearLookups = (): void =>
    runAction(async () => {
      await recentLookupStore.clearLookups();
      showToast(t('dictionary.start.recentCleared'), {
        label: t('common.undo'),
        onPress: () => runAction(() => recentLookupStore.recordLookups(headwords)),
      });
    });

  return (
    <View>
      <SectionHeader
        title={t('dictionary.start.recent')}
        action={{ label: t('dictionary.start.clearRecent'), onPress: clearLookups }}
      />
      {headwords.map((headword) => (
        <EntryRow key={headword} headword={headword} entry={entries.get(normalizeHeadword(headword))} />
      ))}
    </View>
  );
}
