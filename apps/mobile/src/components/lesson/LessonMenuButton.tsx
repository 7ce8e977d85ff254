import type { LessonSummary } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '@/hooks/useSheet';
import { IconButton } from '../common';
import { type MenuItem, MenuSheet } from '../overlay/MenuSheet';
import { useDownloadControl } from './useDownloadControl';

interface LessonMenuProps {
  lesson: LessonSummary;
  /** Places the actions that fit the download's current state among the screen's own. */
  listItems(downloadActions: readonly MenuItem[]): MenuItem[];
}

function LessonMenuSheet({ lesson, listItems }: LessonMenuProps): ReactNode {
  const { actions } = useDownloadControl([lesson]);
  return <MenuSheet title={lesson.title} items={listItems(actions)} />;
}

export function LessonMenuButton(props: LessonMenuProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  return (
    <IconButton
      icon="more-vert"
      color="textSecondary"
      label={t('lesson.options', { title: props.lesson.title })}
      onPress={() => openSheet(<LessonMenuSheet {...props} />)}
    />
  );
}
