import type { Feedback, FeedbackError, Upgrade } from '@mynah/shared';
import { useTranslation } from 'react-i18next';
import { createMistakeDraft } from '@/domain/feedback/createMistakeDraft';
import { dismissError } from '@/domain/feedback/dismissError';
import { createCorrectionReport, createUpgradeReport } from '@/domain/feedback/reports';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import { DisputeSheet } from './DisputeSheet';

interface Disputes {
  /** Removing the error also deletes its card, so that a wrong correction is not drilled. */
  disputeError(error: FeedbackError): void;
  disputeUpgrade(upgrade: Upgrade): void;
}

/** Opens the sheets that remove, and optionally report, a part of the `feedback` on `input`. */
export function useDisputes(
  input: string,
  feedback: Feedback,
  storeFeedback: (feedback: Feedback) => Promise<void>,
): Disputes {
  const { t } = useTranslation();
  const { cardStore } = useRuntime();
  const { openSheet } = useSheet();

  function disputeError(error: FeedbackError): void {
    const card = cardStore.findMistakeCard(createMistakeDraft(input, feedback.errors, error));

    async function removeError(): Promise<void> {
      await storeFeedback(dismissError(input, feedback, error));
      if (card) await cardStore.deleteCard(card.id);
    }

    async function restoreError(): Promise<void> {
      await storeFeedback(feedback);
      if (card) await cardStore.restoreCard(card.id);
    }

    openSheet(
      <DisputeSheet
        title={t('feedback.dispute.correction')}
        message={t(card ? 'feedback.dispute.messageWithCard' : 'feedback.dispute.message')}
        report={createCorrectionReport(input, error)}
        onRemove={removeError}
        onRestore={restoreError}
      />,
    );
  }

  function disputeUpgrade(upgrade: Upgrade): void {
    openSheet(
      <DisputeSheet
        title={t('feedback.dispute.upgrade')}
        message={t('feedback.dispute.message')}
        report={createUpgradeReport(upgrade)}
        onRemove={() => storeFeedback({ ...feedback, upgrade: null })}
        onRestore={() => storeFeedback(feedback)}
      />,
    );
  }

  return { disputeError, disputeUpgrade };
}
