import type { Span } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { type AnswerSegment, splitAnswer } from '@/domain/feedback/splitAnswer';
import { createStylesHook, MIN_TARGET_SIZE } from '@/theme';
import { AppText, Touchable } from '../common';

/** How far a mistake's touch target reaches beyond its underline, into the neighbouring words and lines. */
const TARGET_OVERHANG = 8;
const WORD_GAP = 5;

interface UnderlinedAnswerProps {
  input: string;
  errors: readonly Span[];
  onErrorPress(errorIndex: number): void;
}

/**
 * Lays the words out as wrapping views, because nested text has no padding, radius or coloured underline.
 * A screen reader stops only at the mistakes; `AnswerCard` gives it the whole text.
 */
export function UnderlinedAnswer({ input, errors, onErrorPress }: UnderlinedAnswerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  function renderSegment({ text, errorIndex }: AnswerSegment, index: number): ReactNode {
    if (errorIndex === null) {
      return (
        <View key={index} aria-hidden style={styles.word}>
          <AppText variant="reading">{text}</AppText>
        </View>
      );
    }
    return (
      <Touchable
        key={index}
        aria-label={t('feedback.mistake.label', { current: errorIndex + 1, total: errors.length, text })}
        onPress={() => onErrorPress(errorIndex)}
        style={styles.target}
      >
        <View style={styles.mistake}>
          <AppText variant="reading">{text}</AppText>
        </View>
        <View style={styles.underline} />
      </Touchable>
    );
  }

  return (
    <View style={[styles.words, { columnGap: WORD_GAP * fontScale }]}>
      {splitAnswer(input, errors).map((segments, index) => (
        <View key={index} style={styles.group}>
          {segments.map(renderSegment)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  words: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  group: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%', pointerEvents: 'box-none' },
  word: { flexShrink: 1, paddingBottom: 2, pointerEvents: 'none' },
  target: { flexShrink: 1, minWidth: MIN_TARGET_SIZE, margin: -TARGET_OVERHANG, padding: TARGET_OVERHANG },
  mistake: {
    alignItems: 'center',
    paddingHorizontal: 4,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.errorContainer,
  },
  underline: { height: 2, backgroundColor: colors.error },
}));
