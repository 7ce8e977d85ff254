import type { Feedback } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDescribeFeedback } from '@/hooks/useDescribeFeedback';
import { Notice, Panel } from '../common';
import { IllustratedMessage } from '../recording/IllustratedMessage';

/** Says how much of the answer was checked. Only the verifier's `isCorrect` earns "No errors found". */
export function Verdict({ feedback }: { feedback: Feedback }): ReactNode {
  const { t } = useTranslation();
  const describeFeedback = useDescribeFeedback();
  const { isCorrect, isPartial, errors } = feedback;
  // `IllustratedMessage` announces a correct answer.
  useAnnouncement(isCorrect ? undefined : describeFeedback(feedback));

  if (isCorrect) {
    return (
      <Panel tone="success" style={{ padding: 12 }}>
        <IllustratedMessage
          illustration="done"
          title={t('feedback.noErrors')}
          message={t('feedback.noErrorsNote')}
        />
      </Panel>
    );
  }
  if (!isPartial && errors.length > 0) return null;
  return (
    <Notice
      icon="info-outline"
      tone="info"
      message={t(isPartial ? 'feedback.partial' : 'feedback.noCorrections')}
    />
  );
}
