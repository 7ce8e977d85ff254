import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/RequestError';
import { StateView } from '@/components/common';
import { GameScreen } from '@/components/game/GameScreen';
import { useIsOnline } from '@/hooks/useDevice';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ScreenProps } from '@/navigation/routes';
import { FinishedStory } from './FinishedStory';
import { StoryBoard } from './StoryBoard';
import { StorySkeleton } from './StorySkeleton';
import { useBuildStoryRound } from './useBuildStoryRound';

export function StoryGameScreen({ navigation }: ScreenProps<'StoryGame'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const buildRound = useBuildStoryRound();
  const matchAction = { label: t('games.story.otherGame'), onPress: () => navigation.replace('MatchGame') };

  const offlineState = (
    <StateView
      illustration="offline"
      title={t('errors.offlineTitle')}
      message={t('games.story.offline')}
      action={matchAction}
    />
  );
  const renderError = (error: Error, onRetry: () => void): ReactNode =>
    hasErrorCode(error, 'quota_exceeded') ? (
      <StateView
        illustration="reviewRest"
        title={t('games.story.quotaTitle')}
        message={t('games.story.quotaMessage')}
        action={matchAction}
      />
    ) : (
      <StateView
        illustration="error"
        title={t('errors.title')}
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: onRetry }}
        secondaryAction={matchAction}
      />
    );

  return (
    <GameScreen
      game="story"
      buildRound={buildRound}
      Board={StoryBoard}
      Ending={FinishedStory}
      skeleton={<StorySkeleton />}
      disabledState={isOnline ? null : offlineState}
      renderError={renderError}
    />
  );
}
