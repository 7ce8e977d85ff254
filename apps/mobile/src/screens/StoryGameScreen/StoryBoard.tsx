import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ScrollBody } from '@/components/common';
import { AnswerBar } from '@/components/game/AnswerBar';
import type { BoardProps } from '@/components/game/RoundView';
import { splitParagraphs, type StoryRound } from '@/domain/games/story';
import { DURATIONS_MS } from '@/theme';
import { ParagraphText } from './ParagraphText';
import { StoryHeading } from './StoryHeading';
import { useParagraphScroll } from './useParagraphScroll';
import { WordBank } from './WordBank';

/** Shows the story up to the paragraph of the active blank. */
export function StoryBoard({ round, word, controls }: BoardProps<StoryRound>): ReactNode {
  const { t } = useTranslation();
  const { scrollProps, handleParagraphLayout } = useParagraphScroll();
  const { activeIndex } = controls;
  const isOpen = controls.activeTurn.status === 'open';
  const paragraphs = splitParagraphs(round.story);
  const lastIndex = paragraphs.findIndex(({ blanks }) => blanks.some(({ index }) => index === activeIndex));

  return (
    <>
      <ScrollBody {...scrollProps}>
        <StoryHeading title={round.story.title} />
        {paragraphs.slice(0, lastIndex + 1).map((paragraph, index) => (
          <Animated.View
            key={index}
            entering={FadeIn.duration(DURATIONS_MS.normal)}
            // The story opens at its title, wherever its first blank is.
            onLayout={index === lastIndex && activeIndex > 0 ? handleParagraphLayout : undefined}
          >
            <ParagraphText paragraph={paragraph} filledCount={isOpen ? activeIndex : activeIndex + 1} />
          </Animated.View>
        ))}
      </ScrollBody>
      {isOpen ? (
        <WordBank round={round} word={word} controls={controls} />
      ) : (
        <AnswerBar word={word} controls={controls} isSentenceOnBoard finishLabel={t('games.story.finish')} />
      )}
    </>
  );
}
