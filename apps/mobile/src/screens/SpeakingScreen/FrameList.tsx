import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ListGroup, Touchable } from '@/components/common';
import { fillFrame, splitFrame } from '@/domain/feedback/frames';
import { useSheet } from '@/hooks/useSheet';
import { FrameSheet } from './FrameSheet';
import { FrameText } from './FrameText';
import { styles } from './styles';
import type { Speaking } from './useSpeaking';

function FrameRow({
  speaking: { answer, recorder },
  frame,
}: {
  speaking: Speaking;
  frame: string;
}): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { blankValuesByFrame } = answer.draft;
  const values = blankValuesByFrame[frame] ?? [];
  const isFilled = fillFrame(frame, values) !== null;
  const frameText = <FrameText frame={frame} blankValues={values} style={styles.frameText} />;
  if (recorder.isRecording) return <View style={styles.frameRow}>{frameText}</View>;

  const spokenFrame = splitFrame(frame, values)
    .map(({ kind, text }) => (kind === 'blank' ? t('speaking.frames.blank') : text))
    .join('');
  const storeValues = (blankValues: string[]): void =>
    answer.updateDraft({ blankValuesByFrame: { ...blankValuesByFrame, [frame]: blankValues } });
  return (
    <Touchable
      aria-label={spokenFrame}
      onPress={() => openSheet(<FrameSheet frame={frame} initialValues={values} onChange={storeValues} />)}
      style={styles.frameRow}
    >
      {frameText}
      <Icon
        name={isFilled ? 'check-circle' : 'edit'}
        size={20}
        color={isFilled ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

/** The lesson's sentence frames. While recording, only the completed ones stay, as a script to read aloud. */
export function FrameList({ speaking }: { speaking: Speaking }): ReactNode {
  const { t } = useTranslation();
  const { lesson, filledFrames, recorder } = speaking;
  const isScript = recorder.isRecording && filledFrames.length > 0;
  return (
    <ListGroup
      title={
        isScript ? t('speaking.frames.sayHint', { count: filledFrames.length }) : t('speaking.frames.title')
      }
    >
      {(isScript ? filledFrames : lesson.frames).map((frame) => (
        <FrameRow key={frame} speaking={speaking} frame={frame} />
      ))}
    </ListGroup>
  );
}
