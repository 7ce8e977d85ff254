import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseBrowser } from '@/components/catalog/CourseBrowser';
import { Notice, Screen, Skeleton, SkeletonBlock, TabHeader } from '@/components/common';
import { MediaRowSkeleton } from '@/components/lesson/MediaRowSkeleton';
import { useIsOnline } from '@/hooks/useDevice';
import { RADII } from '@/theme';
import { CourseSection } from './CourseSection';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const downloadsAction = { label: t('downloads.title'), onPress: () => navigation.navigate('Downloads') };

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Library')} />
      <CourseBrowser
        renderCourse={(course) => <CourseSection course={course} />}
        notice={
          !isOnline && (
            <Notice icon="cloud-off" message={t('library.offlineNotice')} action={downloadsAction} />
          )
        }
        skeleton={
          <Skeleton>
            <SkeletonBlock height={166} radius={RADII.card} />
            <SkeletonBlock height={20} width="55%" />
            <SkeletonBlock height={14} width="75%" />
            <MediaRowSkeleton rowCount={3} />
          </Skeleton>
        }
      />
    </Screen>
  );
}
