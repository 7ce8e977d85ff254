import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText, Cover } from '@/components/common';
import { useFormatDate } from '@/hooks/useFormatDate';
import { createStylesHook, GUTTER } from '@/theme';

interface DailyReadCoverProps {
  url: string;
  /** The article's calendar date. */
  date: string;
  /** Gives the size. */
  style: StyleProp<ViewStyle>;
}

/** A week's picture with a decorative caption on its dark lower part. Unlike `WeekCover`, it can shrink. */
export function DailyReadCover({ url, date, style }: DailyReadCoverProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDate = useFormatDate();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Cover url={url} contentPosition="bottom" style={styles.picture} />
      <AppText variant="label" color="onImageAccent" allowFontScaling={false}>
        {formatDate(parseISO(date), 'day')}
      </AppText>
      <AppText variant="title" color="onImage" allowFontScaling={false}>
        {t('daily.title')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { justifyContent: 'flex-end', paddingHorizontal: GUTTER, paddingBottom: 14, overflow: 'hidden' },
  picture: { ...StyleSheet.absoluteFill, backgroundColor: colors.imageInk },
}));
