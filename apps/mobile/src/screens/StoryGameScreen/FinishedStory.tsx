import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import { splitParagraphs, type StoryRound } from '@/domain/games/story';
import { useClip } from '@/hooks/useClip';
import { ParagraphText } from './ParagraphText';
import { ReportButton } from './ReportButton';
import { StoryHeading } from './StoryHeading';

export function FinishedStory({ round: { story } }: { round: StoryRound }): ReactNode {
  const { t } = useTranslation();
  const { status, playClip, stopClip } = useClip({ url: story.audioUrl });
  const isPlaying = status === 'playing';
  return (
    <>
      <StoryHeading title={story.title} />
      <Button
        label={t(isPlaying ? 'games.story.stop' : 'games.story.listen')}
        icon={isPlaying ? 'stop' : 'volume-up'}
        variant="tonal"
        isBusy={status === 'loading'}
        onPress={isPlaying ? stopClip : playClip}
      />
      {splitParagraphs(story).map((paragraph, index) => (
        <ParagraphText key={index} paragraph={paragraph} filledCount={story.blanks.length} />
      ))}
      <ReportButton story={story} />
    </>
  );
}
