import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, BottomBar, Touchable } from '@/components/common';
import { AnswerBar } from '@/components/game/AnswerBar';
import { Hint } from '@/components/game/Hint';
import { QuestionBody } from '@/components/game/QuestionBody';
import type { BoardProps } from '@/components/game/RoundView';
import { useTranslateWord } from '@/components/game/useTranslateWord';
import type { QuizRound } from '@/domain/games/quiz';
import { QuestionCard } from './QuestionCard';
import { useStyles } from './styles';

export function QuizBoard({ round, word, controls }: BoardProps<QuizRound>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const translation = useTranslateWord()(word);
  const { status, wrongAnswers } = controls.activeTurn;
  const isOpen = status === 'open';
  const options = round.questions[controls.activeIndex]?.options ?? [];
  const wrongOption = options.find(({ text }) => wrongAnswers.includes(text));
  const letter = options.find(({ entry }) => entry === word.entry)?.text.charAt(0);

  return (
    <>
      <QuestionBody key={word.card.id} turn={controls.activeTurn}>
        <AppText color="textSecondary">
          {t(word.sentence ? 'games.quiz.instruction' : 'games.quiz.definitionInstruction')}
        </AppText>
        <QuestionCard word={word} isAnswered={!isOpen} />
        {isOpen && (
          <View style={styles.options}>
            {options.map((option) => (
              <Touchable
                key={option.entry.headword}
                disabled={option === wrongOption}
                onPress={() => controls.submitAnswer(option.text, option.entry === word.entry)}
                style={styles.option}
              >
                <AppText variant="reading" align="center" accessibilityLanguage="en">
                  {option.text}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </QuestionBody>
      {!isOpen && <AnswerBar word={word} controls={controls} isSentenceOnBoard />}
      {isOpen && wrongOption && (
        <BottomBar isRaised>
          <Hint
            message={t('games.quiz.hint', {
              headword: wrongOption.entry.headword,
              definition: wrongOption.sense.def,
            })}
            onReveal={controls.revealAnswer}
          >
            <AppText variant="bodyStrong">
              {translation === null
                ? t('games.quiz.letterHint', { letter })
                : t('games.quiz.translationHint', { translation })}
            </AppText>
          </Hint>
        </BottomBar>
      )}
    </>
  );
}
