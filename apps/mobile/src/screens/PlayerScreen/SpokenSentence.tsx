import type { Sentence } from '@mynah/shared';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/common';
import { MarkedSentence } from '@/components/reader/MarkedSentence';
import type { Reading } from '@/domain/reading/Reading';
import { useReadingPlayback } from '@/hooks/usePlayback';
import { styles } from './styles';

interface SpokenSentenceProps {
  reading: Reading;
  isLarge: boolean;
}

function renderSentence(sentence: Sentence, isLarge: boolean): ReactNode {
  return (
    <>
      {sentence.speaker !== null && (
        <AppText variant="label" color="textSecondary">
          {sentence.speaker}
        </AppText>
      )}
      <MarkedSentence sentence={sentence} style={isLarge && styles.largeSentence} />
    </>
  );
}

/** The sentence being spoken. It lies over an invisible copy of the longest one, so the layout never jumps. */
export function SpokenSentence({ reading, isLarge }: SpokenSentenceProps): ReactNode {
  const sentence = useReadingPlayback(reading, ({ sentenceIndex }) => reading.sentences[sentenceIndex]);
  if (!sentence) return null;
  const longestSentence = reading.sentences.reduce((longest, candidate) =>
    candidate.text.length > longest.text.length ? candidate : longest,
  );
  return (
    // The key returns the scroll position to the top for each sentence.
    <ScrollView
      key={sentence.idx}
      nestedScrollEnabled
      alwaysBounceVertical={false}
      style={styles.sentenceArea}
      contentContainerStyle={styles.sentenceStack}
    >
      <View aria-hidden style={styles.longestSentence}>
        {renderSentence(longestSentence, isLarge)}
      </View>
      <View style={styles.currentSentence}>{renderSentence(sentence, isLarge)}</View>
    </ScrollView>
  );
}
