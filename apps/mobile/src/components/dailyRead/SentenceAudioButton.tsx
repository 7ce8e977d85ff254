import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhraseOccurrence } from '@/domain/dailyRead/keyPhrases';
import { ClipButton } from '../audio/ClipButton';

interface SentenceAudioButtonProps {
  occurrence: PhraseOccurrence;
  variant?: 'tonal' | 'text';
}

/** Plays the occurrence's sentence from its article's narration, if there is one. */
export function SentenceAudioButton({ occurrence, variant }: SentenceAudioButtonProps): ReactNode {
  const { t } = useTranslation();
  const { article, sentence } = occurrence;
  if (article.audioUrl === null) return null;
  return (
    <ClipButton
      clip={{ url: article.audioUrl, startMs: sentence.audioStartMs, endMs: sentence.audioEndMs }}
      label={t('daily.phrases.listen', { day: article.dayIdx })}
      variant={variant}
    />
  );
}
