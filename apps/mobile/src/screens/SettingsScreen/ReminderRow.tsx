import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ListRow, Panel } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useSheet } from '@/hooks/useSheet';
import { ReminderSheet } from './ReminderSheet';
import { styles } from './styles';
import { useReminder } from './useReminder';

export function ReminderRow(): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { openSheet } = useSheet();
  const reminder = useReminder();
  const { isEnabled, time, missingPermission } = reminder;
  const permissionMessage = missingPermission ? t(`reminders.permission.${missingPermission}`) : undefined;
  useAnnouncement(permissionMessage);

  return (
    <>
      <ListRow
        icon={missingPermission ? 'notifications-off' : 'notifications'}
        tone="accent"
        title={t('reminders.title')}
        subtitle={isEnabled ? t('reminders.on', { time: formatDate(time, 'time') }) : t('reminders.off')}
        onPress={() => openSheet(<ReminderSheet reminder={reminder} />)}
      />
      {missingPermission && (
        <Panel tone="accent" style={styles.permissionPanel}>
          <AppText>{permissionMessage}</AppText>
          <Button
            label={t(missingPermission === 'denied' ? 'common.openSettings' : 'reminders.permission.allow')}
            variant="card"
            size="small"
            onPress={reminder.askForPermission}
          />
        </Panel>
      )}
    </>
  );
}
