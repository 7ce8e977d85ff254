import type { MistakeCard } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconTile, ScrollBody } from '@/components/common';
import { MistakeNotes } from '@/components/word/MistakeNotes';
import { isReworded } from '@/domain/review/checkRetype';
import type { MistakeResult } from '@/domain/review/scheduleMistake';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStyles } from './styles';

const OUTCOME_ICONS = {
  correct: { icon: 'check', tone: 'success' },
  fixed: { icon: 'done-all', tone: 'success' },
  wrong: { icon: 'replay', tone: 'accent' },
  revealed: { icon: 'visibility', tone: 'primary' },
} as const;

interface MistakeAnswerProps {
  card: MistakeCard;
  result: MistakeResult;
  retypedText: string;
}

/** The back of a mistake card: the result, when the card returns, and what it teaches. */
export function MistakeAnswer({ card, result, retypedText }: MistakeAnswerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const outcome = card.state === 'fixed' ? 'fixed' : result;
  const title = t(`review.mistake.results.${outcome}.title`);
  useAnnouncement(title);
  return (
    <ScrollBody
      alwaysBounceVertical={false}
      persistentScrollbar
      contentContainerStyle={styles.mistakeContent}
    >
      <View style={styles.titleRow}>
        <IconTile {...OUTCOME_ICONS[outcome]} />
        <View style={styles.fill}>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`review.mistake.results.${outcome}.message`)}
          </AppText>
        </View>
      </View>
      {result === 'correct' && isReworded(card.correct, retypedText) && (
        <AppText variant="caption" color="accent">
          {t('review.mistake.onlyFixChecked')}
        </AppText>
      )}
      <MistakeNotes card={card} />
    </ScrollBody>
  );
}
