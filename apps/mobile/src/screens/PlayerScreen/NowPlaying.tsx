import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Cover, IconButton } from '@/components/common';
import { DownloadButton } from '@/components/lesson/DownloadButton';
import type { Reading } from '@/domain/reading/Reading';
import { useLessonLookup } from '@/hooks/useLessonLookup';
import { DailyReadCover } from './DailyReadCover';
import { PlayerControls } from './PlayerControls';
import { SpokenSentence } from './SpokenSentence';
import { styles } from './styles';

/** From this height there is room for a larger sentence and wider spacing. */
const MIN_TALL_HEIGHT = 640;

interface NowPlayingProps {
  reading: Reading;
  /** The cover shrinks and the sentence scrolls to fit it, so the controls are always on screen. */
  height: number;
  onOpenText(): void;
}

export function NowPlaying({ reading, height, onOpenText }: NowPlayingProps): ReactNode {
  const { t } = useTranslation();
  const lessonsById = useLessonLookup();
  const lesson = reading.kind === 'lesson' && lessonsById.get(reading.id);
  const isTall = height / useWindowDimensions().fontScale >= MIN_TALL_HEIGHT;
  return (
    <View style={[styles.nowPlaying, isTall && styles.tallNowPlaying, { height }]}>
      {reading.date === undefined ? (
        <Cover url={reading.coverUrl} style={styles.cover} />
      ) : (
        <DailyReadCover url={reading.coverUrl} date={reading.date} style={styles.cover} />
      )}
      <View style={styles.titleRow}>
        <View style={styles.fill}>
          <AppText role="heading" variant="section" numberOfLines={2}>
            {reading.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {reading.subtitle}
          </AppText>
        </View>
        <IconButton icon="auto-stories" label={t('player.readAlong')} onPress={onOpenText} />
        {lesson && <DownloadButton lesson={lesson} />}
      </View>
      <SpokenSentence reading={reading} isLarge={isTall} />
      <PlayerControls reading={reading} />
    </View>
  );
}
