import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction } from '@/interaction/toast';
import { createStylesHook, MIN_TARGET_SIZE, RADII, SHADOWS } from '@/theme';
import { AppText, Touchable } from '../common';

function ToastNotice({
  text1,
  isVisible,
  hide,
  props,
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  const styles = useStyles();
  const { action } = props;
  // A hidden toast stays mounted off-screen, where a screen reader would still reach it.
  if (!isVisible) return null;
  return (
    <View style={styles.toast}>
      <AppText color="background" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText variant="bodyStrong" color="highlight">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { notice: (params) => <ToastNotice {...params} /> };
/** Keeps the header's back button reachable while a toast is shown. */
const HEADER_CLEARANCE = 56;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const topOffset = useSafeAreaInsets().top + HEADER_CLEARANCE;
  return (
    <View style={styles.host}>
      <Toast config={TOAST_CONFIG} type="notice" topOffset={topOffset} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  // react-native-modal gives the sheet a zIndex of 2.
  host: { position: 'absolute', inset: 0, zIndex: 3, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    maxWidth: '90%',
    paddingHorizontal: 16,
    borderRadius: RADII.button,
    // The dark theme's toast is light, and would merge with a picture beneath it.
    borderWidth: isDark ? 2 : 0,
    borderColor: colors.background,
    backgroundColor: colors.textPrimary,
    boxShadow: SHADOWS.raised,
  },
  message: { flexShrink: 1, paddingVertical: 12 },
  action: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
}));
