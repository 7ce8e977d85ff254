import { zip } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, BottomBar, ScrollBody } from '@/components/common';
import { AnswerBar } from '@/components/game/AnswerBar';
import { Hint } from '@/components/game/Hint';
import type { BoardProps } from '@/components/game/RoundView';
import { useTranslateWord } from '@/components/game/useTranslateWord';
import type { GameWord } from '@/domain/games/GameWord';
import { arrangeMeanings, listUsages, type MatchRound } from '@/domain/games/match';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MatchTile, type TileState } from './MatchTile';
import { useStyles } from './styles';

export function MatchBoard({ round, word, controls }: BoardProps<MatchRound>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const translateWord = useTranslateWord();
  const { status, wrongAnswers } = controls.activeTurn;
  const [otherHeadword] = wrongAnswers;
  const isOpen = status === 'open';
  const matchedWords = round.words.filter((_, index) => controls.turns[index]?.status !== 'open');
  const rows = zip(round.words, arrangeMeanings(round, matchedWords));
  const usages = listUsages(word);
  const instruction = t('games.match.instruction', { headword: word.entry.headword });
  useAnnouncement(instruction);

  function getWordState(rowWord: GameWord): TileState {
    if (matchedWords.includes(rowWord)) return 'matched';
    return rowWord === word ? 'selected' : 'idle';
  }

  function getMeaningState(meaningWord: GameWord): TileState {
    if (matchedWords.includes(meaningWord)) return 'matched';
    return isOpen && meaningWord.entry.headword !== otherHeadword ? 'idle' : 'disabled';
  }

  return (
    <>
      <AppText color="textSecondary" style={styles.instruction}>
        {instruction}
      </AppText>
      <ScrollBody hasBottomInset>
        {/* One parent holds every tile, so that a meaning can slide to another row. */}
        <View style={styles.grid}>
          {rows.flatMap(([rowWord, meaningWord], index) => [
            <MatchTile
              key={`word/${rowWord.card.id}`}
              side="word"
              text={rowWord.entry.headword}
              state={getWordState(rowWord)}
              onPress={() => controls.selectTurn(index)}
            />,
            <MatchTile
              key={`meaning/${meaningWord.card.id}`}
              side="meaning"
              text={translateWord(meaningWord) ?? meaningWord.definition}
              isTranslation={translateWord(meaningWord) !== null}
              state={getMeaningState(meaningWord)}
              onPress={() => controls.submitAnswer(meaningWord.entry.headword, meaningWord === word)}
            />,
          ])}
        </View>
      </ScrollBody>
      {!isOpen && <AnswerBar word={word} controls={controls} />}
      {isOpen && otherHeadword !== undefined && (
        <BottomBar isRaised>
          <Hint message={t('games.match.hint', { otherHeadword })} onReveal={controls.revealAnswer}>
            {usages.length > 0 && (
              <AppText>{t('games.match.usageHint', { usages: usages.join(' · ') })}</AppText>
            )}
          </Hint>
        </BottomBar>
      )}
    </>
  );
}
