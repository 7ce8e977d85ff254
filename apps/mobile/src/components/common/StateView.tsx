import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { GUTTER, RADII } from '@/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Illustration } from './Illustration';
import type { IllustrationName } from './illustrations';

interface StateViewProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** For use inside a sheet or other scrolling content: a smaller picture, and no scroll view of its own. */
  isInline?: boolean;
}

/** An empty, offline, error, locked or permission state: a picture, one sentence and the next action. */
export function StateView({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  isInline = false,
}: StateViewProps): ReactNode {
  const inlinePictureStyle = useIsShortWindow() ? styles.compactPicture : styles.smallPicture;
  const content = (
    <View style={styles.content}>
      <Illustration name={illustration} style={isInline ? inlinePictureStyle : styles.picture} />
      <View style={styles.texts}>
        <AppText role="heading" variant="section" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
  if (isInline) return content;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: GUTTER, paddingBottom: 48 },
  content: {
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    alignItems: 'center',
    gap: 20,
    paddingVertical: 12,
  },
  picture: { width: 240 },
  smallPicture: { width: 180 },
  compactPicture: { width: 108, borderRadius: RADII.button },
  texts: { alignSelf: 'stretch', gap: 6 },
  actions: { minWidth: 240, maxWidth: '100%', gap: 4 },
});
