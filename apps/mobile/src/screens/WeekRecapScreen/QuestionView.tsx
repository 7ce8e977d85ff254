import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, BottomBar, Button, Header, Panel, Screen, StepBar } from '@/components/common';
import { SentenceAudioButton } from '@/components/dailyRead/SentenceAudioButton';
import { Hint } from '@/components/game/Hint';
import { OptionGrid } from '@/components/game/OptionGrid';
import { QuestionBody } from '@/components/game/QuestionBody';
import { TurnNote } from '@/components/game/TurnNote';
import { MarkedSentence } from '@/components/reader/MarkedSentence';
import { SenseBody } from '@/components/word/SenseBody';
import { isolatePhrase } from '@/domain/dailyRead/keyPhrases';
import { createClozeText, type RecapQuestion } from '@/domain/dailyRead/recap';
import { BLANK } from '@/domain/games/cloze';
import { styles } from './styles';
import type { RecapState } from './useRecap';

interface QuestionViewProps {
  recap: RecapState;
  question: RecapQuestion;
}

function FeedbackBar({ recap, question }: QuestionViewProps): ReactNode {
  const { t } = useTranslation();
  const { phrase, sentence } = question;
  const { status } = recap.getTurn(phrase);
  const sense = recap.findEntry(phrase)?.senses[0];
  // `sense.example` would reveal the answer.
  const meaning = sense && <SenseBody sense={{ ...sense, example: null }} />;

  if (status === 'open') {
    return (
      <BottomBar isRaised>
        {/* Another option may also be good English, so the hint does not call it wrong. */}
        <Hint message={t('daily.recap.hint')} onReveal={() => recap.revealAnswer(phrase)}>
          {meaning}
        </Hint>
      </BottomBar>
    );
  }
  return (
    <BottomBar isRaised>
      <TurnNote
        status={status}
        announcement={sentence.text}
        action={<SentenceAudioButton occurrence={question} variant="text" />}
      >
        {meaning ?? <AppText variant="study">{phrase}</AppText>}
      </TurnNote>
      <Button label={t('common.continue')} onPress={recap.showNextQuestion} />
    </BottomBar>
  );
}

export function QuestionView({ recap, question }: QuestionViewProps): ReactNode {
  const { t } = useTranslation();
  const { questions, questionIndex } = recap;
  const { phrase, article, options } = question;
  const turn = recap.getTurn(phrase);
  const { status, wrongAnswers } = turn;
  const isOpen = status === 'open';
  const hasFeedback = !isOpen || wrongAnswers.length > 0;

  return (
    <Screen>
      <Header title={t('daily.recap.title')} dismissal="close">
        <Button
          label={t('daily.recap.finish')}
          variant="text"
          size="small"
          onPress={recap.showResult}
          style={styles.headerButton}
        />
      </Header>
      <StepBar
        steps={questions.map((item) => recap.getTurn(item.phrase).status !== 'open')}
        label={t('common.position', { current: questionIndex + 1, total: questions.length })}
        style={styles.progress}
      />
      <QuestionBody key={phrase} turn={turn}>
        <AppText role="heading" color="textSecondary">
          {t('daily.recap.prompt')}
        </AppText>
        <Panel tone="primary" style={styles.card}>
          {isOpen ? (
            <AppText
              aria-label={createClozeText(question, t('games.blank'))}
              accessibilityLanguage="en"
              style={styles.sentence}
            >
              {createClozeText(question, BLANK)}
            </AppText>
          ) : (
            <MarkedSentence sentence={isolatePhrase(question)} style={styles.sentence} />
          )}
          <AppText variant="label" color="primary" align="center">
            {`${t('daily.day', { day: article.dayIdx })} · ${article.title}`}
          </AppText>
        </Panel>
        {isOpen && (
          <OptionGrid
            options={options}
            wrongAnswers={wrongAnswers}
            onSelect={(option) => recap.submitAnswer(phrase, option)}
          />
        )}
      </QuestionBody>
      {hasFeedback && <FeedbackBar recap={recap} question={question} />}
    </Screen>
  );
}
