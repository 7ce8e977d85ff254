import type { LessonSummary } from '@mynah/shared';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { RADII } from '@/theme';
import { Cover, Illustration } from '../common';

/** The cover indexes in each column, for one, two, three and four covers. */
const COLUMN_LAYOUTS = [
  [[0]],
  [[0], [1]],
  [[0], [1, 2]],
  [
    [0, 2],
    [1, 3],
  ],
];

interface CoverMosaicProps {
  lessons: readonly LessonSummary[];
  /** Gives the size. */
  style: StyleProp<ViewStyle>;
}

/** A playlist's picture, made of the covers of its first lessons. */
export function CoverMosaic({ lessons, style }: CoverMosaicProps): ReactNode {
  const columns = COLUMN_LAYOUTS[Math.min(lessons.length, COLUMN_LAYOUTS.length) - 1];
  if (!columns) {
    return (
      <View style={[styles.mosaic, style]}>
        <Illustration name="emptyPlaylist" style={styles.illustration} />
      </View>
    );
  }
  return (
    <View style={[styles.mosaic, style]}>
      {columns.map((coverIndexes, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {lessons
            .filter((_, index) => coverIndexes.includes(index))
            .map(({ id, coverUrl }) => (
              <Cover key={id} url={coverUrl} style={styles.cover} />
            ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', gap: 2, borderRadius: RADII.tile, overflow: 'hidden' },
  illustration: { height: '100%', aspectRatio: undefined, borderRadius: 0 },
  column: { flex: 1, gap: 2 },
  cover: { flex: 1, borderRadius: 0 },
});
