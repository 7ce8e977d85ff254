import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const DISMISS_ICONS = { back: 'arrow-back', close: 'close', collapse: 'keyboard-arrow-down' } as const;

interface HeaderProps {
  title?: string;
  /** `start` leaves room for several trailing actions. */
  titleAlign?: 'center' | 'start';
  dismissal?: keyof typeof DISMISS_ICONS;
  /** Replaces going back. */
  onDismiss?(): void;
  /** Trailing actions. */
  children?: ReactNode;
}

/** The top bar of a stack screen. */
export function Header({
  title,
  titleAlign = 'center',
  dismissal = 'back',
  onDismiss,
  children,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sideStyle = [styles.side, titleAlign === 'center' && styles.equalSide];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        <IconButton
          icon={DISMISS_ICONS[dismissal]}
          label={t(dismissal === 'back' ? 'common.back' : 'common.close')}
          onPress={onDismiss ?? navigation.goBack}
        />
      </View>
      {title !== undefined && (
        <AppText role="heading" variant="button" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={[sideStyle, styles.trailing]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 52, paddingHorizontal: 10 },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: MIN_TARGET_SIZE },
  equalSide: { flex: 1 },
  trailing: { justifyContent: 'flex-end', marginLeft: 'auto' },
  title: { flexShrink: 1 },
});
