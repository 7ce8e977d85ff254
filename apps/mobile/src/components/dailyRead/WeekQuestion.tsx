import type { WeekSummary } from '@mynah/shared';
import type { ReactNode } from 'react';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { useDescribeWeek } from '@/hooks/useDescribeWeek';
import { AppText } from '../common';

/** The week's date and question, as the caption of a `WeekCover`. */
export function WeekQuestion({ week }: { week: WeekSummary }): ReactNode {
  const describeWeek = useDescribeWeek();
  return (
    <>
      <AppText variant="label" color="onImageAccent">
        {describeWeek(week.weekStart)}
      </AppText>
      <AppText variant="studyTitle" color="onImage" accessibilityLanguage="en" maxFontSizeMultiplier={1.5}>
        {curlQuotes(week.question)}
      </AppText>
    </>
  );
}
