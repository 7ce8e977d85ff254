import type { DictEntry } from '@mynah/shared';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { findPartnerSpans } from '@/domain/dictionary/findPartnerSpans';
import { FONTS } from '@/theme';
import { Chip } from '../common';
import { SpanText } from './SpanText';

interface CollocationChipsProps {
  entry: DictEntry;
  collocations: readonly string[];
  style?: StyleProp<ViewStyle>;
}

/** Collocations of `entry`, each with its partner word in bold. */
export function CollocationChips({ entry, collocations, style }: CollocationChipsProps): ReactNode {
  return (
    <View style={[styles.chips, style]}>
      {collocations.map((collocation) => (
        <Chip key={collocation}>
          <SpanText
            text={collocation}
            spans={findPartnerSpans(collocation, entry)}
            emphasis="bold"
            variant="chip"
            style={styles.text}
          />
        </Chip>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  text: { fontFamily: FONTS.regular },
});
