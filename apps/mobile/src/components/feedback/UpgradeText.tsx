import type { Upgrade } from '@mynah/shared';
import type { ReactNode } from 'react';
import { type StyleProp, Text, type TextStyle } from 'react-native';
import { splitUpgrade } from '@/domain/feedback/upgrade';
import { AppText } from '../common';
import { useSegmentStyles } from '../reader/segmentStyles';

/** The improved sentence. Its new words look like target phrases, never like corrections. */
export function UpgradeText({
  upgrade,
  style,
}: {
  upgrade: Upgrade;
  style?: StyleProp<TextStyle>;
}): ReactNode {
  const segmentStyles = useSegmentStyles();
  return (
    <AppText variant="reading" accessibilityLanguage="en" style={style}>
      {splitUpgrade(upgrade).map(({ text, isNew }, index) => (
        <Text key={index} style={isNew && segmentStyles.targetPhrase}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}
