import type { MistakeCard } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Notice, Panel } from '@/components/common';
import { SheetContent } from '@/components/overlay/SheetContent';
import { LabelledBlock } from '@/components/word/LabelledBlock';
import { SpanText } from '@/components/word/SpanText';
import { findMistakeSpans } from '@/domain/review/findMistakeSpans';
import { useCardActions } from '@/hooks/useCardActions';
import { useSheet } from '@/hooks/useSheet';
import { DueLabel } from './DueLabel';
import { styles } from './styles';

export function SavedMistakeSheet({ card }: { card: MistakeCard }): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const { deleteCard } = useCardActions();
  const { wrongSpan, correctSpan } = findMistakeSpans(card);
  const deleteMistake = (): void => {
    closeSheet();
    deleteCard(card);
  };
  return (
    <SheetContent
      footer={
        <View style={styles.actions}>
          <Button
            label={t('common.delete')}
            icon="delete-outline"
            variant="destructive"
            onPress={deleteMistake}
            style={styles.action}
          />
          <Button label={t('common.done')} onPress={closeSheet} style={styles.action} />
        </View>
      }
    >
      <Panel style={styles.sentences}>
        <LabelledBlock label={t('saved.mistake.wrong')}>
          <SpanText text={card.wrong} spans={[wrongSpan]} emphasis="mistake" variant="reading" />
        </LabelledBlock>
        <LabelledBlock label={t('saved.mistake.correct')}>
          <SpanText text={card.correct} spans={[correctSpan]} emphasis="correction" variant="reading" />
        </LabelledBlock>
      </Panel>
      <AppText>{card.explanation}</AppText>
      {card.tip !== '' && <Notice icon="lightbulb" message={card.tip} />}
      {card.example !== null && (
        <LabelledBlock label={t('saved.mistake.example')}>
          <AppText variant="study">{card.example}</AppText>
        </LabelledBlock>
      )}
      <DueLabel card={card} />
    </SheetContent>
  );
}
