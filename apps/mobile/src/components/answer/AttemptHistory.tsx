import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Attempt } from '@/domain/feedback/Attempt';
import type { AnswerControls } from '@/hooks/useAnswer';
import { useDescribeFeedback } from '@/hooks/useDescribeFeedback';
import { useFormatDate } from '@/hooks/useFormatDate';
import { AppText, Button, Icon, ListGroup, Touchable } from '../common';
import { SpanText } from '../word/SpanText';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 10;

function AttemptRow({ attempt, onPress }: { attempt: Attempt; onPress(): void }): ReactNode {
  const describeFeedback = useDescribeFeedback();
  const formatDate = useFormatDate();
  const { input, feedback, createdAt } = attempt;

  const date = new Date(createdAt);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <SpanText
          text={input}
          spans={feedback?.errors ?? []}
          emphasis="mistake"
          variant="study"
          numberOfLines={2}
        />
        <AppText variant="caption" color="textSecondary">
          {[formatDate(date, 'shortDay'), formatDate(date, 'time'), describeFeedback(feedback)].join(' · ')}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

export function AttemptHistory({
  answer: { attempts, reopenAttempt },
}: {
  answer: AnswerControls;
}): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (attempts.length === 0) return null;
  return (
    <ListGroup title={t('feedback.history.title')}>
      {attempts.slice(0, rowCount).map((attempt) => (
        <AttemptRow key={attempt.id} attempt={attempt} onPress={() => reopenAttempt(attempt)} />
      ))}
      {attempts.length > rowCount && (
        <Button
          label={t('feedback.history.showMore')}
          variant="text"
          size="small"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
});
