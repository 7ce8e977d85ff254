import { SIGN_IN_CODE_LENGTH } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFieldScroll } from '@/components/answer/useFieldScroll';
import { AppText, BottomBar, Button, Notice, ScrollBody } from '@/components/common';
import { formatDuration } from '@/domain/duration';
import { CodeField } from './CodeField';
import { StepIntro } from './StepIntro';
import { useStyles } from './styles';
import { useCodeStep } from './useCodeStep';
import { useRemainingSeconds } from './useRemainingSeconds';
import type { PendingSignIn, SignIn } from './useSignIn';

interface CodeStepProps extends Pick<SignIn, 'sendCode'> {
  pendingSignIn: PendingSignIn;
}

export function CodeStep({ pendingSignIn, sendCode }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scrollRef, onViewportLayout, onFieldLayout, setIsFocused } = useFieldScroll();
  const { email, isCodeNew, resendAtMs } = pendingSignIn;
  const step = useCodeStep(pendingSignIn, sendCode);
  const remainingSeconds = useRemainingSeconds(resendAtMs);

  function renderHint(): ReactNode {
    if (!isCodeNew && remainingSeconds > 0)
      return <Notice icon="schedule" message={t('account.code.notResent')} />;
    if (isCodeNew && step.hasResent)
      return <Notice icon="mark-email-read" tone="success" message={t('account.code.resent')} />;
    return (
      <AppText variant="caption" color="textSecondary">
        {t('account.code.hint')}
      </AppText>
    );
  }

  function renderAction(): ReactNode {
    if (step.code.length === SIGN_IN_CODE_LENGTH) {
      return <Button label={t('account.signIn')} isBusy={step.isVerifying} onPress={step.submitCode} />;
    }
    if (remainingSeconds === 0) {
      return (
        <Button
          label={t('account.code.resend')}
          variant="tonal"
          icon="refresh"
          isBusy={step.isResending}
          onPress={step.resendCode}
        />
      );
    }
    return (
      <AppText variant="chip" color="textSecondary" align="center" style={styles.countdown}>
        {t('account.code.resendIn', { duration: formatDuration(remainingSeconds * 1000) })}
      </AppText>
    );
  }

  return (
    <>
      <ScrollBody ref={scrollRef} onLayout={onViewportLayout}>
        <StepIntro illustration="mail" title={t('account.code.title')}>
          <AppText color="textSecondary">{t('account.code.message')}</AppText>
          <AppText variant="bodyStrong">{email}</AppText>
        </StepIntro>
        <View onLayout={onFieldLayout} style={styles.form}>
          <CodeField
            code={step.code}
            error={step.errorMessage}
            onChange={step.editCode}
            onFocusChange={setIsFocused}
          />
          {step.errorMessage === undefined && renderHint()}
        </View>
      </ScrollBody>
      <BottomBar>{renderAction()}</BottomBar>
    </>
  );
}
