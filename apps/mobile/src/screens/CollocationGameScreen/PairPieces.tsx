import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn, FadeInLeft, FadeInRight } from 'react-native-reanimated';
import { AppText } from '@/components/common';
import { type Cloze, joinCloze } from '@/domain/games/cloze';
import { DURATIONS_MS, useTheme } from '@/theme';
import { useStyles } from './styles';

const PIECES = [
  { part: 'before', animation: FadeInLeft, background: 'card', foreground: 'textPrimary' },
  { part: 'answer', animation: FadeIn, background: 'saffron', foreground: 'imageInk' },
  { part: 'after', animation: FadeInRight, background: 'card', foreground: 'textPrimary' },
] as const;

interface PairPiecesProps {
  collocation: Cloze;
  isJoined: boolean;
}

/** The word as a jigsaw piece. Once joined, its partners slide in from their sides. */
export function PairPieces({ collocation, isJoined }: PairPiecesProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const pieces = PIECES.filter(({ part }) => (isJoined ? collocation[part] !== '' : part === 'answer'));
  return (
    <View
      accessible
      accessibilityLanguage="en"
      aria-label={isJoined ? joinCloze(collocation) : collocation.answer}
      style={styles.pieces}
    >
      {pieces.map(({ part, animation, background, foreground }, index) => (
        <Animated.View
          key={part}
          entering={animation.duration(DURATIONS_MS.normal)}
          style={[styles.piece, { backgroundColor: colors[background], zIndex: pieces.length - index }]}
        >
          <AppText variant="studyTitle" color={foreground} align="center" maxFontSizeMultiplier={1.3}>
            {collocation[part].trim()}
          </AppText>
          {(!isJoined || index < pieces.length - 1) && (
            <View style={[styles.connector, { backgroundColor: colors[background] }]} />
          )}
        </Animated.View>
      ))}
    </View>
  );
}
