import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SwitchRow } from '@/components/common';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from './useSettings';

export function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useRuntime().services.config;
  const { preferences, setPreferences } = useSettings();

  return (
    <ListGroup title={t('settings.sections.privacy')}>
      <SwitchRow
        icon="privacy-tip"
        tone="info"
        title={t('settings.feedbackConsent.title')}
        subtitle={t('settings.feedbackConsent.description')}
        value={preferences.hasFeedbackConsent}
        onChange={(hasFeedbackConsent) => setPreferences({ hasFeedbackConsent })}
      />
      <ListRow
        icon="info"
        title={t('about.title')}
        subtitle={t('about.version', { version: appVersion })}
        onPress={() => navigation.navigate('About')}
      />
    </ListGroup>
  );
}
