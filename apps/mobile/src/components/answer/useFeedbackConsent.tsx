import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import { AppText, Button, StateView } from '../common';
import { SheetContent } from '../overlay/SheetContent';

function ConsentSheet({ onConsent }: { onConsent(): void }): ReactNode {
  const { t } = useTranslation();
  const { preferenceStore } = useRuntime();
  const { closeSheet } = useSheet();
  const runAction = useRunAction();

  function giveConsent(): void {
    closeSheet();
    runAction(() => preferenceStore.setPreferences({ hasFeedbackConsent: true }));
    onConsent();
  }

  return (
    <SheetContent
      footer={
        <>
          <Button label={t('feedback.consent.accept')} onPress={giveConsent} />
          <Button label={t('feedback.consent.decline')} variant="plain" onPress={closeSheet} />
        </>
      }
    >
      <StateView
        isInline
        illustration="privacy"
        title={t('feedback.consent.title')}
        message={t('feedback.consent.message')}
      />
      <AppText variant="caption" color="textSecondary" align="center" style={{ marginTop: -16 }}>
        {t('feedback.consent.withdrawal')}
      </AppText>
    </SheetContent>
  );
}

/** Returns a function that calls `sendAnswer` once the learner has agreed to answers leaving the phone. */
export function useFeedbackConsent(): (sendAnswer: () => void) => void {
  const { preferenceStore } = useRuntime();
  const { openSheet } = useSheet();
  return (sendAnswer) => {
    if (preferenceStore.getState().hasFeedbackConsent) sendAnswer();
    else openSheet(<ConsentSheet onConsent={sendAnswer} />);
  };
}
