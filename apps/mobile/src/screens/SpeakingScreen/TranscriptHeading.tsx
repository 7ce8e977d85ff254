import { MAX_RECORDING_SECONDS } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { styles } from './styles';

export function TranscriptHeading({ isAtLimit }: { isAtLimit: boolean }): ReactNode {
  const { t } = useTranslation();
  const title = t('speaking.transcript.confirmTitle');
  useAnnouncement(title);
  return (
    <View style={styles.transcriptHeading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">
        {isAtLimit
          ? t('speaking.transcript.confirmAtLimit', { seconds: MAX_RECORDING_SECONDS })
          : t('speaking.transcript.confirm')}
      </AppText>
    </View>
  );
}
