import type { Lesson } from '@mynah/shared';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar, Header, IconButton, Screen } from '@/components/common';
import { DownloadButton } from '@/components/lesson/DownloadButton';
import { LessonGate } from '@/components/lesson/LessonGate';
import { AddToPlaylistSheet } from '@/components/playlist/AddToPlaylistSheet';
import { Reader } from '@/components/reader/Reader';
import { TextSizeSheet } from '@/components/reader/TextSizeSheet';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { useSheet } from '@/hooks/useSheet';
import type { ScreenProps } from '@/navigation/routes';
import { useTheme } from '@/theme';
import { LessonIntro } from './LessonIntro';
import { LessonSkeleton } from './LessonSkeleton';
import { PhraseList } from './PhraseList';
import { PlaybackControls } from './PlaybackControls';
import { StepButtons } from './StepButtons';
import { COVER_SIZE, styles } from './styles';
import { useLessonReader } from './useLessonReader';

export function LessonReaderScreen({ route }: ScreenProps<'LessonReader'>): ReactNode {
  return (
    <LessonGate lessonId={route.params.lessonId} skeleton={<LessonSkeleton />}>
      {(lesson) => <LessonReader lesson={lesson} />}
    </LessonGate>
  );
}

function LessonReader({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { openSheet } = useSheet();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isIntroTitleHidden, setIsIntroTitleHidden] = useState(false);
  const { reading, completedSteps, hasLookupHint, recordRead, openStep } = useLessonReader(lesson);

  function handleScroll(offset: number): void {
    setIsScrolled(offset > 0);
    setIsIntroTitleHidden(offset > COVER_SIZE / 2);
  }

  return (
    <Screen>
      <Header title={isIntroTitleHidden ? curlQuotes(lesson.title) : undefined} titleAlign="start">
        <IconButton
          icon="text-fields"
          label={t('reader.textSize.title')}
          onPress={() => openSheet(<TextSizeSheet />)}
        />
        <IconButton
          icon="playlist-add"
          label={t('playlists.addTo')}
          onPress={() => openSheet(<AddToPlaylistSheet lessonIds={[lesson.id]} />)}
        />
        <DownloadButton lesson={lesson} />
      </Header>
      <View style={[styles.headerDivider, isScrolled && { backgroundColor: colors.border }]} />
      <Reader
        reading={reading}
        header={<LessonIntro lesson={lesson} subtitle={reading.subtitle} hasLookupHint={hasLookupHint} />}
        footer={<PhraseList lesson={lesson} />}
        onReachEnd={recordRead}
        onScrollOffsetChange={handleScroll}
      />
      <BottomBar isRaised style={styles.bottomBar}>
        <PlaybackControls reading={reading} />
        <StepButtons completedSteps={completedSteps} onStepPress={openStep} />
      </BottomBar>
    </Screen>
  );
}
