import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Illustration } from '@/components/common';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { useStyles } from './styles';

export function StoryHeading({ title }: { title: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Illustration name="story" style={styles.picture} />
      <AppText role="heading" variant="studyTitle" accessibilityLanguage="en" style={styles.title}>
        {curlQuotes(title)}
      </AppText>
    </View>
  );
}
