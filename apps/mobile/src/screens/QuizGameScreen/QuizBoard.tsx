import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, BottomBar } from '@/components/common';
import { AnswerBar } from '@/components/game/AnswerBar';
import { Hint } from '@/components/game/Hint';
import { OptionGrid } from '@/components/game/OptionGrid';
import { QuestionBody } from '@/components/game/QuestionBody';
import type { BoardProps } from '@/components/game/RoundView';
import { useTranslateWord } from '@/components/game/useTranslateWord';
import type { QuizRound } from '@/domain/games/quiz';
import { QuestionCard } from './QuestionCard';

export function QuizBoard({ round, word, controls }: BoardProps<QuizRound>): ReactNode {
  const { t } = useTranslation();
  const translation = useTranslateWord()(word);
  const { status, wrongAnswers } = controls.activeTurn;
  const isOpen = status === 'open';
  const options = round.questions[controls.activeIndex]?.options ?? [];
  const wrongOption = options.find(({ text }) => wrongAnswers.includes(text));
  const answer = options.find(({ entry }) => entry === word.entry)?.text;

  return (
    <>
      <QuestionBody key={word.card.id} turn={controls.activeTurn}>
        <AppText color="textSecondary">
          {t(word.sentence ? 'games.quiz.instruction' : 'games.quiz.definitionInstruction')}
        </AppText>
        <QuestionCard word={word} isAnswered={!isOpen} />
        {isOpen && (
          <OptionGrid
            options={options.map(({ text }) => text)}
            wrongAnswers={wrongAnswers}
            onSelect={(option) => controls.submitAnswer(option, option === answer)}
          />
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
                ? t('games.quiz.letterHint', { letter: answer?.charAt(0) })
                : t('games.quiz.translationHint', { translation })}
            </AppText>
          </Hint>
        </BottomBar>
      )}
    </>
  );
}
