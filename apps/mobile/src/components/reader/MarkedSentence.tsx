import type { Sentence } from '@mynah/shared';
import type { ComponentProps, ReactNode } from 'react';
import { Text } from 'react-native';
import { splitSentences } from '@/domain/reading/splitSentences';
import { AppText } from '../common';
import { useSegmentStyles } from './segmentStyles';

interface MarkedSentenceProps extends Pick<ComponentProps<typeof AppText>, 'variant' | 'style'> {
  sentence: Sentence;
}

/** A sentence with its target phrases marked. Nothing in it is tappable. */
export function MarkedSentence({ sentence, variant = 'reading', style }: MarkedSentenceProps): ReactNode {
  const segmentStyles = useSegmentStyles();
  const segments = splitSentences([sentence]).flat();
  return (
    <AppText variant={variant} accessibilityLanguage="en" style={style}>
      {segments.map(({ start, text, targetPhrase }) =>
        targetPhrase === null ? (
          text
        ) : (
          <Text key={start} style={segmentStyles.targetPhrase}>
            {text}
          </Text>
        ),
      )}
    </AppText>
  );
}
