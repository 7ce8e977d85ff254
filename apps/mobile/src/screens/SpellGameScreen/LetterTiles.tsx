import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FlipInEasyY } from 'react-native-reanimated';
import { AppText } from '@/components/common';
import { HIDDEN_LETTER } from '@/domain/games/spell';
import { DURATIONS_MS } from '@/theme';
import { useStyles } from './styles';

const STAGGER_MS = 30;
const MAX_FULL_SIZE_LENGTH = 9;

/** One tile for each letter of `text`. A letter flips in when it becomes visible. */
export function LetterTiles({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = [...text].map((letter) => (letter === HIDDEN_LETTER ? t('games.blank') : letter)).join(', ');
  return (
    <View accessible role="img" aria-label={label} style={styles.words}>
      {text.split(' ').map((word, wordIndex) => (
        <View key={wordIndex} style={styles.letters}>
          {[...word].map((letter, index) => (
            <View key={index} style={styles.slot}>
              {letter !== HIDDEN_LETTER && (
                <Animated.View
                  entering={FlipInEasyY.duration(DURATIONS_MS.normal).delay(index * STAGGER_MS)}
                  style={styles.tile}
                >
                  <AppText
                    variant={word.length > MAX_FULL_SIZE_LENGTH ? 'study' : 'studyTitle'}
                    color="imageInk"
                    maxFontSizeMultiplier={1.2}
                  >
                    {letter}
                  </AppText>
                </Animated.View>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
