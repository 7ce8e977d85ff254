import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@mynah/shared';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { useFieldScroll } from '@/components/answer/useFieldScroll';
import { AppText, BottomBar, Button, Icon, Notice, ScrollBody, TextField } from '@/components/common';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useIsOnline } from '@/hooks/useDevice';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import type { CardChoice } from '@/stores/accountStore';
import { CardChoiceSheet } from './CardChoiceSheet';
import { StepIntro } from './StepIntro';
import { useStyles } from './styles';
import type { SignIn } from './useSignIn';

const formSchema = z.object({ email: emailSchema });

export function EmailStep({ lastEmail, sendCode }: Pick<SignIn, 'lastEmail' | 'sendCode'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accountStore } = useRuntime();
  const { openSheet } = useSheet();
  const isOnline = useIsOnline();
  const { scrollRef, onViewportLayout, onFieldLayout, setIsFocused } = useFieldScroll();
  const { isBusy, startAction } = useBusyAction();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: lastEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  const submitEmail = handleSubmit(({ email }) => {
    const requestCode = (cardChoice?: CardChoice): void =>
      startAction(async () => {
        setFailureMessage(null);
        setFailureMessage(await sendCode(email, cardChoice));
      });
    if (!isOnline) return;
    if (accountStore.needsCardChoice(email))
      openSheet(<CardChoiceSheet email={email} onChoose={requestCode} />);
    else requestCode();
  });

  return (
    <>
      <ScrollBody ref={scrollRef} onLayout={onViewportLayout}>
        <StepIntro illustration="privacy" title={t('account.email.title')}>
          <AppText color="textSecondary">{t('account.email.message')}</AppText>
        </StepIntro>
        <View onLayout={onFieldLayout} style={styles.form}>
          <TextField
            label={t('account.email.label')}
            placeholder={t('account.email.placeholder')}
            icon="mail-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            error={fieldState.error && t('account.email.invalid')}
            value={field.value}
            onChangeText={field.onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onSubmitEditing={() => submitEmail()}
          />
          {!isOnline && <Notice icon="cloud-off" message={t('account.email.offline')} />}
          {isOnline && failureMessage !== null && (
            <Notice icon="error-outline" tone="error" message={failureMessage} />
          )}
          {isOnline && failureMessage === null && (
            <View style={styles.privacyNote}>
              <Icon name="lock-outline" size={18} color="textSecondary" />
              <AppText variant="caption" color="textSecondary" style={styles.privacyText}>
                {t('account.email.privacy')}
              </AppText>
            </View>
          )}
        </View>
      </ScrollBody>
      <BottomBar>
        <Button label={t('account.email.send')} isBusy={isBusy} disabled={!isOnline} onPress={submitEmail} />
      </BottomBar>
    </>
  );
}
