import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '@/theme';

interface ScreenProps {
  /** Shrinks the screen above the keyboard, which keeps a `BottomBar` visible. */
  avoidsKeyboard?: boolean;
  /** Lets a picture run under the status bar. The screen then applies the top inset itself. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/** The root of a screen: usually a `Header`, a `ScrollBody` and a `BottomBar`. */
export function Screen({ avoidsKeyboard = false, isFullBleed = false, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const style = [styles.screen, { paddingTop: isFullBleed ? 0 : insets.top }];
  if (!avoidsKeyboard) return <View style={style}>{children}</View>;
  return (
    // The keyboard covers the home bar, so the bottom inset is not needed while it is open.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={style}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
