import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { SheetContext, type SheetControls } from '@/hooks/useSheet';
import { createStylesHook, DURATIONS_MS, MIN_TARGET_SIZE } from '@/theme';
import { Touchable } from '../common';
import { SheetFrame } from './SheetFrame';
import { ToastHost } from './ToastHost';

interface SheetState {
  /** Kept after closing, for the closing animation. */
  content: ReactNode;
  /** The React key of `content`: each opening starts with fresh component state. */
  openCount: number;
  isOpen: boolean;
}

/**
 * The app's only sheet. It is drawn in the app's own view tree (`coverScreen={false}`): a native modal would
 * hide toasts, and iOS drops a share sheet or picker that is presented while one is closing.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const durationMs = useReducedMotion() ? 1 : DURATIONS_MS.normal;
  const [sheet, setSheet] = useState<SheetState>({ content: null, openCount: 0, isOpen: false });
  const controls = useMemo<SheetControls>(
    () => ({
      openSheet(content) {
        Keyboard.dismiss();
        setSheet(({ openCount }) => ({ content, openCount: openCount + 1, isOpen: true }));
      },
      closeSheet: () => setSheet((state) => ({ ...state, isOpen: false })),
    }),
    [],
  );
  useHardwareBack(sheet.isOpen, controls.closeSheet);

  return (
    <SheetContext value={controls}>
      {/* If it were collapsable, each change of `aria-hidden` would detach and reattach every native screen. */}
      <View collapsable={false} aria-hidden={sheet.isOpen} style={styles.fill}>
        {children}
      </View>
      <Modal
        isVisible={sheet.isOpen}
        coverScreen={false}
        // The default backdrop is a control without a name, which a screen reader stops on.
        customBackdrop={<View style={styles.backdrop} />}
        backdropOpacity={0.45}
        animationInTiming={durationMs}
        animationOutTiming={durationMs}
        backdropTransitionInTiming={durationMs}
        backdropTransitionOutTiming={durationMs}
        useNativeDriver
        useNativeDriverForBackdrop
        style={styles.modal}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          aria-hidden={!sheet.isOpen}
          style={[styles.fill, !sheet.isOpen && styles.closing]}
        >
          <Touchable
            aria-label={t('common.close')}
            onPress={controls.closeSheet}
            style={[styles.fill, { minHeight: insets.top + MIN_TARGET_SIZE }]}
          />
          <SheetFrame key={sheet.openCount} onClose={controls.closeSheet}>
            {sheet.content}
          </SheetFrame>
        </KeyboardAvoidingView>
      </Modal>
      <ToastHost />
    </SheetContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  modal: { margin: 0 },
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  closing: { pointerEvents: 'none' },
}));
