import type { Upgrade } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShadowing } from '@/hooks/useShadowing';
import { useSheet } from '@/hooks/useSheet';
import { BUTTON_HEIGHT } from '@/theme';
import { IconButton } from '../common';
import { SheetContent } from '../overlay/SheetContent';
import { RecorderControls } from '../recording/RecorderControls';
import { ShadowingTracks } from '../recording/ShadowingTracks';
import { UpgradeText } from './UpgradeText';

/** Shadowing, for the one upgraded sentence. */
export function UpgradeSheet({ upgrade }: { upgrade: Upgrade }): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const shadowing = useShadowing([{ url: upgrade.audioUrl }]);
  return (
    <SheetContent
      footer={
        <RecorderControls
          recorder={shadowing.recorder}
          purpose="shadowing"
          trailingButton={
            <IconButton
              icon="check"
              label={t('common.done')}
              variant="neutral"
              size={BUTTON_HEIGHT}
              onPress={closeSheet}
            />
          }
        />
      }
    >
      <UpgradeText upgrade={upgrade} style={styles.sentence} />
      <ShadowingTracks shadowing={shadowing} modelLabel={t('shadowing.modelTrack')} />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  sentence: { fontSize: 22, lineHeight: 33 },
});
