import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/theme';

interface ScrollBodyProps extends ScrollViewProps {
  /** Set when no tab bar or `BottomBar` lies below, so that the content clears the home bar. */
  hasBottomInset?: boolean;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling content, inside the gutters, with 16 points between children. */
export function ScrollBody({
  hasBottomInset = false,
  contentContainerStyle,
  ...props
}: ScrollBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = GUTTER + (hasBottomInset ? insets.bottom : 0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16, paddingHorizontal: GUTTER, paddingTop: 4 },
});
