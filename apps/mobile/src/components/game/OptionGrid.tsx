import type { ReactNode } from 'react';
import { View } from 'react-native';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { createStylesHook, RADII } from '@/theme';
import { AppText, Touchable } from '../common';

const CELL_PADDING = 5;

interface OptionGridProps {
  options: readonly string[];
  /** Shown disabled. */
  wrongAnswers: readonly string[];
  onSelect(option: string): void;
}

/** The English options of a multiple-choice question, two to a row where they fit. */
export function OptionGrid({ options, wrongAnswers, onSelect }: OptionGridProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.options}>
      {options.map((option) => (
        <View key={option} style={styles.cell}>
          <Touchable
            disabled={wrongAnswers.includes(option)}
            onPress={() => onSelect(option)}
            style={styles.option}
          >
            <AppText variant="reading" align="center" accessibilityLanguage="en">
              {curlQuotes(option)}
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // Padding, unlike a gap, lets two cells fill a row exactly, so that the columns align.
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: CELL_PADDING },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 60,
    padding: 10,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderBottomWidth: 4,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
