import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessRetry } from '@/hooks/useAccessRetry';
import { StateView } from '../common';

/** Asks a subscriber whose access is unconfirmed to connect, never to buy. */
export function NeedsConnectionState(): ReactNode {
  const { t } = useTranslation();
  const retryAction = useAccessRetry(t('lesson.needsConnection.stillUnconfirmed'));
  return (
    <StateView
      illustration="offline"
      title={t('lesson.needsConnection.title')}
      message={t('lesson.needsConnection.message')}
      action={retryAction}
    />
  );
}
