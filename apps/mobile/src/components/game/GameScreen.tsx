import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Round } from '@/domain/games/Round';
import { countMissingWords } from '@/domain/games/selectGameCards';
import { useRound } from '@/hooks/queries/useRound';
import { useCards } from '@/hooks/useCards';
import type { BuildRound } from '@/stores/loadRound';
import { ErrorState, Header, Screen } from '../common';
import { MoreWordsState } from './MoreWordsState';
import { type GameViews, RoundView } from './RoundView';

interface GameScreenProps<R extends Round> extends GameViews<R> {
  buildRound: BuildRound<R>;
  skeleton: ReactNode;
  /** While set, it is shown instead of starting a round. */
  disabledState?: ReactNode;
  renderError?(error: Error, onRetry: () => void): ReactNode;
}

/** The states that every game shares: locked, loading, failed, short of words, and a round. */
export function GameScreen<R extends Round>({
  buildRound,
  skeleton,
  disabledState,
  renderError = (error, onRetry) => <ErrorState error={error} onRetry={onRetry} />,
  ...views
}: GameScreenProps<R>): ReactNode {
  const { t } = useTranslation();
  const { game } = views;
  const missingCount = countMissingWords(useCards());
  const { result, error, startNextRound } = useRound(game, buildRound, missingCount === 0 && !disabledState);

  function renderContent(): ReactNode {
    if (result?.round) return <RoundView {...views} round={result.round} onPlayAgain={startNextRound} />;
    if (missingCount > 0) {
      return (
        <MoreWordsState
          illustration={game}
          title={t('games.locked.title')}
          message={t('games.locked.message', { count: missingCount })}
        />
      );
    }
    if (disabledState) return disabledState;
    if (error) return renderError(error, startNextRound);
    if (!result) return skeleton;
    const gameShortage = game === 'collocation' ? 'collocations' : 'variety';
    const shortage = result.hasEnoughEntries ? gameShortage : 'entries';
    return (
      <MoreWordsState
        illustration="emptyWords"
        title={t(`games.shortage.${shortage}.title`)}
        message={t(`games.shortage.${shortage}.message`)}
        onRetry={startNextRound}
      />
    );
  }

  return (
    <Screen avoidsKeyboard>
      <Header title={t(`games.${game}.title`)} dismissal="close" />
      {renderContent()}
    </Screen>
  );
}
