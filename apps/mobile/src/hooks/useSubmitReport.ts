import type { ReportRequest } from '@mynah/shared';
import { useTranslation } from 'react-i18next';
import { sendReport } from '@/api/reports';
import { showToast } from '@/interaction/toast';
import { useRuntime } from './useRuntime';

/** Returns a function that sends a report of generated content, and offers a retry if that fails. */
export function useSubmitReport(messages: { sent: string; failed: string }): (report: ReportRequest) => void {
  const { t } = useTranslation();
  const { api } = useRuntime();

  return function submitReport(report) {
    sendReport(api, report).then(
      () => showToast(messages.sent),
      () => showToast(messages.failed, { label: t('common.retry'), onPress: () => submitReport(report) }),
    );
  };
}
