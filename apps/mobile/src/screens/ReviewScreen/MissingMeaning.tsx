import type { DictEntry } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Illustration, Skeleton, SkeletonBlock } from '@/components/common';
import type { QueryState } from '@/hooks/queries/useCachedQuery';
import { useIsOnline } from '@/hooks/useDevice';
import { RADII } from '@/theme';
import { useStyles } from './styles';

interface MissingMeaningProps {
  headword: string;
  entryQuery: QueryState<DictEntry | null>;
  onSkip(): void;
}

/** Replaces the answer of a word card whose entry is loading, unreachable or no longer in the dictionary. */
export function MissingMeaning({ headword, entryQuery, onSkip }: MissingMeaningProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { data, error, refetch } = entryQuery;

  if (data === undefined && !error) {
    return (
      <Skeleton style={styles.centredBlock}>
        <SkeletonBlock height={20} width="36%" />
        <SkeletonBlock height={14} width="90%" />
        <SkeletonBlock height={14} width="56%" />
        <SkeletonBlock height={34} width="76%" radius={RADII.pill} />
      </Skeleton>
    );
  }
  return (
    <View style={styles.centredBlock}>
      <Illustration name={error ? 'offline' : 'notFound'} style={styles.smallPicture} />
      <AppText align="center">
        {error ? t('review.word.notStored') : t('dictionary.entry.notFoundMessage', { headword })}
      </AppText>
      <View style={styles.centredRow}>
        <Button label={t('review.word.skip')} variant="tonal" size="small" onPress={onSkip} />
        {error && isOnline && (
          <Button label={t('common.retry')} variant="text" size="small" onPress={refetch} />
        )}
      </View>
    </View>
  );
}
