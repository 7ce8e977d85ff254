import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, BottomBar } from '@/components/common';
import { AnswerBar } from '@/components/game/AnswerBar';
import { Hint } from '@/components/game/Hint';
import { QuestionBody } from '@/components/game/QuestionBody';
import type { BoardProps } from '@/components/game/RoundView';
import { useTranslateWord } from '@/components/game/useTranslateWord';
import { CollocationChips } from '@/components/word/CollocationChips';
import { LabelledBlock } from '@/components/word/LabelledBlock';
import { joinCloze } from '@/domain/games/cloze';
import type { CollocationRound } from '@/domain/games/collocation';
import { PairPieces } from './PairPieces';
import { PartnerOption } from './PartnerOption';
import { useStyles } from './styles';

export function CollocationBoard({ round, word, controls }: BoardProps<CollocationRound>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const translateWord = useTranslateWord();
  const { status, wrongAnswers } = controls.activeTurn;
  const isOpen = status === 'open';
  const question = round.questions[controls.activeIndex];
  if (!question) return null;
  const wrongOption = question.options.find(({ cloze }) => wrongAnswers.includes(joinCloze(cloze)));
  const hintKind = wrongOption?.kind === 'confused' ? 'confused' : 'unrelated';

  return (
    <>
      <QuestionBody key={`${word.card.id}/${isOpen}`} turn={controls.activeTurn}>
        <AppText color="textSecondary">
          {t('games.collocation.instruction', { headword: word.entry.headword })}
        </AppText>
        <View style={styles.prompt}>
          <PairPieces collocation={question.collocation} isJoined={!isOpen} />
          <AppText align="center">{translateWord(word) ?? word.definition}</AppText>
        </View>
        {isOpen ? (
          <View style={styles.options}>
            {question.options.map((option) => (
              <PartnerOption
                key={joinCloze(option.cloze)}
                cloze={option.cloze}
                isDisabled={option === wrongOption}
                onPress={() => controls.submitAnswer(joinCloze(option.cloze), option.kind === 'correct')}
              />
            ))}
          </View>
        ) : (
          <LabelledBlock label={t('dictionary.entry.collocations')}>
            <CollocationChips entry={word.entry} collocations={word.sense.collocations} />
          </LabelledBlock>
        )}
      </QuestionBody>
      {!isOpen && <AnswerBar word={word} controls={controls} />}
      {isOpen && wrongOption && (
        <BottomBar isRaised>
          <Hint
            message={t(`games.collocation.hints.${hintKind}`, { pair: joinCloze(wrongOption.cloze) })}
            onReveal={controls.revealAnswer}
          />
        </BottomBar>
      )}
    </>
  );
}
