import type { Feedback } from '@mynah/shared';
import { useTranslation } from 'react-i18next';

/** Returns a function that summarizes an attempt's feedback, as in "2 corrections". Null is unverified. */
export function useDescribeFeedback(): (feedback: Feedback | null) => string {
  const { t } = useTranslation();
  return (feedback) => {
    if (!feedback) return t('feedback.history.unchecked');
    if (feedback.isCorrect) return t('feedback.noErrors');
    const count = feedback.errors.length;
    return count > 0 ? t('feedback.history.corrections', { count }) : t('feedback.history.partlyChecked');
  };
}
