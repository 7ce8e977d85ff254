import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII } from '@/theme';
import { BottomBar } from '../common';

/** The raised bar that holds a screen's recorder. */
export function Dock({ children }: { children: ReactNode }): ReactNode {
  return (
    <BottomBar isRaised style={styles.dock}>
      {children}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  dock: { paddingTop: 16, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
});
