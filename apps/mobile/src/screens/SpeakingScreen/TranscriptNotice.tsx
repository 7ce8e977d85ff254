import { MAX_RECORDING_SECONDS } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/RequestError';
import { Notice } from '@/components/common';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { Speaking } from './useSpeaking';

/** Says what became of the draft's recording, and what the learner can do next. */
export function TranscriptNotice({ speaking }: { speaking: Speaking }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { recording, isTranscript } = speaking.answer.draft;
  const { error } = speaking.transcription;
  const { endReason } = speaking;

  if (!recording) return null;
  if (isTranscript) {
    const key = endReason === 'limit' ? 'confirmAtLimit' : 'confirm';
    const message = t(`speaking.transcript.${key}`, { seconds: MAX_RECORDING_SECONDS });
    return <Notice icon="hearing" tone="primary" message={message} />;
  }
  if (hasErrorCode(error, 'unreachable'))
    return <Notice icon="cloud-off" message={t('speaking.transcript.unreachable')} />;
  if (hasErrorCode(error, 'quota_exceeded'))
    return <Notice icon="hourglass-empty" message={t('speaking.transcript.quota')} />;
  if (error !== null) return <Notice icon="keyboard" message={getErrorMessage(error)} />;
  if (endReason === 'interrupted')
    return <Notice icon="pause-circle-outline" message={t('speaking.transcript.interrupted')} />;
  return <Notice icon="info-outline" tone="info" message={t('speaking.transcript.pending')} />;
}
