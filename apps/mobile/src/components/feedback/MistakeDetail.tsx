import { type FeedbackError, sliceSpan } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import type { MistakeDraft } from '@/domain/review/createCard';
import { findMistakeSpans } from '@/domain/review/findMistakeSpans';
import { FONTS } from '@/theme';
import { ClipButton } from '../audio/ClipButton';
import { AppText, Icon, Notice } from '../common';
import { SpanText } from '../word/SpanText';

interface MistakeDetailProps {
  input: string;
  error: FeedbackError;
  /** The error's card, whose corrected text is shown under the change. */
  draft: MistakeDraft;
}

/** Teaches one mistake: the change, why, a memory tip and a correct example. Its parent spaces the parts. */
export function MistakeDetail({ input, error, draft }: MistakeDetailProps): ReactNode {
  const { t } = useTranslation();
  const wrong = sliceSpan(input, error);
  return (
    <>
      <View style={styles.heading}>
        <View
          accessible
          role="heading"
          aria-label={t('feedback.mistake.change', { wrong, correct: error.suggestion })}
          style={styles.change}
        >
          <AppText variant="prompt" color="error" style={styles.wrong}>
            {wrong}
          </AppText>
          <Icon name="arrow-forward" size={20} color="textSecondary" />
          <AppText variant="prompt" color="success" style={styles.correct}>
            {error.suggestion}
          </AppText>
        </View>
        {draft.correct !== error.suggestion && (
          <SpanText
            text={draft.correct}
            spans={[findMistakeSpans(draft).correctSpan]}
            emphasis="correction"
            variant="study"
            color="textSecondary"
            accessibilityLanguage="en"
          />
        )}
      </View>
      <AppText>{error.explanation}</AppText>
      {error.tip !== '' && <Notice icon="lightbulb" message={error.tip} />}
      <View style={styles.example}>
        <View style={styles.exampleTexts}>
          <AppText variant="label" color="textSecondary">
            {t('feedback.mistake.example')}
          </AppText>
          <AppText variant="study" accessibilityLanguage="en">
            {curlQuotes(error.example)}
          </AppText>
        </View>
        <ClipButton clip={{ url: error.exampleAudioUrl }} label={t('feedback.mistake.playExample')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4 },
  change: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  wrong: { flexShrink: 1, fontFamily: FONTS.serif, textDecorationLine: 'line-through' },
  correct: { flexShrink: 1 },
  example: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  exampleTexts: { flex: 1, gap: 4 },
});
