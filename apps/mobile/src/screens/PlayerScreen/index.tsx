import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Header,
  IconButton,
  Screen,
  ScrollBody,
  Skeleton,
  SkeletonBlock,
  StateView,
} from '@/components/common';
import { useAutoScroll } from '@/components/playlist/useAutoScroll';
import { GUTTER, RADII } from '@/theme';
import { NowPlaying } from './NowPlaying';
import { styles } from './styles';
import { UpNext } from './UpNext';
import { usePlayer } from './usePlayer';

/** In a playlist, the rest of a taller screen shows what is next. It scales with the system text size. */
const MAX_HEIGHT_IN_PLAYLIST = 510;

export function PlayerScreen(): ReactNode {
  const { t } = useTranslation();
  const { reading, playlist, isLoading, openText, openMenu, openListenTab } = usePlayer();
  const autoScroll = useAutoScroll();
  const [bodyHeight, setBodyHeight] = useState(MAX_HEIGHT_IN_PLAYLIST);
  const availableHeight = bodyHeight - useSafeAreaInsets().bottom - GUTTER;
  const { fontScale } = useWindowDimensions();

  function renderBody(): ReactNode {
    if (reading) {
      return (
        <ScrollBody hasBottomInset contentContainerStyle={styles.body} {...autoScroll.scrollViewProps}>
          <NowPlaying
            reading={reading}
            height={
              playlist ? Math.min(availableHeight, MAX_HEIGHT_IN_PLAYLIST * fontScale) : availableHeight
            }
            onOpenText={() => openText(reading)}
          />
          {playlist && <UpNext playlist={playlist} autoScroll={autoScroll} />}
        </ScrollBody>
      );
    }
    if (isLoading) {
      return (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock height={200} radius={RADII.hero} />
          <SkeletonBlock height={22} width="60%" />
          <SkeletonBlock height={14} width="35%" />
        </Skeleton>
      );
    }
    return (
      <StateView
        illustration="emptyPlaylist"
        title={t('player.empty.title')}
        message={t('player.empty.message')}
        action={{ label: t('player.empty.action'), onPress: openListenTab }}
      />
    );
  }

  return (
    <Screen>
      <Header dismissal="collapse" title={reading ? (playlist?.name ?? t('player.title')) : undefined}>
        {reading && (
          <IconButton icon="more-horiz" label={t('player.more')} onPress={() => openMenu(reading)} />
        )}
      </Header>
      <View style={styles.fill} onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}>
        {renderBody()}
      </View>
    </Screen>
  );
}
