import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar, Button } from '@/components/common';
import { styles } from './styles';
import type { LessonSummaryState } from './useLessonSummary';

/** Leads to Review if cards are due, and to the next lesson if there is one. The last button is the primary one. */
export function NextActions({ summary }: { summary: LessonSummaryState }): ReactNode {
  const { t } = useTranslation();
  const { dueCount, nextLesson } = summary;
  const doneAction = { label: t('common.done'), onPress: summary.closeLesson };
  const lessonAction = { label: t('summary.nextLesson'), onPress: summary.openNextLesson };
  const reviewAction = { label: t('summary.review', { count: dueCount }), onPress: summary.openReview };
  const actions = [
    doneAction,
    ...(nextLesson ? [lessonAction] : []),
    ...(dueCount > 0 ? [reviewAction] : []),
  ].slice(-2);

  return (
    <BottomBar isRaised style={styles.actions}>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          {...action}
          variant={index === actions.length - 1 ? 'primary' : 'tonal'}
          style={styles.action}
        />
      ))}
    </BottomBar>
  );
}
