import type { Card } from '@mynah/shared';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Button, Chip, StateView } from '@/components/common';
import { useDueLabel } from '@/hooks/useDueLabel';
import type { ReviewSession } from '@/stores/reviewSession';
import { ActionBar } from './ActionBar';
import { StatusLine } from './StatusLine';
import { useStyles } from './styles';
import { useNextReview } from './useNextReview';

function SummaryRow({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dueLabel = useDueLabel(card);
  return (
    <View accessible style={styles.summaryRow}>
      <AppText variant="study" numberOfLines={2} style={styles.fill}>
        {card.headword ?? card.correct}
      </AppText>
      {card.state === 'fixed' ? (
        <Chip variant="success" icon="check">
          {t('review.mistake.results.fixed.title')}
        </Chip>
      ) : (
        <AppText variant="caption" color="textSecondary" align="right" style={styles.summaryDue}>
          {dueLabel}
        </AppText>
      )}
    </View>
  );
}

interface SessionSummaryProps {
  session: ReviewSession;
  onRestart(): void;
}

/** The end of the deck: what is due next, and when each answered card returns. */
export function SessionSummary({ session, onRestart }: SessionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const answers = useStore(session, (state) => state.answers);
  const { dueCount, message } = useNextReview();
  return (
    <>
      <FlashList
        data={answers}
        keyExtractor={({ card }) => card.id}
        renderItem={({ item }) => <SummaryRow card={item.card} />}
        contentContainerStyle={styles.summaryList}
        ListHeaderComponentStyle={styles.summaryHeader}
        ListHeaderComponent={
          <StateView
            illustration="done"
            title={t('review.finished.title', { count: answers.length })}
            message={message}
            isInline
          />
        }
      />
      <View style={styles.summaryFooter}>
        {answers.at(-1)?.card.type === 'word' && <StatusLine session={session} />}
        <ActionBar>
          {dueCount > 0 && (
            <Button
              label={t('saved.review', { count: dueCount })}
              variant="tonal"
              onPress={onRestart}
              style={styles.pairedButton}
            />
          )}
          <Button label={t('common.done')} onPress={navigation.goBack} style={styles.pairedButton} />
        </ActionBar>
      </View>
    </>
  );
}
