import type { LessonSummary } from '@mynah/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Notice, SectionHeader, Skeleton, SkeletonBlock } from '@/components/common';
import type { QueryState } from '@/hooks/queries/useCachedQuery';
import { useIsOnline } from '@/hooks/useDevice';
import { RADII } from '@/theme';
import { ShelfItem } from './ShelfItem';
import { SHELF_COVER_SIZE, styles } from './styles';

/** Also stands for the current lesson, which comes from the same catalogue. */
function LessonsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.lessonsSkeleton}>
      <SkeletonBlock height={18} width="30%" />
      <SkeletonBlock height={90} radius={RADII.card} />
      <SkeletonBlock height={18} width="40%" />
      <View style={styles.shelfSkeleton}>
        {[0, 1, 2].map((index) => (
          <SkeletonBlock key={index} {...SHELF_COVER_SIZE} radius={RADII.button} />
        ))}
      </View>
    </Skeleton>
  );
}

export function LevelShelf({ data: lessons, error, refetch }: QueryState<LessonSummary[]>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (error) {
    return (
      <Notice
        icon="cloud-off"
        message={t(isOnline ? 'home.shelf.failed' : 'home.shelf.offline')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!lessons) return <LessonsSkeleton />;
  if (lessons.length === 0) return null;
  return (
    <View>
      <SectionHeader
        title={t('home.shelf.title')}
        action={{
          label: t('home.shelf.seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Library' }),
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.shelf}
        contentContainerStyle={styles.shelfContent}
      >
        {lessons.map((lesson) => (
          <ShelfItem key={lesson.id} lesson={lesson} />
        ))}
      </ScrollView>
    </View>
  );
}
