import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AudioGate } from '@/components/audio/AudioGate';
import { Scrubber } from '@/components/audio/Scrubber';
import { TransportControls } from '@/components/audio/TransportControls';
import { IconButton } from '@/components/common';
import type { Reading } from '@/domain/reading/Reading';
import { useReadingPlayback } from '@/hooks/usePlayback';
import { useRuntime } from '@/hooks/useRuntime';
import { useSentenceSkip } from '@/hooks/useSkipControls';
import { styles } from './styles';

const PLAY_BUTTON_SIZE = 54;

export function PlaybackControls({ reading }: { reading: Reading }): ReactNode {
  const { t } = useTranslation();
  const { playbackStore } = useRuntime();
  const skipControls = useSentenceSkip(reading);
  const isRepeating = useReadingPlayback(reading, ({ repeatMode }) => repeatMode === 'sentence');
  return (
    <AudioGate reading={reading}>
      <View>
        <Scrubber reading={reading} style={styles.scrubber} />
        <TransportControls
          {...skipControls}
          reading={reading}
          playButtonSize={PLAY_BUTTON_SIZE}
          repeatButton={
            <IconButton
              role="switch"
              aria-checked={isRepeating}
              icon="repeat-one"
              label={t('player.repeat.sentence')}
              variant={isRepeating ? 'tonal' : 'plain'}
              color={isRepeating ? 'primary' : 'textSecondary'}
              onPress={() => playbackStore.setRepeatMode(reading, isRepeating ? 'off' : 'sentence')}
            />
          }
        />
      </View>
    </AudioGate>
  );
}
