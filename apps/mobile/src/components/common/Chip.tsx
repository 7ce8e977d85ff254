import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, createStylesHook, MIN_TARGET_SIZE, RADII } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const TEXT_COLORS = {
  neutral: 'textPrimary',
  outline: 'textPrimary',
  selected: 'background',
  primary: 'primary',
  success: 'success',
  accent: 'accent',
} satisfies Record<string, ColorName>;

interface ChipProps extends TouchableProps {
  variant?: keyof typeof TEXT_COLORS;
  icon?: IconName;
}

/** A pill of text. With `onPress` it sits in a 44-point target, so rows of such chips need no row gap. */
export function Chip({ variant = 'neutral', icon, children, style, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const pill = (
    <View style={[styles.pill, styles[variant], style]}>
      {icon && <Icon name={icon} size={16} color={TEXT_COLORS[variant]} />}
      <AppText variant="chip" color={TEXT_COLORS[variant]} style={styles.label}>
        {children}
      </AppText>
    </View>
  );
  if (!props.onPress) return pill;
  return (
    <Touchable style={styles.target} {...props}>
      {pill}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingVertical: 4,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1 },
  neutral: { backgroundColor: colors.surface },
  outline: { borderColor: colors.border },
  selected: { backgroundColor: colors.textPrimary },
  primary: { backgroundColor: colors.primaryContainer },
  success: { backgroundColor: colors.successContainer },
  accent: { backgroundColor: colors.accentContainer },
}));
