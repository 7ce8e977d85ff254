import type { DictEntry } from '@mynah/shared';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { findPartnerSpans } from '@/domain/dictionary/findPartnerSpans';
import { createStylesHook, FONTS } from '@/theme';
import { Chip } from '../common';
import { SpanText } from './SpanText';

interface CollocationChipsProps {
  entry: DictEntry;
  collocations: readonly string[];
  style?: StyleProp<ViewStyle>;
}

/** Collocations of `entry`, each with its partner word in bold. */
export function CollocationChips({ entry, collocations, style }: CollocationChipsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.chips, style]}>
      {collocations.map((collocation) => (
        <Chip key={collocation} style={styles.chip}>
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

const useStyles = createStylesHook(({ colors, isDark }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  // In the dark theme a chip's fill is too close to that of a sheet or a card.
  chip: { borderColor: isDark ? colors.border : colors.surface },
  text: { fontFamily: FONTS.regular },
}));
