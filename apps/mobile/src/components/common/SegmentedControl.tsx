import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStylesHook, MIN_TARGET_SIZE, RADII } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<T> {
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

/** A row of exclusive options. It scrolls sideways when large text makes them overflow. */
export function SegmentedControl<T>({ options, value, onChange }: SegmentedControlProps<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText variant="chip" color={isSelected ? 'textPrimary' : 'textSecondary'}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  track: { borderRadius: RADII.button, backgroundColor: colors.surface, overflow: 'hidden' },
  segments: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 6,
    borderRadius: RADII.button,
    borderWidth: 4,
    borderColor: colors.surface,
  },
  selectedSegment: { backgroundColor: isDark ? colors.border : colors.card },
}));
