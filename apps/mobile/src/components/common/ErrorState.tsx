import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/RequestError';
import { useIsOnline } from '@/hooks/useDevice';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ButtonProps } from './Button';
import { StateView } from './StateView';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
  /** Says what the learner can still do offline, instead of the general sentence. */
  offlineMessage?: string;
  /** Leads to what `offlineMessage` suggests. */
  offlineAction?: ButtonProps;
  isInline?: boolean;
}

/** The state of content that failed to load. */
export function ErrorState({
  error,
  onRetry,
  offlineMessage,
  offlineAction,
  isInline,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const message = getErrorMessage(error);
  const commonProps = { message, isInline, action: { label: t('common.retry'), onPress: onRetry } };

  if (!isOnline && hasErrorCode(error, 'unreachable')) {
    return (
      <StateView
        {...commonProps}
        illustration="offline"
        title={t('errors.offlineTitle')}
        message={offlineMessage ?? message}
        secondaryAction={offlineAction}
      />
    );
  }
  if (hasErrorCode(error, 'not_found')) {
    return <StateView {...commonProps} illustration="notFound" title={t('errors.notFoundTitle')} />;
  }
  return <StateView {...commonProps} illustration="error" title={t('errors.title')} />;
}
