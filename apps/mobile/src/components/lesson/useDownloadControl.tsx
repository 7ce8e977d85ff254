import type { LessonSummary } from '@mynah/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { combineDownloadStates, type DownloadState } from '@/domain/downloads/Download';
import { useAccess } from '@/hooks/useAccess';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import { showToast } from '@/interaction/toast';
import type { IconName } from '../common';
import type { MenuItem } from '../overlay/MenuSheet';
import { RemoveDownloadsSheet } from './RemoveDownloadsSheet';

type DownloadAction = MenuItem & { icon: IconName };

interface DownloadControl {
  state: DownloadState | undefined;
  /** What fits `state`: download, cancel or remove; after a failure, retry and cancel. */
  actions: [DownloadAction, ...DownloadAction[]];
}

/** Treats `lessons` as one download. Locked lessons are left out, unless there are no others. */
export function useDownloadControl(lessons: readonly LessonSummary[]): DownloadControl {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceStore, downloadStore } = useRuntime();
  const { openSheet } = useSheet();
  const runAction = useRunAction();
  const getAccess = useAccess();
  const unlockedLessons = lessons.filter((lesson) => getAccess(lesson) !== 'locked');
  const lessonIds = (unlockedLessons.length > 0 ? unlockedLessons : lessons).map(({ id }) => id);
  const state = useStore(
    downloadStore,
    useShallow((downloads) => combineDownloadStates(lessonIds.map((id) => downloads.get(id)))),
  );

  const startDownloads = (): void =>
    runAction(async () => {
      if (unlockedLessons.length === 0) return navigation.navigate('Paywall');
      await downloadStore.requestDownloads(unlockedLessons);
      const lockedCount = lessons.length - unlockedLessons.length;
      if (!deviceStore.getState().isOnline) showToast(t('downloads.startsWhenOnline'));
      else if (lockedCount > 0) showToast(t('downloads.lockedSkipped', { count: lockedCount }));
    });

  const cancelAction: DownloadAction = {
    title: t('downloads.cancel'),
    icon: 'close',
    onPress: () =>
      runAction(() =>
        downloadStore.removeDownloads(lessonIds.filter((id) => !downloadStore.isDownloaded(id))),
      ),
  };

  function listActions(): DownloadControl['actions'] {
    switch (state?.status) {
      case undefined:
        return [{ title: t('downloads.download'), icon: 'download', onPress: startDownloads }];
      case 'waiting':
      case 'downloading':
        return [cancelAction];
      case 'failed': {
        const subtitle = t(`downloads.failures.${state.failure}`);
        return [
          { title: t('downloads.retry'), subtitle, icon: 'refresh', onPress: startDownloads },
          cancelAction,
        ];
      }
      case 'downloaded': {
        const sheet = <RemoveDownloadsSheet lessonIds={lessonIds} byteCount={state.byteCount} />;
        return [{ title: t('downloads.remove'), icon: 'delete-outline', onPress: () => openSheet(sheet) }];
      }
    }
  }

  return { state, actions: listActions() };
}
