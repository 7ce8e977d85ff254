import type { Upgrade } from '@mynah/shared';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { findNewWordSpans } from '@/domain/feedback/upgrade';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { SpanText } from '../word/SpanText';

interface UpgradeTextProps {
  upgrade: Upgrade;
  style?: StyleProp<TextStyle>;
}

/** The improved sentence. Its new words look like target phrases, never like corrections. */
export function UpgradeText({ upgrade, style }: UpgradeTextProps): ReactNode {
  return (
    <SpanText
      text={curlQuotes(upgrade.improved)}
      spans={findNewWordSpans(upgrade)}
      emphasis="phrase"
      variant="reading"
      accessibilityLanguage="en"
      style={style}
    />
  );
}
