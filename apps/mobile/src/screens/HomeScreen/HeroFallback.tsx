import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '@/api/RequestError';
import { AppText, Illustration, Panel } from '@/components/common';
import { useIsOnline } from '@/hooks/useDevice';
import { styles } from './styles';

const ILLUSTRATIONS = {
  unpublished: 'calendar',
  wrongDate: 'calendar',
  offline: 'offline',
  failed: 'error',
} as const;

interface HeroFallbackProps {
  error: unknown;
  onRetry(): void;
}

function classifyError(error: unknown, isOnline: boolean): keyof typeof ILLUSTRATIONS {
  if (hasErrorCode(error, 'not_found')) return 'unpublished';
  if (hasErrorCode(error, 'invalid_request')) return 'wrongDate';
  return isOnline ? 'failed' : 'offline';
}

/** Replaces the hero when there is no article to show. */
export function HeroFallback({ error, onRetry }: HeroFallbackProps): ReactNode {
  const { t } = useTranslation();
  const cause = classifyError(error, useIsOnline());
  const canRetry = cause !== 'unpublished';
  return (
    <Panel onPress={canRetry ? onRetry : undefined} style={styles.illustratedPanel}>
      <Illustration name={ILLUSTRATIONS[cause]} style={styles.illustration} />
      <View style={styles.fill}>
        <AppText variant="bodyStrong">{t('daily.title')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`home.dailyRead.${cause}`)}
        </AppText>
        {canRetry && (
          <AppText variant="label" color="primary">
            {t('common.retry')}
          </AppText>
        )}
      </View>
    </Panel>
  );
}
