import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MiniPlayer } from '@/components/audio/MiniPlayer';
import { AppText, Icon, type IconName, Touchable } from '@/components/common';
import { createStylesHook, FONTS } from '@/theme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Library: 'auto-stories',
  Listen: 'headphones',
  Practice: 'style',
  Dictionary: 'search',
};

/** As in the system's tab bars, labels keep one size at every text scale. */
const LABEL_SIZE = { fontSize: 11, lineHeight: 16 };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <MiniPlayer />
      <View role="tablist" style={[styles.tabs, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          const selectTab = (): void => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}
            >
              <Icon name={TAB_ICONS[name]} color={color} />
              <AppText
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
                style={[LABEL_SIZE, isSelected && styles.selectedLabel]}
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { backgroundColor: colors.background },
  tabs: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, height: 54 },
  selectedLabel: { fontFamily: FONTS.semiBold, letterSpacing: -0.2 },
}));
