import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RemoveDownloadsSheet } from '@/components/lesson/RemoveDownloadsSheet';
import { type Download, groupDownloads, sumByteCounts } from '@/domain/downloads/Download';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';

interface Section {
  title: string;
  action: { label: string; onPress(): void };
}

interface DownloadList {
  /** Each non-empty section's heading, followed by its downloads. */
  items: (Section | Download)[];
  downloaded: Download[];
}

const SECTION_NAMES = ['failed', 'pending', 'downloaded'] as const;

const listLessonIds = (downloads: readonly Download[]): string[] => downloads.map(({ lesson }) => lesson.id);

export function useDownloadList(): DownloadList {
  const { t } = useTranslation();
  const { downloadStore } = useRuntime();
  const { openSheet } = useSheet();
  const runAction = useRunAction();
  const groups = groupDownloads([...useStore(downloadStore).values()]);
  const { failed, pending, downloaded } = groups;

  const sectionActions = {
    failed: () => runAction(() => downloadStore.requestDownloads(failed.map(({ lesson }) => lesson))),
    pending: () => runAction(() => downloadStore.removeDownloads(listLessonIds(pending))),
    downloaded: () =>
      openSheet(
        <RemoveDownloadsSheet lessonIds={listLessonIds(downloaded)} byteCount={sumByteCounts(downloaded)} />,
      ),
  };

  const items = SECTION_NAMES.filter((name) => groups[name].length > 0).flatMap((name) => [
    {
      title: t(`downloads.sections.${name}.title`),
      action: { label: t(`downloads.sections.${name}.action`), onPress: sectionActions[name] },
    },
    ...groups[name],
  ]);
  return { items, downloaded };
}
