import { type Level, LEVELS } from '@mynah/shared';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '@/theme';
import { Chip } from '../common';

const OPTIONS = ['all', ...LEVELS] as const;

interface LevelChipsProps {
  value: Level | 'all';
  onChange(value: Level | 'all'): void;
}

export function LevelChips({ value, onChange }: LevelChipsProps): ReactNode {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);

  /** On a narrow phone the last chips overflow, and an advanced learner's level would start out of sight. */
  function revealSelection(): void {
    if (OPTIONS.indexOf(value) > OPTIONS.length / 2) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      onContentSizeChange={revealSelection}
      style={styles.viewport}
      contentContainerStyle={styles.chips}
    >
      {OPTIONS.map((option) => (
        <Chip
          key={option}
          role="radio"
          aria-checked={option === value}
          variant={option === value ? 'selected' : 'neutral'}
          onPress={() => onChange(option)}
          style={styles.chip}
        >
          {option === 'all' ? t('library.allLevels') : option}
        </Chip>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { marginHorizontal: -GUTTER },
  chips: { flexGrow: 1, justifyContent: 'space-between', gap: 4, paddingHorizontal: GUTTER },
  chip: { paddingHorizontal: 8 },
});
