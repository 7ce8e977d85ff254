import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getAnswerSpan, joinCloze } from '@/domain/games/cloze';
import type { GameWord } from '@/domain/games/GameWord';
import type { TurnControls } from '@/hooks/useTurns';
import { BottomBar, Button } from '../common';
import { SpanText } from '../word/SpanText';
import { TurnNote } from './TurnNote';
import { useTranslateWord } from './useTranslateWord';
import { WordAudioButton } from './WordAudioButton';

interface AnswerBarProps {
  word: GameWord;
  controls: TurnControls;
  /** The board already shows the answer in a sentence. */
  isSentenceOnBoard?: boolean;
  finishLabel?: string;
}

/** Ends a turn: the answer in a sentence, or else with its meaning. */
export function AnswerBar({
  word,
  controls,
  isSentenceOnBoard = false,
  finishLabel,
}: AnswerBarProps): ReactNode {
  const { t } = useTranslation();
  const { entry, sense } = word;
  const meaning = useTranslateWord()(word) ?? sense.def;
  const sentence = isSentenceOnBoard ? null : word.sentence;
  const cloze = sentence ?? { before: '', answer: entry.headword, after: ` · ${meaning}` };
  return (
    <BottomBar isRaised>
      <TurnNote
        status={controls.activeTurn.status}
        announcement={joinCloze(cloze)}
        action={<WordAudioButton entry={entry} variant="text" />}
      >
        <SpanText
          text={joinCloze(cloze)}
          spans={[getAnswerSpan(cloze)]}
          emphasis="bold"
          variant="study"
          accessibilityLanguage="en"
        />
      </TurnNote>
      <Button
        label={controls.isRoundComplete ? (finishLabel ?? t('games.finish')) : t('common.continue')}
        onPress={controls.advanceTurn}
      />
    </BottomBar>
  );
}
