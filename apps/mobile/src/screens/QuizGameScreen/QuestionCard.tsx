import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { AppText } from '@/components/common';
import { BLANK, maskFinalArticle } from '@/domain/games/cloze';
import type { GameWord } from '@/domain/games/GameWord';
import { DURATIONS_MS } from '@/theme';
import { useStyles } from './styles';

interface QuestionCardProps {
  word: GameWord;
  isAnswered: boolean;
}

export function QuestionCard({ word, isAnswered }: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { before, answer, after } = word.sentence ?? { before: '', answer: word.entry.headword, after: '' };
  const visibleBefore = isAnswered ? before : maskFinalArticle(before);
  return (
    <Animated.View entering={FadeInRight.duration(DURATIONS_MS.normal)} style={styles.card}>
      <AppText
        align="center"
        accessibilityLanguage="en"
        aria-label={visibleBefore + (isAnswered ? answer : t('games.blank')) + after}
        style={styles.sentence}
      >
        {visibleBefore}
        <Text style={styles.blank}>{isAnswered ? answer : BLANK}</Text>
        {after}
      </AppText>
      <View style={styles.divider} />
      <AppText color="info" align="center" accessibilityLanguage="en">
        {word.definition}
      </AppText>
    </Animated.View>
  );
}
