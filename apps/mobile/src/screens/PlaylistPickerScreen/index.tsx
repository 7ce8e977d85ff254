import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseBrowser } from '@/components/catalog/CourseBrowser';
import { AppText, BottomBar, Button, Header, Screen, Skeleton, SkeletonBlock } from '@/components/common';
import { MediaRowSkeleton } from '@/components/lesson/MediaRowSkeleton';
import { MissingPlaylistState } from '@/components/playlist/MissingPlaylistState';
import { usePlaylist } from '@/hooks/usePlaylist';
import { usePlaylistLessons } from '@/hooks/usePlaylistLessons';
import type { ScreenProps } from '@/navigation/routes';
import { CourseChecklist } from './CourseChecklist';

/** Each tap is stored at once, so leaving by any route loses nothing. */
export function PlaylistPickerScreen({ navigation, route }: ScreenProps<'PlaylistPicker'>): ReactNode {
  const { t } = useTranslation();
  const playlist = usePlaylist(route.params.playlistId);
  const { description } = usePlaylistLessons(playlist?.lessonIds ?? []);

  return (
    <Screen>
      <Header title={t('playlists.addLessons')} dismissal="close" />
      {playlist ? (
        <>
          <CourseBrowser
            renderCourse={(course) => <CourseChecklist course={course} playlist={playlist} />}
            skeleton={
              <Skeleton>
                <SkeletonBlock height={22} width="55%" />
                <MediaRowSkeleton rowCount={3} />
              </Skeleton>
            }
          />
          <BottomBar isRaised>
            <AppText variant="label" color="textSecondary" align="center">
              {description}
            </AppText>
            <Button label={t('common.done')} onPress={navigation.goBack} />
          </BottomBar>
        </>
      ) : (
        <MissingPlaylistState />
      )}
    </Screen>
  );
}
