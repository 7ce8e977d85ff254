import type { PracticeMode, Upgrade } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRewrite } from '@/domain/feedback/upgrade';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { useClip } from '@/hooks/useClip';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';
import { useSheet } from '@/hooks/useSheet';
import { AppText, Button, Panel } from '../common';
import { DisputeButton } from './DisputeButton';
import { FeedbackSection } from './FeedbackSection';
import { UpgradeSheet } from './UpgradeSheet';
import { UpgradeText } from './UpgradeText';

interface UpgradeCardProps {
  mode: PracticeMode;
  upgrade: Upgrade;
  onDispute(upgrade: Upgrade): void;
}

export function UpgradeCard({ mode, upgrade, onDispute }: UpgradeCardProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { status, playClip, stopClip } = useClip({ url: upgrade.audioUrl });
  const isLoading = useDelayedFlag(status === 'loading');
  const hasRewrite = isRewrite(upgrade);
  return (
    <FeedbackSection
      title={t(hasRewrite ? `feedback.upgrade.rewriteTitle.${mode}` : 'feedback.upgrade.practiceTitle')}
    >
      <Panel tone="primary" style={styles.card}>
        <AppText variant="caption" color="textSecondary">
          {hasRewrite ? curlQuotes(upgrade.original) : t('feedback.upgrade.practiceNote')}
        </AppText>
        <UpgradeText upgrade={upgrade} />
        <View style={styles.buttons}>
          <Button
            label={t('feedback.upgrade.listen')}
            icon={status === 'playing' ? 'stop' : 'volume-up'}
            variant="card"
            size="small"
            isBusy={isLoading}
            onPress={status === 'idle' ? playClip : stopClip}
          />
          <Button
            label={t('feedback.upgrade.practise')}
            icon="graphic-eq"
            variant="card"
            size="small"
            onPress={() => openSheet(<UpgradeSheet upgrade={upgrade} />)}
          />
        </View>
      </Panel>
      <DisputeButton label={t('feedback.dispute.upgrade')} onPress={() => onDispute(upgrade)} />
    </FeedbackSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8 },
});
