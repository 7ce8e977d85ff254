import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The icon tile's hue. `error` also colours the title, for a destructive action. */
  tone?: Tone;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  accessory,
  style,
  ...props
}: ListRowProps): ReactNode {
  const chevron = props.onPress && <Icon name="chevron-right" color="textSecondary" />;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={tone === 'error' ? 'error' : 'textPrimary'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory === undefined ? chevron : accessory}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 10 },
  texts: { flex: 1 },
});
