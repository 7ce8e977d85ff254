import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollBody, Skeleton, SkeletonBlock, StateView } from '@/components/common';
import { useStyles } from './styles';

const LAST_LINE_WIDTHS = ['55%', '80%', '40%'] as const;

export function StorySkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollBody hasBottomInset>
      <StateView
        isInline
        illustration="thinking"
        title={t('games.story.waitingTitle')}
        message={t('games.story.waitingMessage')}
      />
      <Skeleton>
        {LAST_LINE_WIDTHS.map((width) => (
          <View key={width} style={styles.skeletonParagraph}>
            <SkeletonBlock height={16} />
            <SkeletonBlock height={16} />
            <SkeletonBlock height={16} width={width} />
          </View>
        ))}
      </Skeleton>
    </ScrollBody>
  );
}
