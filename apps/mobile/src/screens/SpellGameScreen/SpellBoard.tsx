import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, BottomBar, Button, ScrollBody } from '@/components/common';
import { AnswerBar } from '@/components/game/AnswerBar';
import { Hint } from '@/components/game/Hint';
import type { BoardProps } from '@/components/game/RoundView';
import { useWordAudioUrl } from '@/components/game/useWordAudioUrl';
import type { Round } from '@/domain/games/Round';
import { isSpellingCorrect, maskLetters } from '@/domain/games/spell';
import { AudioPrompt } from './AudioPrompt';
import { LetterTiles } from './LetterTiles';
import { SpellingForm } from './SpellingForm';
import { useStyles } from './styles';

/** The definition is always shown: it tells homophones apart, and it is the prompt when there is no sound. */
export function SpellBoard({ word, controls }: BoardProps<Round>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const audioUrl = useWordAudioUrl(word.entry);
  const { headword } = word.entry;
  const { status, wrongAnswers } = controls.activeTurn;
  const [wrongAnswer] = wrongAnswers;
  const isOpen = status === 'open';
  // Without sound, the first letter rules out synonyms.
  const minPrefixLength = wrongAnswers.length + (audioUrl === null ? 1 : 0);
  const visibleText = isOpen ? maskLetters(headword, wrongAnswer ?? '', minPrefixLength) : headword;

  return (
    <>
      <ScrollBody key={word.card.id}>
        <AppText color="textSecondary">
          {t(audioUrl === null ? 'games.spell.silentInstruction' : 'games.spell.instruction')}
        </AppText>
        <View style={styles.prompt}>
          {audioUrl !== null && <AudioPrompt url={audioUrl} />}
          <LetterTiles text={visibleText} />
          <AppText variant={audioUrl === null ? 'reading' : 'body'} align="center" accessibilityLanguage="en">
            {word.definition}
          </AppText>
        </View>
        {isOpen && wrongAnswer === undefined && (
          <Button label={t('games.showAnswer')} variant="text" size="small" onPress={controls.revealAnswer} />
        )}
        {isOpen && wrongAnswer !== undefined && (
          <Hint message={t('games.spell.hint')} onReveal={controls.revealAnswer} />
        )}
      </ScrollBody>
      {isOpen ? (
        <BottomBar isRaised>
          <SpellingForm
            wrongAnswer={wrongAnswer}
            onSubmit={(input) => controls.submitAnswer(input, isSpellingCorrect(input, headword))}
          />
        </BottomBar>
      ) : (
        <AnswerBar word={word} controls={controls} />
      )}
    </>
  );
}
