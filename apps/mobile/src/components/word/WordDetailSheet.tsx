import { sliceSpan, type Token, type WordSource } from '@mynah/shared';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/theme';
import { SegmentedControl } from '../common';
import { NameDetail } from './NameDetail';
import { WordDetail } from './WordDetail';

interface WordDetailSheetProps {
  /** The tapped word's lemma, then the phrases that contain it. */
  headwords: readonly string[];
  /** The part of speech of the first headword. */
  pos?: Token['pos'] | null;
  /** The definition of the first headword's sense, if the text names it. */
  def?: string;
  source?: WordSource | null;
}

export function WordDetailSheet({ headwords, pos, def, source }: WordDetailSheetProps): ReactNode {
  const [headword, setHeadword] = useState(headwords[0] ?? '');
  const options = [...new Set(headwords)].map((value) => ({ value, label: value }));
  const selectedPos = headword === headwords[0] ? pos : null;
  const selectedDef = headword === headwords[0] ? def : null;

  // The sheet does not shrink for a shorter entry, which would move the tabs from under the finger.
  const heightRef = useRef(0);
  const [minHeight, setMinHeight] = useState(0);
  const selectHeadword = (nextHeadword: string): void => {
    setMinHeight(heightRef.current);
    setHeadword(nextHeadword);
  };

  return (
    <View
      style={[styles.sheet, { minHeight }]}
      onLayout={({ nativeEvent }) => {
        heightRef.current = nativeEvent.layout.height;
      }}
    >
      {options.length > 1 && (
        <View style={styles.tabs}>
          <SegmentedControl options={options} value={headword} onChange={selectHeadword} />
        </View>
      )}
      {selectedPos === 'name' ? (
        <NameDetail name={source ? sliceSpan(source.sentence, source) : headword} />
      ) : (
        <WordDetail key={headword} headword={headword} pos={selectedPos} def={selectedDef} source={source} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1 },
  tabs: { paddingHorizontal: GUTTER, paddingBottom: 12 },
});
