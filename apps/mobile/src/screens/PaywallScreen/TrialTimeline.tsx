import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Panel } from '@/components/common';
import { useStyles } from './styles';
import type { OfferTerms } from './useOffer';

const STEPS = [
  { name: 'start', icon: 'lock-open' },
  { name: 'cancel', icon: 'event-available' },
  { name: 'renew', icon: 'autorenew' },
] as const;

export function TrialTimeline({ price, store }: OfferTerms): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Panel tone="primary" style={styles.section}>
      <AppText role="heading" variant="section">
        {t('paywall.timeline.title')}
      </AppText>
      <View>
        {STEPS.map(({ name, icon }, index) => {
          const hasNextStep = index < STEPS.length - 1;
          return (
            <View key={name} accessible style={styles.timelineStep}>
              <View style={styles.timelineTrack}>
                <View style={styles.timelineMarker}>
                  <Icon name={icon} size={18} color="onPrimary" />
                </View>
                {hasNextStep && <View style={styles.timelineLine} />}
              </View>
              <View style={[styles.timelineTexts, hasNextStep && styles.timelineSpacing]}>
                <AppText variant="bodyStrong">{t(`paywall.timeline.${name}.title`)}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {t(`paywall.timeline.${name}.description`, { price, store })}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
    </Panel>
  );
}
