import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, RADII, useTheme } from '@/theme';
import { AppText } from './AppText';
import { CONTROL_VARIANTS, type ControlVariant } from './controlVariants';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress(): void;
  variant?: ControlVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = CONTROL_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[size], background && { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant={size === 'small' ? 'bodyStrong' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  regular: { minHeight: BUTTON_HEIGHT, borderRadius: RADII.button },
  small: { minHeight: MIN_TARGET_SIZE, borderRadius: MIN_TARGET_SIZE / 2 },
  label: { flexShrink: 1 },
});
