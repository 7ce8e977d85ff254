import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen, StateView } from '@/components/common';

interface FinishedStateProps {
  recordedSentenceCount: number;
  onContinue(): void;
  onRestart(): void;
}

export function FinishedState({
  recordedSentenceCount: count,
  onContinue,
  onRestart,
}: FinishedStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('shadowing.title')} dismissal="close" />
      <StateView
        illustration="done"
        title={t('shadowing.finished.title')}
        message={count > 0 ? t('shadowing.finished.recorded', { count }) : t('shadowing.finished.listened')}
        action={{ label: t('shadowing.finished.continue'), onPress: onContinue }}
        secondaryAction={{ label: t('shadowing.finished.restart'), onPress: onRestart }}
      />
    </Screen>
  );
}
