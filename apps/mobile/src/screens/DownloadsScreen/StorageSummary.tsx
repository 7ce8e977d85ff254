import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Illustration, Notice, Panel } from '@/components/common';
import { type Download, sumByteCounts } from '@/domain/downloads/Download';
import { useAccess } from '@/hooks/useAccess';
import { useDescribeLessons } from '@/hooks/useDescribeLessons';
import { useDownloadText } from '@/hooks/useDownloadText';
import { styles } from './styles';

export function StorageSummary({ downloads }: { downloads: readonly Download[] }): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useDownloadText();
  const describeLessons = useDescribeLessons();
  const getAccess = useAccess();
  const lessons = downloads.map(({ lesson }) => lesson);

  return (
    <View style={styles.summary}>
      <Panel style={styles.storage}>
        <Illustration name="download" style={styles.illustration} />
        <View style={styles.storageTexts}>
          <AppText variant="button">
            {t('downloads.storageUsed', { size: formatSize(sumByteCounts(downloads)) })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {describeLessons(lessons)}
          </AppText>
        </View>
      </Panel>
      {lessons.some((lesson) => getAccess(lesson) === 'locked') && (
        <Notice icon="lock" message={t('downloads.lockedNotice')} />
      )}
    </View>
  );
}
