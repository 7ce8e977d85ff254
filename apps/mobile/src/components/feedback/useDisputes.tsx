import type { Feedback, FeedbackError, Upgrade } from '@mynah/shared';
import { useTranslation } from 'react-i18next';
import { dismissError } from '@/domain/feedback/dismissError';
import { listCardReplacements } from '@/domain/feedback/listCardReplacements';
import { createCorrectionReport, createUpgradeReport } from '@/domain/feedback/reports';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import { DisputeSheet } from './DisputeSheet';

interface Disputes {
  /** Removing the error also takes its correction out of the saved cards, so that it is not drilled. */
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
    const remainingFeedback = dismissError(input, feedback, error);
    const replacements = listCardReplacements(input, feedback.errors, remainingFeedback.errors).flatMap(
      ({ previousDraft, nextDraft }) => {
        const card = cardStore.findMistakeCard(previousDraft);
        return card ? { card, nextDraft } : [];
      },
    );
    const hasOwnCard = replacements.some(({ nextDraft }) => nextDraft === null);

    async function removeError(): Promise<void> {
      await storeFeedback(remainingFeedback);
      for (const { card, nextDraft } of replacements) {
        if (nextDraft && card.state !== 'fixed') await cardStore.saveMistake(nextDraft);
        await cardStore.deleteCard(card.id);
      }
    }

    async function restoreError(): Promise<void> {
      await storeFeedback(feedback);
      for (const { card, nextDraft } of replacements) {
        await cardStore.restoreCard(card.id);
        const nextCard = nextDraft && cardStore.findMistakeCard(nextDraft);
        if (nextCard) await cardStore.deleteCard(nextCard.id);
      }
    }

    openSheet(
      <DisputeSheet
        title={t('feedback.dispute.correction')}
        message={t(hasOwnCard ? 'feedback.dispute.messageWithCard' : 'feedback.dispute.message')}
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
