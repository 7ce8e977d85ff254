import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/RequestError';
import { Notice } from '@/components/common';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { Speaking } from './useSpeaking';

/** Says why the draft's recording has no transcript, and what the learner can do next. */
export function TranscriptNotice({ speaking }: { speaking: Speaking }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { error } = speaking.transcription;

  if (hasErrorCode(error, 'unreachable'))
    return <Notice isAlert icon="cloud-off" message={t('speaking.transcript.unreachable')} />;
  if (hasErrorCode(error, 'quota_exceeded'))
    return <Notice isAlert icon="hourglass-empty" message={t('speaking.transcript.quota')} />;
  if (error !== null) return <Notice isAlert icon="error-outline" message={getErrorMessage(error)} />;
  if (speaking.endReason === 'interrupted')
    return <Notice isAlert icon="pause-circle-outline" message={t('speaking.transcript.interrupted')} />;
  return <Notice icon="info-outline" tone="info" message={t('speaking.transcript.pending')} />;
}
