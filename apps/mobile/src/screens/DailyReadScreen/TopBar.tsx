import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton } from '@/components/common';
import { TextSizeSheet } from '@/components/reader/TextSizeSheet';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { useSheet } from '@/hooks/useSheet';
import { createStylesHook, DURATIONS_MS } from '@/theme';

const BAR_HEIGHT = 52;
/** Beyond this scroll offset, the dark part of the cover would reach the bar. */
const MAX_TRANSPARENT_OFFSET = 56;

interface TopBarState {
  /** Includes the status bar. */
  height: number;
  isOpaque: boolean;
  handleScroll(offset: number): void;
}

export function useTopBar(): TopBarState {
  const [isOpaque, setIsOpaque] = useState(false);
  return {
    height: useSafeAreaInsets().top + BAR_HEIGHT,
    isOpaque,
    handleScroll: (offset) => setIsOpaque(offset > MAX_TRANSPARENT_OFFSET),
  };
}

/** Overlays the week's cover. Once that scrolls away, it gets a background, `title` and the text size button. */
export function TopBar({ title, isOpaque }: { title: string; isOpaque: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { openSheet } = useSheet();
  const variant = isOpaque ? 'plain' : 'onImage';

  return (
    <View style={[styles.bar, { height: insets.top + BAR_HEIGHT, paddingTop: insets.top }]}>
      {/* The top of a cover is light in both themes. */}
      {isFocused && !isOpaque && <StatusBar style="dark" />}
      {isOpaque && <Animated.View entering={FadeIn.duration(DURATIONS_MS.fast)} style={styles.background} />}
      <IconButton icon="arrow-back" label={t('common.back')} variant={variant} onPress={navigation.goBack} />
      <View style={styles.title}>
        {isOpaque && (
          <AppText variant="button" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {curlQuotes(title)}
          </AppText>
        )}
      </View>
      {isOpaque && (
        <IconButton
          icon="text-fields"
          label={t('reader.textSize.title')}
          onPress={() => openSheet(<TextSizeSheet />)}
        />
      )}
      <IconButton
        icon="history"
        label={t('daily.pastWeeks.title')}
        variant={variant}
        onPress={() => navigation.navigate('PastWeeks', undefined, { pop: true })}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    pointerEvents: 'box-none',
  },
  background: {
    ...StyleSheet.absoluteFill,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  title: { flex: 1, pointerEvents: 'none' },
}));
