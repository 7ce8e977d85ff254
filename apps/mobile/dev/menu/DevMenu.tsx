import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, IconButton, TabHeader } from '@/components/common';
import { GUTTER } from '@/theme';
import { LIGHT_COLORS } from '@/theme/colors';
import { devSettings } from '../devSettings';
import { TOP_INSET } from '../topInset';
import { ApiSection } from './ApiSection';
import { PhoneSection } from './PhoneSection';
import type { SectionProps } from './SectionProps';
import { StoreSection } from './StoreSection';

/** A handle on the right edge that opens the development switches. */
export function DevMenu({ services, onRelaunch }: SectionProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isHidden = useStore(devSettings, (settings) => settings.isMenuHidden);

  /** Closes the menu too, which would hide the result. */
  function relaunchApp(): void {
    setIsOpen(false);
    onRelaunch();
  }

  if (isHidden) return null;
  if (!isOpen) {
    return (
      <Pressable role="button" aria-label="Dev menu" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Icon name="build" size={12} color="onImage" />
      </Pressable>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.menu]}>
      <TabHeader title="Dev menu" subtitle="Not part of a release build">
        <IconButton icon="close" label="Close dev menu" variant="neutral" onPress={() => setIsOpen(false)} />
      </TabHeader>
      <ScrollView contentContainerStyle={styles.sections}>
        <PhoneSection services={services} onRelaunch={relaunchApp} />
        <StoreSection services={services} onRelaunch={relaunchApp} />
        <ApiSection services={services} onRelaunch={relaunchApp} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 18,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: LIGHT_COLORS.textSecondary,
    opacity: 0.4,
  },
  menu: { paddingTop: TOP_INSET, backgroundColor: LIGHT_COLORS.background },
  sections: { gap: 20, paddingHorizontal: GUTTER, paddingBottom: 64 },
});
