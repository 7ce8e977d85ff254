import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AudioGate } from '@/components/audio/AudioGate';
import { ElapsedTime } from '@/components/audio/ElapsedTime';
import { Scrubber } from '@/components/audio/Scrubber';
import { TransportControls } from '@/components/audio/TransportControls';
import { AppText, IconButton } from '@/components/common';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { formatDuration } from '@/domain/duration';
import type { Reading } from '@/domain/reading/Reading';
import { usePlayback } from '@/hooks/usePlayback';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import { useQueueSkip } from '@/hooks/useSkipControls';
import type { RepeatMode } from '@/stores/playback/playbackState';
import { styles } from './styles';

const PLAY_BUTTON_SIZE = 66;
const REPEAT_MODES: RepeatMode[] = ['off', 'sentence', 'all'];

function RepeatButton({ reading }: { reading: Reading }): ReactNode {
  const { t } = useTranslation();
  const { playbackStore } = useRuntime();
  const { openSheet } = useSheet();
  const repeatMode = usePlayback((state) => state.repeatMode);
  const repeatedUnit = usePlayback((state) => (state.playlistId === null ? 'reading' : 'playlist'));
  const describeMode = (mode: RepeatMode): string =>
    t(`player.repeat.${mode === 'all' ? repeatedUnit : mode}`);

  const openRepeatSheet = (): void =>
    openSheet(
      <OptionSheet
        title={t('player.repeat.title')}
        options={REPEAT_MODES.map((value) => ({ value, title: describeMode(value) }))}
        value={repeatMode}
        // The playlist can advance while the sheet is open.
        onChange={(mode) => playbackStore.setRepeatMode(playbackStore.getState().reading ?? reading, mode)}
      />,
    );

  return (
    <IconButton
      icon={repeatMode === 'sentence' ? 'repeat-one' : 'repeat'}
      label={t('player.repeat.title')}
      aria-valuetext={describeMode(repeatMode)}
      variant={repeatMode === 'off' ? 'plain' : 'tonal'}
      color={repeatMode === 'off' ? 'textSecondary' : 'primary'}
      onPress={openRepeatSheet}
    />
  );
}

export function PlayerControls({ reading }: { reading: Reading }): ReactNode {
  const skipControls = useQueueSkip(reading);
  return (
    <View style={styles.controls}>
      <AudioGate reading={reading}>
        <View>
          <Scrubber reading={reading} style={styles.scrubber} />
          <View style={styles.times}>
            <ElapsedTime reading={reading} />
            <AppText variant="caption" color="textSecondary">
              {formatDuration(reading.durationMs ?? 0)}
            </AppText>
          </View>
        </View>
      </AudioGate>
      <TransportControls
        {...skipControls}
        reading={reading}
        playButtonSize={PLAY_BUTTON_SIZE}
        repeatButton={<RepeatButton reading={reading} />}
      />
    </View>
  );
}
