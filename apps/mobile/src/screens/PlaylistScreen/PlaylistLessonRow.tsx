import type { LessonSummary } from '@mynah/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LessonMenuButton } from '@/components/lesson/LessonMenuButton';
import { type LessonNote, LessonRow } from '@/components/lesson/LessonRow';
import { useAccess } from '@/hooks/useAccess';
import { useOpenLesson } from '@/hooks/useOpenLesson';
import { usePlayback } from '@/hooks/usePlayback';
import { usePlaylistPlayback, usePlayPlaylist } from '@/hooks/usePlaylistPlayback';
import { useRuntime } from '@/hooks/useRuntime';
import { showToast } from '@/interaction/toast';

interface PlaylistLessonRowProps {
  playlistId: string;
  lesson: LessonSummary;
  dragHandle: ReactNode;
  onRemove(): void;
}

export function PlaylistLessonRow({
  playlistId,
  lesson,
  dragHandle,
  onRemove,
}: PlaylistLessonRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceStore, downloadStore } = useRuntime();
  const openLesson = useOpenLesson();
  const playPlaylist = usePlayPlaylist();
  const access = useAccess()(lesson);
  const { currentLessonId, isPlaying } = usePlaylistPlayback(playlistId);
  const skipReason = usePlayback((state) =>
    state.playlistId === playlistId ? state.skipReasons[lesson.id] : undefined,
  );
  const isCurrent = currentLessonId === lesson.id;

  function selectNote(): LessonNote | undefined {
    if (skipReason) {
      const reason = access === 'needsConnection' ? 'offline' : skipReason;
      return { text: t(`playlists.row.skipped.${reason}`), color: 'accent' };
    }
    if (!isCurrent) return undefined;
    return { text: t(isPlaying ? 'playlists.row.playing' : 'playlists.row.paused'), color: 'primary' };
  }

  /** A lesson that cannot be played says why, and does not interrupt the one that is playing. */
  function handlePress(): void {
    const isReachable = deviceStore.getState().isOnline || downloadStore.isDownloaded(lesson.id);
    if (access !== 'granted') openLesson(lesson);
    else if (isCurrent) navigation.navigate('Player', undefined, { pop: true });
    else if (isReachable) playPlaylist(playlistId, lesson.id);
    else showToast(t('playlists.row.notDownloaded'));
  }

  return (
    <LessonRow
      variant="audio"
      lesson={lesson}
      note={selectNote()}
      isCurrent={isCurrent}
      onPress={handlePress}
      accessory={
        <>
          <LessonMenuButton
            lesson={lesson}
            listItems={(downloadActions) => [
              { title: t('lesson.open'), icon: 'auto-stories', onPress: () => openLesson(lesson) },
              ...downloadActions,
              { title: t('playlists.remove'), icon: 'playlist-remove', tone: 'error', onPress: onRemove },
            ]}
          />
          {dragHandle}
        </>
      }
    />
  );
}
