import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Illustration, Panel } from '@/components/common';
import { useIsOnline } from '@/hooks/useDevice';
import { GameCaption } from './GameCaption';
import { useStyles } from './styles';

interface StoryTileProps {
  isLocked: boolean;
  onPress(): void;
}

export function StoryTile({ isLocked, onPress }: StoryTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const content = (
    <>
      <Illustration name="story" style={[styles.storyPicture, !isOnline && styles.disabledPicture]} />
      <View style={styles.texts}>
        <GameCaption
          game="story"
          isLocked={isLocked}
          notice={isOnline ? undefined : t('practice.needsConnection')}
        />
      </View>
      <Icon name={isOnline ? 'chevron-right' : 'cloud-off'} color="textSecondary" />
    </>
  );
  if (isOnline) {
    return (
      <Panel onPress={onPress} style={styles.storyTile}>
        {content}
      </Panel>
    );
  }
  // A disabled `Touchable` would also fade the reason, which must stay readable.
  return (
    <View accessible role="button" aria-disabled style={[styles.storyTile, styles.disabledTile]}>
      {content}
    </View>
  );
}
