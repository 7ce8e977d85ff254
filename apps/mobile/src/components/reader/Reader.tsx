import type { Sentence, Token } from '@mynah/shared';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Reading } from '@/domain/reading/Reading';
import { getSentenceStartMs } from '@/domain/reading/sentenceTiming';
import type { Segment } from '@/domain/reading/splitSentences';
import { useReadingPlayback } from '@/hooks/usePlayback';
import { useRuntime } from '@/hooks/useRuntime';
import { isPlaybackActive } from '@/stores/playback/playbackState';
import { GUTTER, MIN_TARGET_SIZE, SHADOWS, type Tone } from '@/theme';
import { Button } from '../common';
import { SentenceRow } from './SentenceRow';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';
import { useOpenWordDetail } from './useOpenWordDetail';
import { useSegments } from './useSegments';
import { useSentenceScroll } from './useSentenceScroll';
import { useWakeLock } from './useWakeLock';

const BACK_BUTTON_MARGIN = 12;

interface ReaderProps {
  reading: Reading;
  /** `header` and `footer` scroll with the text. They span the full width, and apply their own gutters. */
  header: ReactNode;
  footer: ReactNode;
  /** The height of a bar that overlays the top. The current sentence is kept below it. */
  topInset?: number;
  /** Replaces Word Detail for a word within one of the reading's own phrases. */
  onPhrasePress?(phrase: string, sentence: Sentence, token: Token): void;
  /** Called once, when the learner has scrolled or listened to the last sentence. */
  onReachEnd?(): void;
  onScrollOffsetChange?(offset: number): void;
}

/** Returns the colour of the name above a sentence that starts a speaker's turn, and null for any other. */
function getSpeakerTone(sentences: readonly Sentence[], { idx, speaker }: Sentence): Tone | null {
  if (speaker === null || speaker === sentences[idx - 1]?.speaker) return null;
  return speaker === sentences.find((sentence) => sentence.speaker !== null)?.speaker ? 'info' : 'accent';
}

/** The scrolling text of a lesson or a Daily Read, in step with its narration. */
export function Reader(props: ReaderProps): ReactNode {
  return <ReaderBody key={props.reading.id} {...props} />;
}

function ReaderBody({
  reading,
  header,
  footer,
  topInset = 0,
  onPhrasePress,
  onReachEnd,
  onScrollOffsetChange,
}: ReaderProps): ReactNode {
  const { t } = useTranslation();
  const { playbackStore, preferenceStore } = useRuntime();
  const { sentences } = reading;
  const segments = useSegments(sentences);
  const textScale = useStore(preferenceStore, (preferences) => preferences.readingTextScale);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const openWordDetail = useOpenWordDetail(reading.title);

  const isPlaying = useReadingPlayback(reading, ({ status }) => isPlaybackActive(status));
  const currentIndex = useReadingPlayback(reading, ({ status, positionMs, sentenceIndex }) =>
    isPlaybackActive(status) || (status !== 'ended' && positionMs > 0) ? sentenceIndex : null,
  );
  const scrollRef = useRef<ScrollView>(null);
  const sentenceScroll = useSentenceScroll(scrollRef, currentIndex, topInset);
  const [backButtonHeight, setBackButtonHeight] = useState(MIN_TARGET_SIZE);
  // A learner who reads along does not touch the screen.
  useWakeLock(isPlaying);

  const lastIndex = sentences.length - 1;
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  if (isPlaying && currentIndex === lastIndex && !hasReachedEnd) setHasReachedEnd(true);
  const reportEnd = useEffectEvent(() => onReachEnd?.());
  useEffect(() => {
    if (hasReachedEnd) reportEnd();
  }, [hasReachedEnd]);

  function handleScroll(offset: number): void {
    sentenceScroll.handleScroll(offset);
    onScrollOffsetChange?.(offset);
    if (sentenceScroll.hasReachedRow(lastIndex, offset)) setHasReachedEnd(true);
  }

  const handleWordPress = useCallback(
    (sentence: Sentence, { token, targetPhrase, phrases }: Segment) => {
      if (!token) return;
      if (targetPhrase === null || !onPhrasePress) {
        openWordDetail([token.lemma, ...phrases], { ...token, sentence });
        return;
      }
      playbackStore.pauseAll();
      onPhrasePress(targetPhrase, sentence, token);
    },
    [onPhrasePress, openWordDetail, playbackStore],
  );
  const playFromSentence = useCallback(
    ({ idx }: Sentence) => playbackStore.playReading(reading, getSentenceStartMs(reading.sentences, idx)),
    [playbackStore, reading],
  );

  return (
    <View style={styles.reader}>
      <ScrollView
        ref={scrollRef}
        testID="reader"
        // The padding lets the footer scroll clear of the floating button.
        contentContainerStyle={{ paddingBottom: backButtonHeight + 2 * BACK_BUTTON_MARGIN }}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => sentenceScroll.setViewportHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
        onScrollBeginDrag={sentenceScroll.stopFollowing}
      >
        {header}
        {sentences.map((sentence, index) => (
          <SentenceRow
            key={index}
            sentence={sentence}
            segments={segments[index] ?? []}
            isCurrent={index === currentIndex}
            speakerTone={getSpeakerTone(sentences, sentence)}
            textScale={textScale}
            isScreenReaderEnabled={isScreenReaderEnabled}
            onWordPress={handleWordPress}
            onPlay={reading.audioUrl === null ? null : playFromSentence}
            onLayout={sentenceScroll.setRowLayout}
          />
        ))}
        {footer}
      </ScrollView>
      {isPlaying && !sentenceScroll.isFollowing && (
        <Button
          label={t('reader.backToSentence')}
          icon="my-location"
          size="small"
          onPress={sentenceScroll.startFollowing}
          onLayout={({ nativeEvent }) => setBackButtonHeight(nativeEvent.layout.height)}
          style={styles.backButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reader: { flex: 1 },
  backButton: {
    position: 'absolute',
    bottom: BACK_BUTTON_MARGIN,
    alignSelf: 'center',
    marginHorizontal: GUTTER,
    boxShadow: SHADOWS.raised,
  },
});
