import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Notice, OptionCard } from '@/components/common';
import { SheetContent } from '@/components/overlay/SheetContent';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import type { CardChoice } from '@/stores/accountStore';

const CARD_CHOICES: readonly CardChoice[] = ['copy', 'remove'];

interface CardChoiceSheetProps {
  /** The address of the account to sign in to. */
  email: string;
  onChoose(cardChoice: CardChoice): void;
}

export function CardChoiceSheet({ email, onChoose }: CardChoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { accountStore, cardStore } = useRuntime();
  const { closeSheet } = useSheet();
  const [selectedChoice, setSelectedChoice] = useState<CardChoice | null>(null);
  const unsentCount = accountStore.countUnsentEdits();

  function confirmChoice(): void {
    closeSheet();
    if (selectedChoice) onChoose(selectedChoice);
  }

  return (
    <SheetContent
      title={t('account.switch.title')}
      footer={
        <>
          {selectedChoice === 'remove' && unsentCount > 0 && (
            <Notice icon="warning-amber" message={t('account.unsentLoss', { count: unsentCount })} />
          )}
          <Button label={t('common.continue')} disabled={!selectedChoice} onPress={confirmChoice} />
        </>
      }
    >
      <AppText color="textSecondary">
        {t('account.switch.message', {
          count: cardStore.listCards().length,
          email: accountStore.getState()?.email,
        })}
      </AppText>
      {CARD_CHOICES.map((choice) => (
        <OptionCard
          key={choice}
          title={t(`account.switch.${choice}.title`)}
          subtitle={t(`account.switch.${choice}.description`, { email })}
          isSelected={choice === selectedChoice}
          onPress={() => setSelectedChoice(choice)}
        />
      ))}
    </SheetContent>
  );
}
