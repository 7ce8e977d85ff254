import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RecordingControls } from '@/hooks/useRecording';
import { BUTTON_HEIGHT, createStylesHook, RADII } from '@/theme';
import { Button, IconButton } from '../common';
import { IllustratedMessage } from './IllustratedMessage';

const RECORD_BUTTON_SIZE = 72;

interface RecorderControlsProps {
  recorder: RecordingControls;
  /** Selects the explanation of why the microphone is needed. */
  purpose: 'shadowing' | 'speaking';
  /** A round button, `BUTTON_HEIGHT` wide, beside the record button. */
  leadingButton?: ReactNode;
  trailingButton?: ReactNode;
  /** Shown above the buttons while the microphone works. */
  children?: ReactNode;
}

function RecorderStatus({ recorder, purpose, children }: RecorderControlsProps): ReactNode {
  const { t } = useTranslation();
  const { permission, problem } = recorder;
  if (permission !== 'granted') {
    const key = permission === 'undetermined' ? 'permission' : 'denied';
    return (
      <IllustratedMessage
        illustration="microphone"
        title={t(`recording.${key}.title`)}
        message={t(`recording.${key}.${purpose}`)}
      />
    );
  }
  if (!problem) return children;
  return (
    <IllustratedMessage
      illustration={problem === 'silent' ? 'quiet' : 'error'}
      title={t(`recording.${problem}.title`)}
      message={t(`recording.${problem}.message`)}
    />
  );
}

function MainButton({ recorder }: Pick<RecorderControlsProps, 'recorder'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { permission, isRecording } = recorder;
  if (permission === 'undetermined')
    return (
      <Button label={t('common.continue')} onPress={recorder.requestPermission} style={styles.wideButton} />
    );
  if (permission !== 'granted')
    return (
      <Button label={t('common.openSettings')} onPress={recorder.openSettings} style={styles.wideButton} />
    );
  return (
    <View style={styles.halo}>
      <IconButton
        icon={isRecording ? 'stop' : 'mic'}
        label={t(isRecording ? 'recording.stop' : 'recording.record')}
        variant="primary"
        size={RECORD_BUTTON_SIZE}
        onPress={isRecording ? recorder.stopRecording : recorder.startRecording}
      />
    </View>
  );
}

/** The record button. Until the permission is granted, an explanation and its next step replace it. */
export function RecorderControls(props: RecorderControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { recorder, leadingButton, trailingButton } = props;
  const { permission } = recorder;
  // Keeps the round record button centred.
  const spacer = permission === 'granted' && <View style={styles.spacer} />;
  return (
    <View style={styles.controls}>
      <RecorderStatus {...props} />
      <View style={styles.buttons}>
        {leadingButton ?? spacer}
        <MainButton recorder={recorder} />
        {trailingButton ?? spacer}
      </View>
      {permission === 'denied' && (
        <Button
          label={t('recording.denied.askAgain')}
          variant="text"
          size="small"
          onPress={recorder.requestPermission}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  controls: { gap: 12 },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', gap: 12 },
  spacer: { width: BUTTON_HEIGHT },
  wideButton: { flex: 1 },
  halo: { padding: 8, borderRadius: RADII.pill, backgroundColor: colors.primaryContainer },
}));
