import type { ReactNode } from 'react';
import type { Playlist } from '@/domain/playlists/Playlist';
import { usePlaylistLessons } from '@/hooks/usePlaylistLessons';
import { AppText } from '../common';
import { MediaRow, type MediaRowProps } from '../lesson/MediaRow';
import { useThumbnailSize } from '../lesson/useThumbnailSize';
import { CoverMosaic } from './CoverMosaic';

interface PlaylistRowProps extends Omit<MediaRowProps, 'picture' | 'title' | 'children'> {
  playlist: Pick<Playlist, 'name' | 'lessonIds'>;
}

export function PlaylistRow({ playlist, ...props }: PlaylistRowProps): ReactNode {
  const { lessons, description } = usePlaylistLessons(playlist.lessonIds);
  const thumbnailSize = useThumbnailSize();
  return (
    <MediaRow
      picture={<CoverMosaic lessons={lessons} style={thumbnailSize} />}
      title={playlist.name}
      {...props}
    >
      <AppText variant="caption" color="textSecondary">
        {description}
      </AppText>
    </MediaRow>
  );
}
