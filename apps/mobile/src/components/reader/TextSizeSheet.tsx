import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { BUTTON_HEIGHT } from '@/theme';
import { AppText, IconButton, StepBar } from '../common';
import { SheetContent } from '../overlay/SheetContent';

const TEXT_SCALES = [0.85, 1, 1.15, 1.3, 1.5];

/** Short, so that the text behind it shows each change. */
export function TextSizeSheet(): ReactNode {
  const { t } = useTranslation();
  const { preferenceStore } = useRuntime();
  const runAction = useRunAction();
  const currentScale = useStore(preferenceStore, (preferences) => preferences.readingTextScale);
  const percentage = t('reader.textSize.value', { percent: Math.round(currentScale * 100) });

  const renderStepButton = (direction: 'decrease' | 'increase', scale: number | undefined): ReactNode => (
    <IconButton
      icon={`text-${direction}`}
      label={t(`reader.textSize.${direction}`)}
      variant="tonal"
      size={BUTTON_HEIGHT}
      isRepeatable
      disabled={scale === undefined}
      onPress={() => runAction(() => preferenceStore.setPreferences({ readingTextScale: scale }))}
    />
  );

  return (
    <SheetContent title={t('reader.textSize.title')}>
      <View style={styles.row}>
        {renderStepButton(
          'decrease',
          TEXT_SCALES.findLast((scale) => scale < currentScale),
        )}
        <View style={styles.gauge}>
          <AppText variant="bodyStrong" align="center" aria-hidden>
            {percentage}
          </AppText>
          <StepBar steps={TEXT_SCALES.map((scale) => scale <= currentScale)} label={percentage} />
        </View>
        {renderStepButton(
          'increase',
          TEXT_SCALES.find((scale) => scale > currentScale),
        )}
      </View>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  gauge: { flex: 1, gap: 8, paddingBottom: 6 },
});
