import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen, ScrollBody } from '@/components/common';
import { AccountSection } from './AccountSection';
import { AppSection } from './AppSection';
import { DataSection } from './DataSection';
import { DeletionSection } from './DeletionSection';
import { LearningSection } from './LearningSection';
import { PrivacySection } from './PrivacySection';
import { styles } from './styles';
import { SubscriptionCard } from './SubscriptionCard';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('settings.title')} />
      <ScrollBody hasBottomInset contentContainerStyle={styles.body}>
        <SubscriptionCard />
        <AccountSection />
        <LearningSection />
        <AppSection />
        <SubscriptionSection />
        <DataSection />
        <PrivacySection />
        <DeletionSection />
      </ScrollBody>
    </Screen>
  );
}
