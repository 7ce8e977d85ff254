import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Game } from '@/domain/games/GameRound';
import type { GameWord } from '@/domain/games/GameWord';
import type { Round } from '@/domain/games/Round';
import { useOpenWord } from '@/hooks/useOpenWord';
import { type TurnControls, useTurns } from '@/hooks/useTurns';
import { GUTTER } from '@/theme';
import { BottomBar, Button, ScrollBody, SectionHeader, StateView, StepBar } from '../common';
import { ActionRow } from '../word/ActionRow';
import { WordSummary } from '../word/WordSummary';
import { WordAudioButton } from './WordAudioButton';

export interface BoardProps<R extends Round> {
  round: R;
  /** The word of the active turn. */
  word: GameWord;
  controls: TurnControls;
}

export interface GameViews<R extends Round> {
  game: Game;
  Board: ComponentType<BoardProps<R>>;
  /** Replaces the picture and the title above the practised words. */
  Ending?: ComponentType<{ round: R }>;
}

interface RoundViewProps<R extends Round> extends GameViews<R> {
  round: R;
  onPlayAgain(): void;
}

/** The board while a turn is active, and then the words practised. */
export function RoundView<R extends Round>({
  game,
  Board,
  Ending,
  round,
  onPlayAgain,
}: RoundViewProps<R>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openWord = useOpenWord();
  const controls = useTurns(game, round);
  const word = round.words[controls.activeIndex];

  if (word) {
    const answeredCount = controls.turns.filter(({ status }) => status !== 'open').length;
    return (
      <>
        <StepBar
          steps={round.words.map((_, index) => index < answeredCount)}
          label={t('common.position', { current: answeredCount, total: round.words.length })}
          style={styles.progress}
        />
        <Board round={round} word={word} controls={controls} />
      </>
    );
  }
  return (
    <>
      <ScrollBody>
        {Ending ? (
          <Ending round={round} />
        ) : (
          <StateView
            isInline
            illustration={game}
            title={t('games.ending.title')}
            message={t('games.ending.message')}
          />
        )}
        <View>
          <SectionHeader title={t('games.ending.words')} />
          {round.words.map(({ entry, sense }) => (
            <ActionRow
              key={entry.headword}
              onPress={() => openWord(entry.headword)}
              action={<WordAudioButton entry={entry} />}
            >
              <WordSummary headword={entry.headword} sense={sense} />
            </ActionRow>
          ))}
        </View>
      </ScrollBody>
      <BottomBar isRaised style={styles.actions}>
        <Button label={t('common.done')} variant="tonal" onPress={navigation.goBack} style={styles.action} />
        <Button
          label={t(round.story ? 'games.story.newStory' : 'games.ending.playAgain')}
          onPress={onPlayAgain}
          style={styles.action}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: GUTTER, marginBottom: 12 },
  actions: { flexDirection: 'row', gap: 10 },
  action: { flex: 1 },
});
