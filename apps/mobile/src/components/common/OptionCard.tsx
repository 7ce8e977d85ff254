import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { BUTTON_HEIGHT, createStylesHook, RADII } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** One of several exclusive choices. */
export function OptionCard({ title, subtitle, isSelected, onPress, style }: OptionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard, style]}
    >
      <View style={[styles.texts, subtitle !== undefined && styles.topAlignedTexts]}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="check-circle" size={22} color="primary" />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  texts: { flexGrow: 1, flexShrink: 1 },
  // Aligns the titles of a row of cards when one subtitle wraps.
  topAlignedTexts: { alignSelf: 'flex-start' },
}));
