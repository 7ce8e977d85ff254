import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Shadowing } from '@/hooks/useShadowing';
import { createStylesHook, MIN_TARGET_SIZE, RADII } from '@/theme';
import { AppText, Button, Icon } from '../common';
import { LiveWaveform } from './LiveWaveform';
import { RecordingTimer } from './RecordingTimer';
import { RecordingTrack } from './RecordingTrack';
import { Track } from './Track';
import { TRACK_WAVEFORM_HEIGHT, TrackPanel } from './TrackPanel';

/** The learner's track before and during a recording. */
function MicrophoneTrack({ recorder: { isRecording, meter } }: Pick<Shadowing, 'recorder'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TrackPanel
      label={t(isRecording ? 'recording.inProgress' : 'recording.own')}
      button={
        <View style={[styles.microphone, isRecording && styles.activeMicrophone]}>
          <Icon name="record-voice-over" size={22} color={isRecording ? 'accent' : 'textSecondary'} />
        </View>
      }
      time={isRecording && <RecordingTimer meter={meter} variant="caption" color="textSecondary" />}
    >
      {isRecording ? (
        <LiveWaveform meter={meter} height={TRACK_WAVEFORM_HEIGHT} color="saffron" />
      ) : (
        <AppText color="textSecondary">{t('shadowing.recordHint')}</AppText>
      )}
    </TrackPanel>
  );
}

interface ShadowingTracksProps {
  shadowing: Shadowing;
  modelLabel: string;
  modelWaveform?: readonly number[];
}

/** The model sentence above the learner's recording of it. */
export function ShadowingTracks({
  shadowing,
  modelLabel,
  modelWaveform = [],
}: ShadowingTracksProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { recorder, player, modelClip, recording, isSlow } = shadowing;
  const modelDurationMs = (modelClip?.endMs ?? 0) - (modelClip?.startMs ?? 0);
  const timelineMs = Math.max(modelDurationMs, recording?.durationMs ?? 0);
  const hasOwnTrack = recording !== undefined || recorder.permission === 'granted';
  const canPlayModel = modelClip !== null && !recorder.isRecording;

  return (
    <View style={styles.tracks}>
      <Track
        label={modelLabel}
        playLabel={t('shadowing.playSentence')}
        color="primary"
        player={player}
        clip={modelClip}
        waveform={modelWaveform}
        durationMs={modelDurationMs}
        timelineMs={timelineMs}
        isDisabled={!canPlayModel}
      />
      {recording && !recorder.isRecording ? (
        <RecordingTrack recording={recording} player={player} timelineMs={timelineMs} />
      ) : (
        hasOwnTrack && <MicrophoneTrack recorder={recorder} />
      )}
      <View style={styles.buttons}>
        <Button
          role="switch"
          aria-checked={isSlow}
          label={t('shadowing.slower')}
          icon={isSlow ? 'check' : 'slow-motion-video'}
          variant={isSlow ? 'tonal' : 'neutral'}
          disabled={!canPlayModel}
          onPress={shadowing.toggleSlow}
          style={styles.slowButton}
        />
        {hasOwnTrack && (
          <Button
            label={t('shadowing.playBoth')}
            icon="compare-arrows"
            variant="tonal"
            disabled={!canPlayModel || !recording}
            onPress={shadowing.playBoth}
            style={styles.compareButton}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tracks: { gap: 8 },
  microphone: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  activeMicrophone: { backgroundColor: colors.accentContainer },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  slowButton: { flexGrow: 1 },
  compareButton: { flexGrow: 8 },
}));
