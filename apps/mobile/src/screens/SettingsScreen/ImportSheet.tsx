import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Notice, Panel } from '@/components/common';
import { ConfirmSheet } from '@/components/overlay/ConfirmSheet';
import { isSignedIn } from '@/domain/account/Account';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useRuntime } from '@/hooks/useRuntime';
import type { Backup } from '@/stores/learnerData/backupFormat';
import { styles } from './styles';

interface ImportSheetProps {
  backup: Backup;
  onConfirm(): void;
}

export function ImportSheet({ backup, onConfirm }: ImportSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const account = useRuntime().accountStore.getState();
  const wordCount = backup.cards.filter((card) => card.type === 'word').length;
  const contents = [
    { name: 'words', icon: 'bookmark', tone: 'accent', count: wordCount },
    { name: 'mistakes', icon: 'spellcheck', tone: 'primary', count: backup.cards.length - wordCount },
    { name: 'playlists', icon: 'queue-music', tone: 'info', count: backup.playlists.length },
    { name: 'answers', icon: 'record-voice-over', tone: 'success', count: backup.attempts.length },
  ] as const;

  return (
    <ConfirmSheet
      title={t('data.import.question', { date: formatDate(new Date(backup.exportedAt), 'dayAndYear') })}
      message={t('data.import.message')}
      confirmLabel={t('data.import.confirm')}
      onConfirm={onConfirm}
    >
      {isSignedIn(account) && (
        <Notice
          icon="cloud-upload"
          tone="info"
          message={t('data.import.syncsTo', { email: account.email })}
        />
      )}
      <View style={styles.countGrid}>
        {contents.map(({ name, icon, tone, count }) => (
          <Panel key={name} tone={tone} style={styles.countTile}>
            <Icon name={icon} color={tone} />
            <View accessible style={styles.countTexts}>
              <AppText variant="section">{count}</AppText>
              <AppText variant="caption" color="textSecondary">
                {t(`data.import.contents.${name}`, { count })}
              </AppText>
            </View>
          </Panel>
        ))}
      </View>
    </ConfirmSheet>
  );
}
