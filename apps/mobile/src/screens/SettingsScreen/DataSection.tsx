import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/common';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useTranslationLanguage } from '@/hooks/useProfile';
import { useRuntime } from '@/hooks/useRuntime';
import { showToast } from '@/interaction/toast';
import { exportBackup, exportWords } from '@/stores/learnerData/exportData';
import { BusyRow } from './BusyRow';
import { ImportRow } from './ImportRow';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const translationLanguage = useTranslationLanguage();
  const backupExport = useBusyAction();
  const wordExport = useBusyAction();

  async function shareWords(): Promise<void> {
    const hasWords = runtime.cardStore.listCards().some((card) => card.type === 'word');
    if (!hasWords) return showToast(t('data.anki.noWords'));
    const missingEntryCount = await exportWords(runtime, translationLanguage);
    if (missingEntryCount > 0) showToast(t('data.anki.missingEntries', { count: missingEntryCount }));
  }

  return (
    <ListGroup title={t('data.title')}>
      <BusyRow
        icon="file-upload"
        title={t('data.export.title')}
        subtitle={t('data.export.description')}
        isBusy={backupExport.isBusy}
        onPress={() => backupExport.startAction(() => exportBackup(runtime))}
      />
      <ImportRow />
      <BusyRow
        icon="style"
        tone="accent"
        title={t('data.anki.title')}
        subtitle={t('data.anki.description')}
        isBusy={wordExport.isBusy}
        onPress={() => wordExport.startAction(shareWords)}
      />
    </ListGroup>
  );
}
