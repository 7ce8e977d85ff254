import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../common';

interface LabelledBlockProps {
  label: string;
  children: ReactNode;
}

export function LabelledBlock({ label, children }: LabelledBlockProps): ReactNode {
  return (
    <View style={{ gap: 8 }}>
      <AppText role="heading" variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}
