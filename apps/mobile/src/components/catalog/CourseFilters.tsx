import { type Level, type Track, TRACKS } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../common';
import { LevelChips } from './LevelChips';

export interface CourseFilter {
  track: Track;
  level: Level | 'all';
}

interface CourseFiltersProps {
  filter: CourseFilter;
  onChange(changes: Partial<CourseFilter>): void;
}

export function CourseFilters({ filter, onChange }: CourseFiltersProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.filters}>
      <SegmentedControl
        options={TRACKS.map((track) => ({ value: track, label: t(`library.tracks.${track}`) }))}
        value={filter.track}
        onChange={(track) => onChange({ track })}
      />
      <LevelChips value={filter.level} onChange={(level) => onChange({ level })} />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 6 },
});
