import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import { MIN_TARGET_SIZE } from '@/theme';
import { AppText, Touchable } from '../common';
import { OptionSheet } from '../overlay/OptionSheet';

const PLAYBACK_RATES = [0.75, 0.9, 1, 1.25, 1.5];

export function RateButton(): ReactNode {
  const { t } = useTranslation();
  const { preferenceStore } = useRuntime();
  const { openSheet } = useSheet();
  const runAction = useRunAction();
  const rate = useStore(preferenceStore, (preferences) => preferences.playbackRate);

  const openRateSheet = (): void =>
    openSheet(
      <OptionSheet
        title={t('player.speed.title')}
        options={PLAYBACK_RATES.map((value) => ({
          value,
          title: t(value === 1 ? 'player.speed.normal' : 'player.speed.value', { rate: value }),
        }))}
        value={rate}
        onChange={(playbackRate) => runAction(() => preferenceStore.setPreferences({ playbackRate }))}
      />,
    );

  return (
    <Touchable aria-label={t('player.speed.label', { rate })} onPress={openRateSheet} style={styles.button}>
      <AppText variant="label" color={rate === 1 ? 'textSecondary' : 'primary'}>
        {t('player.speed.value', { rate })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
