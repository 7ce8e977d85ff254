import type { Lesson } from '@mynah/shared';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { findPhraseOccurrence } from '@/domain/reading/findPhraseOccurrence';
import { AppText, Chip } from '../common';
import { useOpenWordDetail } from '../reader/useOpenWordDetail';

interface PhraseChipsProps extends Pick<ComponentProps<typeof Chip>, 'variant' | 'icon'> {
  label: string;
  lesson: Lesson;
  phrases: readonly string[];
  /** Ignores taps, so that no sheet covers a recording in progress. */
  isInert?: boolean;
}

/** Some of a lesson's target phrases. A tap looks one up. */
export function PhraseChips({
  label,
  lesson,
  phrases,
  isInert = false,
  ...chipProps
}: PhraseChipsProps): ReactNode {
  const openWordDetail = useOpenWordDetail(lesson.title);
  if (phrases.length === 0) return null;
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="label" color="textSecondary">
        {label}
      </AppText>
      <View style={[styles.chips, isInert && styles.inert]}>
        {phrases.map((phrase) => (
          <Chip
            key={phrase}
            {...chipProps}
            onPress={() => openWordDetail([phrase], findPhraseOccurrence(lesson.sentences, phrase))}
          >
            {curlQuotes(phrase)}
          </Chip>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  inert: { pointerEvents: 'none' },
});
