import type { MistakeCard } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common';
import { SheetContent } from '@/components/overlay/SheetContent';
import { MistakeNotes } from '@/components/word/MistakeNotes';
import { useCardActions } from '@/hooks/useCardActions';
import { useSheet } from '@/hooks/useSheet';
import { DueLabel } from './DueLabel';

export function SavedMistakeSheet({ card }: { card: MistakeCard }): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const { deleteCard } = useCardActions();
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
      <MistakeNotes card={card} />
      <DueLabel card={card} />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 10 },
  action: { flex: 1 },
});
