import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateView } from '@/components/common';
import { useNextReview } from './useNextReview';

/** Shown when the session has no card left and none was answered. */
export function EmptyState({ onRestart }: { onRestart(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasCards, dueCount, message } = useNextReview();
  const lessonAction = {
    label: t('review.findLesson'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true }),
  };

  if (!hasCards) {
    return (
      <StateView
        illustration="emptyWords"
        title={t('review.nothingSaved.title')}
        message={t('review.nothingSaved.message')}
        action={lessonAction}
      />
    );
  }
  if (dueCount > 0) {
    return (
      <StateView
        illustration="calendar"
        title={t('review.waiting.title')}
        message={message}
        action={{ label: t('saved.review', { count: dueCount }), onPress: onRestart }}
      />
    );
  }
  return (
    <StateView
      illustration="reviewRest"
      title={t('review.nothingDue.title')}
      message={message}
      action={lessonAction}
      secondaryAction={{
        label: t('review.nothingDue.openSaved'),
        onPress: () => navigation.navigate('Saved', undefined, { pop: true }),
      }}
    />
  );
}
