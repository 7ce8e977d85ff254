import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import { createStylesHook, DURATIONS_MS, RADII } from '@/theme';

interface CoverProps extends Pick<ImageProps, 'style' | 'contentPosition'> {
  url: string;
}

/** A lesson's, course's or week's picture, cached on disk. `style` gives its size. */
export function Cover({ url, style, contentPosition }: CoverProps): ReactNode {
  const styles = useStyles();
  const { api } = useRuntime();
  return (
    <Image
      accessible={false}
      alt=""
      source={{ uri: api.resolveUrl(url) }}
      recyclingKey={url}
      contentPosition={contentPosition}
      transition={DURATIONS_MS.fast}
      style={[styles.cover, style]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cover: { borderRadius: RADII.tile, backgroundColor: colors.primaryContainer },
}));
