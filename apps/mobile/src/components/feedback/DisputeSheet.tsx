import type { ReportRequest } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '@/hooks/useRunAction';
import { useSheet } from '@/hooks/useSheet';
import { useSubmitReport } from '@/hooks/useSubmitReport';
import { showToast } from '@/interaction/toast';
import { AppText, Button, Panel } from '../common';
import { SheetContent } from '../overlay/SheetContent';

interface DisputeSheetProps {
  title: string;
  message: string;
  /** Shown in full, and sent only if the learner chooses to. */
  report: ReportRequest;
  onRemove(): Promise<void>;
  onRestore(): Promise<void>;
}

export function DisputeSheet({ title, message, report, onRemove, onRestore }: DisputeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const runAction = useRunAction();
  const submitReport = useSubmitReport({
    sent: t('feedback.dispute.reported'),
    failed: t('feedback.dispute.reportFailed'),
  });

  function offerUndo(): void {
    showToast(t('feedback.dispute.removed'), {
      label: t('common.undo'),
      onPress: () => runAction(onRestore),
    });
  }

  function removeItem(onRemoved: () => void): void {
    closeSheet();
    runAction(() => onRemove().then(onRemoved));
  }

  return (
    <SheetContent
      title={title}
      footer={
        <>
          <Button
            label={t('feedback.dispute.report')}
            onPress={() => removeItem(() => submitReport(report))}
          />
          <Button
            label={t('feedback.dispute.remove')}
            variant="tonal"
            onPress={() => removeItem(offerUndo)}
          />
          <Button label={t('common.cancel')} variant="plain" size="small" onPress={closeSheet} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      <Panel style={{ gap: 6 }}>
        <AppText variant="study">{report.input}</AppText>
        <AppText variant="caption" color="textSecondary">
          {report.output}
        </AppText>
      </Panel>
    </SheetContent>
  );
}
