import type { LessonSummary } from '@mynah/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { combineDownloadStates, type DownloadFailure, type DownloadState } from '@/domain/downloads/Download';
import { useAccess } from '@/hooks/useAccess';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import { showToast } from '@/interaction/toast';
import { type MenuItem, MenuSheet } from '../overlay/MenuSheet';
import { RemoveDownloadsSheet } from './RemoveDownloadsSheet';

interface DownloadControl {
  state: DownloadState | undefined;
  /** The one action that fits `state`: download, cancel, explain the failure, or remove. */
  action: MenuItem;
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

  const cancelAction: MenuItem = {
    title: t('downloads.cancel'),
    icon: 'close',
    onPress: () =>
      runAction(() =>
        downloadStore.removeDownloads(lessonIds.filter((id) => !downloadStore.isDownloaded(id))),
      ),
  };

  function explainFailure(failure: DownloadFailure): void {
    const retryAction: MenuItem = { title: t('common.retry'), icon: 'refresh', onPress: startDownloads };
    openSheet(<MenuSheet title={t(`downloads.failures.${failure}`)} items={[retryAction, cancelAction]} />);
  }

  function selectAction(): MenuItem {
    switch (state?.status) {
      case undefined:
        return { title: t('downloads.download'), icon: 'download', onPress: startDownloads };
      case 'waiting':
      case 'downloading':
        return cancelAction;
      case 'failed':
        return {
          title: t('downloads.status.failed'),
          icon: 'error-outline',
          tone: 'error',
          onPress: () => explainFailure(state.failure),
        };
      case 'downloaded':
        return {
          title: t('downloads.remove'),
          icon: 'delete-outline',
          onPress: () =>
            openSheet(<RemoveDownloadsSheet lessonIds={lessonIds} byteCount={state.byteCount} />),
        };
    }
  }

  return { state, action: selectAction() };
}
