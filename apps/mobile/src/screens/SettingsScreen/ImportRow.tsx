import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, StateView } from '@/components/common';
import { SheetContent } from '@/components/overlay/SheetContent';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import { showToast } from '@/interaction/toast';
import type { Backup, ImportRefusal } from '@/stores/learnerData/backupFormat';
import { importBackup, pickBackup } from '@/stores/learnerData/importData';
import { BusyRow } from './BusyRow';
import { ImportSheet } from './ImportSheet';

export function ImportRow(): ReactNode {
  const { t, i18n } = useTranslation();
  const runtime = useRuntime();
  const { openSheet, closeSheet } = useSheet();
  const { isBusy, startAction } = useBusyAction();

  async function mergeBackup(backup: Backup): Promise<void> {
    await importBackup(runtime, backup);
    // The import can change the interface language, and `t` is bound to the previous one.
    showToast(i18n.t('data.import.done'));
  }

  function showRefusal(refusal: ImportRefusal): void {
    openSheet(
      <SheetContent
        footer={<Button label={t('data.import.chooseAnother')} onPress={() => startAction(chooseFile)} />}
      >
        <StateView
          isInline
          illustration={refusal === 'damaged' ? 'error' : 'notFound'}
          title={t(`data.import.refusals.${refusal}.title`)}
          message={t(`data.import.refusals.${refusal}.message`)}
        />
      </SheetContent>,
    );
  }

  async function chooseFile(): Promise<void> {
    closeSheet();
    const result = await pickBackup(runtime.services.fileExchange);
    if (result.status === 'cancelled') return;
    if (result.status !== 'valid') return showRefusal(result.status);
    const { backup } = result;
    openSheet(<ImportSheet backup={backup} onConfirm={() => startAction(() => mergeBackup(backup))} />);
  }

  return (
    <BusyRow
      icon="settings-backup-restore"
      tone="success"
      title={t('data.import.title')}
      subtitle={t('data.import.description')}
      isBusy={isBusy}
      onPress={() => startAction(chooseFile)}
    />
  );
}
