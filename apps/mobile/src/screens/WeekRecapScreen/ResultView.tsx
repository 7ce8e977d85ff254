import type { DailyReadWeek } from '@mynah/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar, Button, Header, Screen, ScrollBody, SectionHeader } from '@/components/common';
import { WeekCover } from '@/components/dailyRead/WeekCover';
import { WeekQuestion } from '@/components/dailyRead/WeekQuestion';
import { EntryRow } from '@/components/word/EntryRow';
import { createPhraseDraft } from '@/domain/dailyRead/keyPhrases';
import type { RecapQuestion } from '@/domain/dailyRead/recap';
import { styles } from './styles';
import { usePhraseSaving } from './usePhraseSaving';
import type { RecapState } from './useRecap';

const COVER_HEIGHT = 204;

export function ResultView({ recap, week }: { recap: RecapState; week: DailyReadWeek }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { questions, getTurn, findEntry } = recap;
  const isRecalled = ({ phrase }: RecapQuestion): boolean =>
    getTurn(phrase).status === 'solved' && getTurn(phrase).wrongAnswers.length === 0;
  const recalledQuestions = questions.filter(isRecalled);
  const otherQuestions = questions.filter((question) => !isRecalled(question));
  const { unsavedCount, savePhrases } = usePhraseSaving(questions);
  const otherSaving = usePhraseSaving(otherQuestions);
  const hasUnsavedInBothGroups = otherSaving.unsavedCount > 0 && otherSaving.unsavedCount < unsavedCount;
  const saveOthersAction = { label: t('daily.recap.saveGroup'), onPress: otherSaving.savePhrases };

  const renderRow = (question: RecapQuestion): ReactNode => (
    <EntryRow key={question.phrase} {...createPhraseDraft(question)} entry={findEntry(question.phrase)} />
  );

  return (
    <Screen>
      <Header title={t('daily.recap.title')} dismissal="close" />
      <ScrollBody>
        <WeekCover url={week.coverUrl} minHeight={COVER_HEIGHT} style={styles.cover}>
          <WeekQuestion week={week} />
        </WeekCover>
        {otherQuestions.length > 0 && (
          <View>
            <SectionHeader
              title={t('daily.recap.toPractise', { count: otherQuestions.length })}
              action={hasUnsavedInBothGroups ? saveOthersAction : undefined}
            />
            {otherQuestions.map(renderRow)}
          </View>
        )}
        {recalledQuestions.length > 0 && (
          <View>
            <SectionHeader title={t('daily.recap.recalled', { count: recalledQuestions.length })} />
            {recalledQuestions.map(renderRow)}
          </View>
        )}
      </ScrollBody>
      <BottomBar isRaised>
        {unsavedCount > 0 ? (
          <Button
            label={t(unsavedCount === questions.length ? 'daily.recap.saveAll' : 'daily.recap.saveRest', {
              count: unsavedCount,
            })}
            icon="bookmark-border"
            onPress={savePhrases}
          />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )}
      </BottomBar>
    </Screen>
  );
}
