import type { Lesson } from '@mynah/shared';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/RequestError';
import { useLesson } from '@/hooks/queries/useLesson';
import { useAccess } from '@/hooks/useAccess';
import { ErrorState, Header, Screen } from '../common';
import { NeedsConnectionState } from './NeedsConnectionState';

interface LessonGateProps extends Pick<ComponentProps<typeof Header>, 'dismissal' | 'title'> {
  lessonId: string;
  /** Shown under the header while loading. It applies its own gutters. */
  skeleton: ReactNode;
  /** Renders the whole screen, header included. */
  children(lesson: Lesson): ReactNode;
}

/** Renders `children` once the lesson is loaded. A locked lesson's route is replaced by the Paywall. */
export function LessonGate({ lessonId, skeleton, children, ...headerProps }: LessonGateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data: lesson, error, refetch } = useLesson(lessonId);
  const access = useAccess()({ free: !hasErrorCode(error, 'access_required') });

  useEffect(() => {
    if (access === 'locked' && isFocused) navigation.dispatch(StackActions.replace('Paywall', { lessonId }));
  }, [access, isFocused, lessonId, navigation]);

  function renderState(): ReactNode {
    if (access === 'needsConnection') return <NeedsConnectionState />;
    if (access === 'locked' || !error) return skeleton;
    return (
      <ErrorState
        error={error}
        onRetry={refetch}
        offlineMessage={t('lesson.offline')}
        offlineAction={{ label: t('downloads.title'), onPress: () => navigation.navigate('Downloads') }}
      />
    );
  }

  if (lesson) return children(lesson);
  return (
    <Screen>
      <Header {...headerProps} />
      {renderState()}
    </Screen>
  );
}
