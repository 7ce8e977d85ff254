import type { Lesson } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Chip, Panel } from '@/components/common';
import { useOpenWordDetail } from '@/components/reader/useOpenWordDetail';
import { findPhraseOccurrence } from '@/domain/reading/findPhraseOccurrence';
import { useWordCard } from '@/hooks/useCards';
import { styles } from './styles';

function PhraseChip({ lesson, phrase }: { lesson: Lesson; phrase: string }): ReactNode {
  const { t } = useTranslation();
  const openWordDetail = useOpenWordDetail(lesson.title);
  const isSaved = useWordCard(phrase) !== undefined;
  return (
    <Chip
      variant={isSaved ? 'accent' : 'primary'}
      icon={isSaved ? 'bookmark' : undefined}
      aria-label={isSaved ? t('reader.savedWord', { word: phrase }) : phrase}
      onPress={() => openWordDetail([phrase], findPhraseOccurrence(lesson.sentences, phrase))}
    >
      {phrase}
    </Chip>
  );
}

/** The lesson's target phrases, at the end of its text. */
export function PhraseList({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  if (lesson.targetPhrases.length === 0) return null;
  return (
    <Panel style={styles.phrasePanel}>
      <AppText role="heading" variant="section">
        {t('reader.phrases.title')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('reader.phrases.message')}
      </AppText>
      <View style={styles.phrases}>
        {lesson.targetPhrases.map((phrase) => (
          <PhraseChip key={phrase} lesson={lesson} phrase={phrase} />
        ))}
      </View>
    </Panel>
  );
}
