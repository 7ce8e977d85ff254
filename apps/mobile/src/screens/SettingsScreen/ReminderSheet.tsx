import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '@/components/common';
import { SheetContent } from '@/components/overlay/SheetContent';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import type { Reminder } from './useReminder';

export function ReminderSheet({ reminder }: { reminder: Reminder }): ReactNode {
  const { t } = useTranslation();
  const { TimePicker } = useRuntime().services;
  const { closeSheet } = useSheet();
  const [time, setTime] = useState(reminder.time);

  function handleSave(): void {
    closeSheet();
    reminder.enableReminder(time);
  }

  function handleTurnOff(): void {
    closeSheet();
    reminder.disableReminder();
  }

  return (
    <SheetContent
      title={t('reminders.title')}
      footer={
        <>
          <Button label={t('reminders.save')} onPress={handleSave} />
          {reminder.isEnabled && (
            <Button label={t('reminders.turnOff')} variant="plain" onPress={handleTurnOff} />
          )}
        </>
      }
    >
      <AppText color="textSecondary">{t('reminders.description')}</AppText>
      <TimePicker value={time} onChange={setTime} />
    </SheetContent>
  );
}
