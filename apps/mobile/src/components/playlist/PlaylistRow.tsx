import type { ReactNode } from 'react';
import type { Playlist } from '@/domain/playlists/Playlist';
import { findLessons } from '@/domain/playlists/playlistLessons';
import { useDescribeLessons } from '@/hooks/useDescribeLessons';
import { useLessonLookup } from '@/hooks/useLessonLookup';
import { AppText } from '../common';
import { MediaRow, type MediaRowProps, THUMBNAIL_SIZE } from '../lesson/MediaRow';
import { CoverMosaic } from './CoverMosaic';

interface PlaylistRowProps extends Omit<MediaRowProps, 'picture' | 'title' | 'children'> {
  playlist: Pick<Playlist, 'name' | 'lessonIds'>;
}

export function PlaylistRow({ playlist, ...props }: PlaylistRowProps): ReactNode {
  const lessons = findLessons(playlist.lessonIds, useLessonLookup());
  const describeLessons = useDescribeLessons();
  return (
    <MediaRow
      picture={<CoverMosaic lessons={lessons} style={THUMBNAIL_SIZE} />}
      title={playlist.name}
      {...props}
    >
      <AppText variant="caption" color="textSecondary">
        {describeLessons(lessons)}
      </AppText>
    </MediaRow>
  );
}
