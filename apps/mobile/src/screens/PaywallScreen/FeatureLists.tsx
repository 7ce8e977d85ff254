import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, ListRow, Panel } from '@/components/common';
import { useStyles } from './styles';

const BENEFITS = [
  { name: 'lessons', icon: 'auto-stories', tone: 'primary' },
  { name: 'feedback', icon: 'mic', tone: 'accent' },
  { name: 'audio', icon: 'headphones', tone: 'info' },
] as const;

const FREE_FEATURES = ['starterLessons', 'dictionary', 'words', 'dailyRead', 'flashcards', 'games'] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {BENEFITS.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`paywall.benefits.${name}.title`)}
          subtitle={t(`paywall.benefits.${name}.description`)}
          style={styles.benefit}
        />
      ))}
    </View>
  );
}

export function FreeFeatureList(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Panel style={styles.section}>
      <AppText role="heading" variant="section">
        {t('paywall.free.title')}
      </AppText>
      {FREE_FEATURES.map((feature) => (
        <View key={feature} style={styles.freeFeature}>
          <Icon name="check" size={20} color="success" />
          <AppText style={styles.freeFeatureLabel}>{t(`paywall.free.${feature}`)}</AppText>
        </View>
      ))}
    </Panel>
  );
}
