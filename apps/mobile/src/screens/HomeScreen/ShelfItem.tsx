import type { LessonSummary } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Cover, Icon, Touchable } from '@/components/common';
import { isLessonComplete } from '@/domain/catalog/suggestLessons';
import { estimateReadingMinutes } from '@/domain/duration';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { useOpenLesson } from '@/hooks/useOpenLesson';
import { useSuggestionContext } from '@/hooks/useSuggestionContext';
import { createStylesHook, RADII } from '@/theme';
import { SHELF_COVER_SIZE } from './styles';

export function ShelfItem({ lesson }: { lesson: LessonSummary }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openLesson = useOpenLesson();
  const context = useSuggestionContext();
  const isLocked = context.isLocked(lesson);
  const isComplete = isLessonComplete(lesson, context);
  const readingTime = t('common.minutes', { count: estimateReadingMinutes(lesson.wordCount) });
  const description = `${t(`library.tracks.${lesson.track}`)} · ${readingTime}`;
  const labelParts = [
    lesson.title,
    description,
    isComplete && t('common.done'),
    isLocked && t('lesson.locked'),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openLesson(lesson)}
      style={styles.item}
    >
      <Cover url={lesson.coverUrl} style={styles.cover} />
      {(isLocked || isComplete) && (
        <View style={styles.badge}>
          <Icon name={isLocked ? 'lock' : 'check'} size={16} color="imageInk" />
        </View>
      )}
      <AppText variant="bodyStrong" numberOfLines={3}>
        {curlQuotes(lesson.title)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {description}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  item: { width: SHELF_COVER_SIZE.width },
  cover: { ...SHELF_COVER_SIZE, marginBottom: 8, borderRadius: RADII.button },
  badge: {
    position: 'absolute',
    top: 8,
    right: 8,
    padding: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.onImage,
  },
}));
