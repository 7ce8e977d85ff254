import type { Story } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DisputeButton } from '@/components/feedback/DisputeButton';
import { ConfirmSheet } from '@/components/overlay/ConfirmSheet';
import { createStoryReport } from '@/domain/games/story';
import { useSheet } from '@/hooks/useSheet';
import { useSubmitReport } from '@/hooks/useSubmitReport';

export function ReportButton({ story }: { story: Story }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const submitReport = useSubmitReport({
    sent: t('games.story.report.sent'),
    failed: t('games.story.report.failed'),
  });

  const confirmReport = (): void =>
    openSheet(
      <ConfirmSheet
        title={t('games.story.report.title')}
        message={t('games.story.report.message')}
        confirmLabel={t('games.story.report.confirm')}
        onConfirm={() => submitReport(createStoryReport(story))}
      />,
    );

  return <DisputeButton label={t('games.story.report.action')} onPress={confirmReport} />;
}
