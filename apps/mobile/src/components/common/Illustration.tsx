import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { RADII } from '@/theme';
import { type IllustrationName, ILLUSTRATIONS } from './illustrations';

interface IllustrationProps {
  name: IllustrationName;
  /** By default the picture fills the width at 3:2. At another aspect ratio it is cropped around its centre. */
  style?: StyleProp<ViewStyle>;
}

export function Illustration({ name, style }: IllustrationProps): ReactNode {
  const Picture = ILLUSTRATIONS[name];
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Picture
        width="100%"
        height="100%"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 3 / 2, borderRadius: RADII.hero, overflow: 'hidden' },
});
