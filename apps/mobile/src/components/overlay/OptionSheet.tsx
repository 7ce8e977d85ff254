import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSheet } from '@/hooks/useSheet';
import { OptionCard } from '../common';
import { SheetContent } from './SheetContent';

interface OptionSheetProps<T> {
  title: string;
  options: readonly { value: T; title: string; subtitle?: string }[];
  value: T;
  onChange(value: T): void;
}

/** A list of exclusive choices. Choosing one closes the sheet. */
export function OptionSheet<T>({ title, options, value, onChange }: OptionSheetProps<T>): ReactNode {
  const { closeSheet } = useSheet();
  return (
    <SheetContent title={title}>
      <View role="radiogroup" style={{ gap: 8 }}>
        {options.map((option) => (
          <OptionCard
            key={option.title}
            title={option.title}
            subtitle={option.subtitle}
            isSelected={option.value === value}
            onPress={() => {
              closeSheet();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </SheetContent>
  );
}
