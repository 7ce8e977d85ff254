import type { Lesson } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Cover, Icon, Panel } from '@/components/common';
import { estimateReadingMinutes } from '@/domain/duration';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { styles } from './styles';

interface LessonIntroProps {
  lesson: Lesson;
  subtitle: string;
  hasLookupHint: boolean;
}

export function LessonIntro({ lesson, subtitle, hasLookupHint }: LessonIntroProps): ReactNode {
  const { t } = useTranslation();
  const readingTime = t('common.minutes', { count: estimateReadingMinutes(lesson.wordCount) });
  return (
    <View style={styles.intro}>
      <View style={styles.titleRow}>
        <Cover url={lesson.coverUrl} style={styles.cover} />
        <View style={styles.fill}>
          <AppText variant="label" color="primary">
            {subtitle}
          </AppText>
          <AppText role="heading" variant="studyTitle">
            {curlQuotes(lesson.title)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {`${readingTime} · ${t('lesson.phraseCount', { count: lesson.phraseCount })}`}
          </AppText>
        </View>
      </View>
      {lesson.note !== null && (
        <Panel tone="info" style={styles.note}>
          <View style={styles.iconLine}>
            <Icon name="school" size={18} color="info" />
            <AppText role="heading" variant="label" color="info" style={styles.fill}>
              {t('reader.grammarNote')}
            </AppText>
          </View>
          <AppText variant="study" accessibilityLanguage="en">
            {curlQuotes(lesson.note)}
          </AppText>
        </Panel>
      )}
      {hasLookupHint && (
        <View style={styles.iconLine}>
          <Icon name="touch-app" size={18} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={styles.fill}>
            {t('reader.hint')}
          </AppText>
        </View>
      )}
    </View>
  );
}
