import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { createStylesHook, GUTTER, RADII } from '@/theme';
import { Cover } from '../common';

/** The part of a week's cover, measured from the bottom, that is dark enough for white text. */
const CAPTION_HEIGHT_RATIO = 0.36;

interface WeekCoverProps {
  url: string;
  /** The cover grows beyond this when the caption needs more room. */
  minHeight: number;
  style?: StyleProp<ViewStyle>;
  /** The caption, in the `onImage` colours. */
  children: ReactNode;
}

/** A Daily Read week's picture, with a caption on its dark lower part. */
export function WeekCover({ url, minHeight, style, children }: WeekCoverProps): ReactNode {
  const styles = useStyles();
  const [captionHeight, setCaptionHeight] = useState(0);
  return (
    <View
      style={[styles.cover, { height: Math.max(minHeight, captionHeight / CAPTION_HEIGHT_RATIO) }, style]}
    >
      <View style={styles.placeholderDisc} />
      <View style={styles.captionBackdrop} />
      <Cover url={url} contentPosition="bottom" style={styles.picture} />
      <View
        style={styles.caption}
        onLayout={({ nativeEvent }) => setCaptionHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cover: { justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.onImageAccent },
  placeholderDisc: {
    position: 'absolute',
    top: '32%',
    right: '18%',
    height: '40%',
    aspectRatio: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.onImage,
    opacity: 0.7,
  },
  // Keeps the caption legible while the picture is not loaded.
  captionBackdrop: {
    ...StyleSheet.absoluteFill,
    top: `${(1 - CAPTION_HEIGHT_RATIO) * 100}%`,
    marginTop: -8,
    backgroundColor: colors.imageInk,
  },
  picture: { ...StyleSheet.absoluteFill, borderRadius: 0, backgroundColor: 'transparent' },
  caption: { gap: 2, paddingHorizontal: GUTTER, paddingBottom: 16 },
}));
