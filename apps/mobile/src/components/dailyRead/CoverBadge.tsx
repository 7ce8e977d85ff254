import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, RADII, SHADOWS } from '@/theme';
import { AppText, Icon, type IconName } from '../common';

/** A pill over the top left corner of a cover that fills the same parent. */
export function CoverBadge({ text, icon }: { text: string; icon?: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} size={16} color="imageInk" />}
      <AppText variant="label" color="imageInk" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: 14,
    left: 14,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.onImage,
    boxShadow: SHADOWS.raised,
  },
  text: { flexShrink: 1 },
}));
