import type { Sentence } from '@mynah/shared';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, Pressable, StyleSheet, Text, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { Segment } from '@/domain/reading/splitSentences';
import { useSheet } from '@/hooks/useSheet';
import { createStylesHook, DURATIONS_MS, MIN_TARGET_SIZE, RADII, TEXT_STYLES, type Tone } from '@/theme';
import { AppText, Icon } from '../common';
import { useSegmentStyles } from './segmentStyles';
import { WordListSheet } from './WordListSheet';

interface SentenceRowProps {
  sentence: Sentence;
  segments: readonly Segment[];
  isCurrent: boolean;
  /** The colour of the speaker's name. Null hides the name, as within one speaker's turn. */
  speakerTone: Tone | null;
  textScale: number;
  isScreenReaderEnabled: boolean;
  onWordPress(sentence: Sentence, segment: Segment): void;
  /** Null without narration. */
  onPlay: ((sentence: Sentence) => void) | null;
  onLayout(sentenceIndex: number, layout: LayoutRectangle): void;
}

/** One sentence. A tap on a word looks it up; a tap anywhere else plays from the sentence. */
export const SentenceRow = memo(function SentenceRow({
  sentence,
  segments,
  isCurrent,
  speakerTone,
  textScale,
  isScreenReaderEnabled,
  onWordPress,
  onPlay,
  onLayout,
}: SentenceRowProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const styles = useStyles();
  const segmentStyles = useSegmentStyles();
  const { speaker, text } = sentence;
  const { fontSize, lineHeight } = TEXT_STYLES.reading;

  const openWordList = (): void =>
    openSheet(
      <WordListSheet segments={segments} onWordPress={(segment) => onWordPress(sentence, segment)} />,
    );
  const activateRow = onPlay ? () => onPlay(sentence) : openWordList;

  function renderSegment(segment: Segment): ReactNode {
    if (!segment.token && segment.phrases.length === 0) return segment.text;
    return (
      <Text
        key={segment.start}
        onPress={segment.token ? () => onWordPress(sentence, segment) : undefined}
        style={[
          segment.targetPhrase !== null && segmentStyles.targetPhrase,
          segment.isSaved && segmentStyles.saved,
        ]}
      >
        {segment.text}
      </Text>
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={speaker === null ? text : t('reader.spokenBy', { speaker, sentence: text })}
      aria-selected={isCurrent}
      accessibilityLanguage="en"
      accessibilityHint={t(onPlay ? 'reader.playFromHere' : 'reader.lookUp')}
      accessibilityActions={[{ name: 'lookUp', label: t('reader.lookUp') }]}
      onAccessibilityAction={openWordList}
      // Without this, VoiceOver's double tap lands on the word at the centre of the row.
      onAccessibilityTap={activateRow}
      onPress={activateRow}
      onLayout={({ nativeEvent }) => onLayout(sentence.idx, nativeEvent.layout)}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
    >
      {isCurrent && <Animated.View entering={FadeIn.duration(DURATIONS_MS.fast)} style={styles.highlight} />}
      {/* TalkBack would otherwise stop at each word. */}
      <View importantForAccessibility={isScreenReaderEnabled ? 'no-hide-descendants' : 'auto'}>
        {speakerTone && (
          <AppText variant="label" color={speakerTone} style={styles.speaker}>
            {speaker}
          </AppText>
        )}
        <View style={styles.line}>
          <AppText
            variant="reading"
            style={[
              styles.text,
              textScale !== 1 && { fontSize: fontSize * textScale, lineHeight: lineHeight * textScale },
            ]}
          >
            {segments.map(renderSegment)}
          </AppText>
          {onPlay && (
            <View
              style={[styles.playIcon, !isCurrent && styles.idlePlayIcon, { height: lineHeight * textScale }]}
            >
              <Icon
                name={isCurrent ? 'graphic-eq' : 'play-arrow'}
                size={18}
                color={isCurrent ? 'primary' : 'textSecondary'}
              />
            </View>
          )}
        </View>
      </View>
    </Pressable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: MIN_TARGET_SIZE,
    marginHorizontal: 10,
    paddingLeft: 10,
    paddingRight: 6,
    paddingVertical: 7,
    borderRadius: RADII.button,
  },
  pressedRow: { backgroundColor: colors.surface },
  highlight: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.button,
    backgroundColor: colors.primaryContainer,
  },
  speaker: { marginTop: 4 },
  line: { flexDirection: 'row' },
  text: { flex: 1 },
  playIcon: { width: 24, alignItems: 'flex-end', justifyContent: 'center' },
  idlePlayIcon: { opacity: 0.45 },
}));
