import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, type IconName, Panel } from '@/components/common';
import type { Tone } from '@/theme';
import { styles } from './styles';

interface CountTileProps {
  count: number;
  /** What is counted. It follows the number. */
  label: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

export function CountTile({ count, label, icon, tone, onPress }: CountTileProps): ReactNode {
  const countText = count.toLocaleString(useTranslation().i18n.language);
  return (
    <Panel aria-label={`${countText} ${label}`} tone={tone} onPress={onPress} style={styles.tile}>
      <View style={styles.tileCount}>
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.fill}>
          {countText}
        </AppText>
        <Icon name={icon} color={tone} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Panel>
  );
}
