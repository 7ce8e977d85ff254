import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Illustration, Panel, ScrollBody } from '@/components/common';
import { PlaylistRow } from '@/components/playlist/PlaylistRow';
import { listStarterLessons } from '@/domain/playlists/playlistLessons';
import { useCourses } from '@/hooks/queries/useCourses';
import { usePlayPlaylist } from '@/hooks/usePlaylistPlayback';
import { useProfile } from '@/hooks/useProfile';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { DownloadsLink } from './DownloadsLink';
import { styles } from './styles';

/** The tab without playlists. One tap makes and plays one of the free lessons at the learner's level. */
export function FirstRun({ onCreate }: { onCreate(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playlistStore } = useRuntime();
  const { level } = useProfile();
  const playPlaylist = usePlayPlaylist();
  const runAction = useRunAction();
  const name = t('playlists.starter.name', { level });
  const lessonIds = listStarterLessons(useCourses().data ?? [], level).map(({ id }) => id);

  const starterCreation = useMutation({
    mutationFn: () => playlistStore.createPlaylist(name, lessonIds),
    onSuccess({ id: playlistId }) {
      navigation.navigate('Playlist', { playlistId });
      playPlaylist(playlistId);
    },
  });

  return (
    <ScrollBody>
      <Illustration name="emptyPlaylist" style={styles.illustration} />
      <View style={styles.introduction}>
        <AppText role="heading" variant="section">
          {t('playlists.firstRun.title')}
        </AppText>
        <AppText color="textSecondary">{t('playlists.firstRun.message')}</AppText>
      </View>
      <View style={styles.introduction}>
        {lessonIds.length > 0 && (
          <Panel tone="primary" style={styles.starter}>
            <PlaylistRow playlist={{ name, lessonIds }} />
            <Button
              icon="play-arrow"
              label={t('playlists.starter.action')}
              isBusy={starterCreation.isPending}
              onPress={() => runAction(starterCreation.mutateAsync)}
            />
          </Panel>
        )}
        <Button
          label={t('playlists.firstRun.createOwn')}
          variant={lessonIds.length > 0 ? 'text' : 'primary'}
          onPress={onCreate}
        />
      </View>
      <DownloadsLink />
    </ScrollBody>
  );
}
