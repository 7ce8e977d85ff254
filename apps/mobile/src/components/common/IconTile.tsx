import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, type Tone, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} size={20} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: RADII.tile, alignItems: 'center', justifyContent: 'center' },
});
