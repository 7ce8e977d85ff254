import type { DailyReadWeek } from '@mynah/shared';
import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen, StateView } from '@/components/common';
import { WeekErrorState } from '@/components/dailyRead/WeekErrorState';
import { BoardSkeleton } from '@/components/game/BoardSkeleton';
import { getWeekEnd, parseCalendarDate } from '@/domain/dailyRead/calendar';
import { useWeek } from '@/hooks/queries/useWeek';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/routes';
import { QuestionView } from './QuestionView';
import { ResultView } from './ResultView';
import { useRecap } from './useRecap';

function Recap({ week }: { week: DailyReadWeek }): ReactNode {
  const recap = useRecap(week);
  const question = recap.questions[recap.questionIndex];
  return question ? (
    <QuestionView recap={recap} question={question} />
  ) : (
    <ResultView recap={recap} week={week} />
  );
}

export function WeekRecapScreen({ navigation, route }: ScreenProps<'WeekRecap'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { week, isPending, error, refetch } = useWeek(parseCalendarDate(route.params.weekStart) ?? today);

  function renderState(): ReactNode {
    if (week && today < getWeekEnd(week.weekStart)) {
      return (
        <StateView
          illustration="calendar"
          title={t('daily.recap.upcomingTitle')}
          message={t('daily.recap.upcomingMessage')}
          action={{
            label: t('daily.readToday'),
            onPress: () => navigation.popTo('DailyRead', { date: today }),
          }}
        />
      );
    }
    if (!isPending) return <WeekErrorState error={error} onRetry={refetch} />;
    return <BoardSkeleton hasPrompt rowCount={2} />;
  }

  if (week?.days.length === daysInWeek) return <Recap key={week.weekStart} week={week} />;
  return (
    <Screen>
      <Header title={t('daily.recap.title')} dismissal="close" />
      {renderState()}
    </Screen>
  );
}
