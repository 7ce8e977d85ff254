import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit/string';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { AppText, IconButton, Illustration, Panel, Screen, ScrollBody, TabHeader } from '@/components/common';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useOpenLesson } from '@/hooks/useOpenLesson';
import { CountTile } from './CountTile';
import { CurrentLesson } from './CurrentLesson';
import { DailyReadHero } from './DailyReadHero';
import { LevelShelf } from './LevelShelf';
import { styles } from './styles';
import { useHome } from './useHome';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const openLesson = useOpenLesson();
  const { now, dueCount, savedWordCount, currentLesson, isCurrentLessonOpened, shelf } = useHome();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScrollBody ref={scrollRef} contentContainerStyle={styles.body}>
        <View style={styles.header}>
          <TabHeader
            title={t(`home.greetings.${getDayPeriod(now.getHours())}`)}
            subtitle={upperFirst(formatDate(now, 'weekdayAndDay'))}
          >
            <IconButton
              icon="settings"
              label={t('settings.title')}
              variant="neutral"
              onPress={() => navigation.navigate('Settings')}
            />
          </TabHeader>
        </View>
        <DailyReadHero />
        <View style={styles.tiles}>
          <CountTile
            count={dueCount}
            label={t('home.reviewsDue', { count: dueCount })}
            icon="style"
            tone="primary"
            onPress={() => navigation.navigate('Review')}
          />
          <CountTile
            count={savedWordCount}
            label={t('home.savedWords', { count: savedWordCount })}
            icon="bookmark"
            tone="accent"
            onPress={() => navigation.navigate('Saved')}
          />
        </View>
        {savedWordCount === 0 && (
          <Panel onPress={currentLesson && (() => openLesson(currentLesson))} style={styles.illustratedPanel}>
            <Illustration name="emptyWords" style={styles.illustration} />
            <AppText style={styles.fill}>{t('home.empty')}</AppText>
          </Panel>
        )}
        {currentLesson && <CurrentLesson lesson={currentLesson} isOpened={isCurrentLessonOpened} />}
        <LevelShelf {...shelf} />
      </ScrollBody>
    </Screen>
  );
}
