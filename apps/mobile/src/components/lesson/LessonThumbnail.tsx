import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, createStylesHook, RADII } from '@/theme';
import { Cover, Icon, type IconName } from '../common';
import { useThumbnailSize } from './useThumbnailSize';

export interface ThumbnailBadge {
  name: IconName;
  color: ColorName;
}

export function LessonThumbnail({ url, badge }: { url: string; badge?: ThumbnailBadge }): ReactNode {
  const styles = useStyles();
  const thumbnailSize = useThumbnailSize();
  return (
    <View>
      <Cover url={url} style={thumbnailSize} />
      {badge && (
        <View style={styles.badge}>
          <Icon {...badge} size={badge.name === 'check-circle' ? 22 : 16} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -5,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
}));
