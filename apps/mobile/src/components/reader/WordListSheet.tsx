import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Segment } from '@/domain/reading/splitSentences';
import { Chip } from '../common';
import { SheetContent } from '../overlay/SheetContent';

interface WordListSheetProps {
  segments: readonly Segment[];
  onWordPress(segment: Segment): void;
}

/** A sentence's words as separate buttons. A screen reader's look-up action opens it. */
export function WordListSheet({ segments, onWordPress }: WordListSheetProps): ReactNode {
  const { t } = useTranslation();
  const words = segments.filter((segment) => segment.token);
  return (
    <SheetContent title={t('reader.lookUp')}>
      <View style={styles.words}>
        {words.map((word) => (
          <Chip
            key={word.start}
            variant={word.isSaved ? 'accent' : 'neutral'}
            icon={word.isSaved ? 'bookmark' : undefined}
            aria-label={word.isSaved ? t('reader.savedWord', { word: word.text }) : word.text}
            onPress={() => onWordPress(word)}
          >
            {word.text}
          </Chip>
        ))}
      </View>
    </SheetContent>
  );
}

const styles = StyleSheet.create({ words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 } });
