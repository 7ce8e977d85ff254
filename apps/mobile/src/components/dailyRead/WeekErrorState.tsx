import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/RequestError';
import { ErrorState, StateView } from '../common';

interface WeekErrorStateProps {
  error: unknown;
  onRetry(): void;
  isInline?: boolean;
}

/** The state of a Daily Read week or article that neither the cache nor the API provided. */
export function WeekErrorState({ error, onRetry, isInline }: WeekErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLibrary = (): void => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Library' }));

  if (hasErrorCode(error, 'not_found')) {
    return (
      <StateView
        illustration="calendar"
        title={t('daily.unpublished.title')}
        message={t('daily.unpublished.message')}
        action={{ label: t('daily.unpublished.action'), onPress: openLibrary }}
        isInline={isInline}
      />
    );
  }
  // The request's only parameter is the phone's date, which the API refuses if it is in the future.
  if (hasErrorCode(error, 'invalid_request')) {
    return (
      <StateView
        illustration="calendar"
        title={t('daily.wrongDate.title')}
        message={t('daily.wrongDate.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
        isInline={isInline}
      />
    );
  }
  return (
    <ErrorState error={error} onRetry={onRetry} offlineMessage={t('daily.offline')} isInline={isInline} />
  );
}
