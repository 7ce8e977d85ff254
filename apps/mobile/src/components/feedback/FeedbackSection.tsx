import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../common';

export function FeedbackSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={{ gap: 8 }}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {children}
    </View>
  );
}
