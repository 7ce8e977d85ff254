import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip } from '@/components/common';

interface ChoiceRowProps<T> {
  title: string;
  options: readonly T[];
  value?: T;
  onChange(value: T): void;
}

export function ChoiceRow<T extends string | number>({
  title,
  options,
  value,
  onChange,
}: ChoiceRowProps<T>): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong">{title}</AppText>
      <View style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option}
            variant={option === value ? 'selected' : 'neutral'}
            onPress={() => onChange(option)}
          >
            {option}
          </Chip>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
