import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  BottomBar,
  Button,
  Header,
  Notice,
  Panel,
  Screen,
  ScrollBody,
  StepBar,
} from '@/components/common';
import { SentenceAudioButton } from '@/components/dailyRead/SentenceAudioButton';
import { MarkedSentence } from '@/components/reader/MarkedSentence';
import { isolatePhrase } from '@/domain/dailyRead/keyPhrases';
import { createClozeText, isQuestionOpen, type RecapQuestion } from '@/domain/dailyRead/recap';
import { OptionButton } from './OptionButton';
import { styles } from './styles';
import type { RecapState } from './useRecap';

interface QuestionViewProps {
  recap: RecapState;
  question: RecapQuestion;
}

/** Another option may also be good English, so the feedback says only what the article used. */
function ChoiceFeedback({ recap, question: { phrase } }: QuestionViewProps): ReactNode {
  const { t } = useTranslation();
  const meaning = recap.findEntry(phrase)?.senses[0].def;
  switch (recap.getStatus(phrase)) {
    case 'unanswered':
      return null;
    case 'hinted':
      return (
        <Notice
          icon="lightbulb"
          message={meaning ? t('daily.recap.hint', { meaning }) : t('daily.recap.tryAgain')}
        />
      );
    case 'revealed':
      return <Notice icon="auto-stories" tone="primary" message={t('daily.recap.answer', { phrase })} />;
    default:
      return <Notice icon="check-circle" tone="success" message={t('daily.recap.correct')} />;
  }
}

export function QuestionView({ recap, question }: QuestionViewProps): ReactNode {
  const { t } = useTranslation();
  const { questions, questionIndex } = recap;
  const { phrase, article, options } = question;
  const isOpen = isQuestionOpen(recap.getStatus(phrase));

  return (
    <Screen>
      <Header title={t('daily.recap.title')} dismissal="close">
        <Button
          label={t('daily.recap.skip')}
          variant="text"
          size="small"
          onPress={recap.showResult}
          style={styles.headerButton}
        />
      </Header>
      <StepBar
        steps={questions.map((_, index) => index <= questionIndex)}
        label={t('common.position', { current: questionIndex + 1, total: questions.length })}
        style={styles.progress}
      />
      <ScrollBody key={phrase} contentContainerStyle={styles.questionBody}>
        <AppText role="heading" variant="section">
          {t('daily.recap.prompt')}
        </AppText>
        <Panel style={styles.sentence}>
          <View style={styles.source}>
            <AppText variant="caption" color="textSecondary" style={styles.sourceText}>
              {`${t('daily.day', { day: article.dayIdx })} · ${article.title}`}
            </AppText>
            {!isOpen && <SentenceAudioButton occurrence={question} />}
          </View>
          {isOpen ? (
            <AppText variant="reading" accessibilityLanguage="en">
              {createClozeText(question)}
            </AppText>
          ) : (
            <MarkedSentence sentence={isolatePhrase(question)} />
          )}
        </Panel>
        <View style={styles.options}>
          {options.map((option) => (
            <OptionButton
              key={option}
              text={option}
              isAnswer={!isOpen && option === phrase}
              disabled={isOpen ? recap.listChoices(phrase).includes(option) : option !== phrase}
              onPress={() => recap.chooseOption(phrase, option)}
            />
          ))}
        </View>
      </ScrollBody>
      <BottomBar>
        <ChoiceFeedback recap={recap} question={question} />
        {!isOpen && <Button label={t('common.continue')} onPress={recap.showNextQuestion} />}
      </BottomBar>
    </Screen>
  );
}
