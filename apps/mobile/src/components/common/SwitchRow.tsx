import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '@/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** A setting that is on or off. The whole row is the control. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      accessibilityHint={props.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            thumbColor={colors.onImage}
            trackColor={{ true: colors.primary, false: colors.textSecondary }}
          />
        </View>
      }
      {...props}
    />
  );
}
