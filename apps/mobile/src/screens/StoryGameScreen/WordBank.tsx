import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { AppText, BottomBar, Touchable } from '@/components/common';
import { Hint } from '@/components/game/Hint';
import type { BoardProps } from '@/components/game/RoundView';
import { useTranslateWord } from '@/components/game/useTranslateWord';
import type { StoryRound } from '@/domain/games/story';
import { DURATIONS_MS } from '@/theme';
import { useStyles } from './styles';

/** The words that are still to be placed. They are headwords, so that an ending never reveals a blank. */
export function WordBank({ round, word, controls }: BoardProps<StoryRound>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const translateWord = useTranslateWord();
  const { wrongAnswers } = controls.activeTurn;
  const remainingWords = round.wordBank.filter((bankWord) =>
    round.words.includes(bankWord, controls.activeIndex),
  );

  return (
    <BottomBar isRaised style={styles.bankBar}>
      <ScrollView
        style={styles.bankScroll}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.bankContent}
      >
        {wrongAnswers.length > 0 ? (
          <Hint
            message={t('games.story.hint', { meaning: translateWord(word) ?? word.definition })}
            onReveal={controls.revealAnswer}
          />
        ) : (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('games.story.instruction')}
          </AppText>
        )}
        <View style={styles.bank}>
          {remainingWords.map(({ entry }) => (
            <Animated.View
              key={entry.headword}
              layout={LinearTransition.duration(DURATIONS_MS.normal)}
              style={styles.bankCell}
            >
              <Touchable
                disabled={wrongAnswers.includes(entry.headword)}
                onPress={() => controls.submitAnswer(entry.headword, entry === word.entry)}
                style={styles.bankWord}
              >
                <AppText variant="study" accessibilityLanguage="en" style={styles.bankText}>
                  {entry.headword}
                </AppText>
              </Touchable>
            </Animated.View>
          ))}
        </View>
      </ScrollView>
    </BottomBar>
  );
}
