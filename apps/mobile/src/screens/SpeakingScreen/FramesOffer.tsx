import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Icon, Panel } from '@/components/common';
import { styles } from './styles';

export function FramesOffer({ onAccept }: { onAccept(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel tone="accent" style={styles.offer}>
      <View style={styles.offerTitle}>
        <Icon name="lightbulb" size={20} color="accent" />
        <AppText role="heading" variant="bodyStrong" style={styles.offerTitleText}>
          {t('speaking.frames.offerTitle')}
        </AppText>
      </View>
      <AppText>{t('speaking.frames.offerMessage')}</AppText>
      <Button
        label={t('speaking.frames.acceptOffer')}
        variant="card"
        size="small"
        onPress={onAccept}
        style={styles.offerButton}
      />
    </Panel>
  );
}
