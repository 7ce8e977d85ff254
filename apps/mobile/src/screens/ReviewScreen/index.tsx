import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Header, Screen } from '@/components/common';
import { useRuntime } from '@/hooks/useRuntime';
import { createReviewSession } from '@/stores/reviewSession';
import { CurrentCard } from './CurrentCard';
import { EmptyState } from './EmptyState';
import { SessionSummary } from './SessionSummary';

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { cardStore, services } = useRuntime();
  const [session, setSession] = useState(() => createReviewSession(cardStore, services.clock));
  const restartSession = (): void => setSession(createReviewSession(cardStore, services.clock));
  const { queue, queueIndex, answers } = useStore(session);
  const card = queue[queueIndex];

  return (
    <Screen avoidsKeyboard>
      <Header title={t('review.title')} dismissal="close" />
      {card && <CurrentCard key={card.id} session={session} queuedCard={card} />}
      {!card && answers.length > 0 && <SessionSummary session={session} onRestart={restartSession} />}
      {!card && answers.length === 0 && <EmptyState onRestart={restartSession} />}
    </Screen>
  );
}
