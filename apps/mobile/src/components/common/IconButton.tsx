import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, MIN_TARGET_SIZE, RADII, useTheme } from '@/theme';
import { CONTROL_VARIANTS, type ControlVariant } from './controlVariants';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  variant?: ControlVariant;
  /** The diameter. */
  size?: number;
  /** Overrides the variant's icon colour. */
  color?: ColorName;
  /** Shows a spinner instead of the icon. */
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = MIN_TARGET_SIZE,
  color = CONTROL_VARIANTS[variant].foreground,
  isBusy = false,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background } = CONTROL_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
