import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Reading } from '@/domain/reading/Reading';
import { usePlayback } from '@/hooks/usePlayback';
import { useRuntime } from '@/hooks/useRuntime';
import { useQueueSkip } from '@/hooks/useSkipControls';
import { isPlaybackActive } from '@/stores/playback/playbackState';
import { createStylesHook, RADII, SHADOWS } from '@/theme';
import { AppText, Cover, IconButton, ProgressBar, Touchable } from '../common';
import { PlayButton } from './PlayButton';

const BUTTON_SIZE = 48;

/** Sits above the tabs while there is a current reading, and opens the Player. */
export function MiniPlayer(): ReactNode {
  const reading = usePlayback((state) => state.reading);
  return reading && <MiniPlayerBar reading={reading} />;
}

function MiniPlayerBar({ reading }: { reading: Reading }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { playbackStore } = useRuntime();
  const { next } = useQueueSkip(reading);
  const status = usePlayback((state) => state.status);
  const sentenceNumber = usePlayback((state) => state.sentenceIndex + 1);
  const sentenceCount = reading.sentences.length;

  function describeStatus(): string {
    if (status === 'failed') return t('common.audioUnavailable');
    if (status === 'ended') return t('player.finished');
    return t('player.sentencePosition', { current: sentenceNumber, total: sentenceCount });
  }

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('player.open', { title: reading.title })}
        aria-valuetext={describeStatus()}
        onPress={() => navigation.navigate('Player')}
        style={styles.summary}
      >
        <Cover url={reading.coverUrl} style={styles.cover} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {reading.title}
          </AppText>
          <AppText
            variant="caption"
            color={status === 'failed' ? 'accent' : 'textSecondary'}
            numberOfLines={1}
          >
            {describeStatus()}
          </AppText>
        </View>
      </Touchable>
      <PlayButton reading={reading} variant="plain" size={BUTTON_SIZE} />
      {isPlaybackActive(status) ? (
        <IconButton icon="skip-next" size={BUTTON_SIZE} isRepeatable {...next} />
      ) : (
        <IconButton
          icon="close"
          label={t('player.close')}
          color="textSecondary"
          size={BUTTON_SIZE}
          onPress={playbackStore.stopPlayback}
        />
      )}
      <ProgressBar fraction={sentenceNumber / sentenceCount} style={styles.progress} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 10,
    marginVertical: 6,
    paddingRight: 2,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.raised,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    paddingLeft: 8,
  },
  cover: { width: 42, height: 42, borderRadius: 10 },
  texts: { flex: 1 },
  progress: {
    position: 'absolute',
    left: 12,
    right: 12,
    bottom: -1,
    height: 2,
    backgroundColor: 'transparent',
  },
}));
