import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, IconButton } from '@/components/common';
import { MediaRow } from '@/components/lesson/MediaRow';
import { useThumbnailSize } from '@/components/lesson/useThumbnailSize';
import { useStyles } from './styles';

interface MissingLessonRowProps {
  /** `notLoaded`: the catalogue itself is missing, so the lesson may well exist. */
  reason: 'unpublished' | 'notLoaded';
  dragHandle: ReactNode;
  onRemove(): void;
}

export function MissingLessonRow({ reason, dragHandle, onRemove }: MissingLessonRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const thumbnailSize = useThumbnailSize();
  return (
    <MediaRow
      title={t(`playlists.row.${reason}.title`)}
      titleColor="textSecondary"
      picture={
        <View style={[styles.missingPicture, thumbnailSize]}>
          <Icon name={reason === 'unpublished' ? 'headset-off' : 'cloud-off'} color="textSecondary" />
        </View>
      }
      accessory={
        <>
          <IconButton icon="close" color="textSecondary" label={t('playlists.remove')} onPress={onRemove} />
          {dragHandle}
        </>
      }
    >
      <AppText variant="caption" color="textSecondary">
        {t(`playlists.row.${reason}.message`)}
      </AppText>
    </MediaRow>
  );
}
