import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Header, Screen } from '@/components/common';
import { isSignedIn } from '@/domain/account/Account';
import { useRuntime } from '@/hooks/useRuntime';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignedInStep } from './SignedInStep';
import { useSignIn } from './useSignIn';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useStore(useRuntime().accountStore);
  const { pendingSignIn, lastEmail, sendCode, changeEmail } = useSignIn();
  const isAwaitingCode = pendingSignIn !== null && !isSignedIn(account);
  // The back button, Android's back key and iOS's back swipe all return to the typed address.
  usePreventRemove(isAwaitingCode, changeEmail);

  function renderStep(): ReactNode {
    if (isSignedIn(account)) return <SignedInStep email={account.email} />;
    if (pendingSignIn) return <CodeStep pendingSignIn={pendingSignIn} sendCode={sendCode} />;
    return <EmailStep lastEmail={lastEmail} sendCode={sendCode} />;
  }

  return (
    <Screen avoidsKeyboard>
      <Header title={t('account.title')} />
      {renderStep()}
    </Screen>
  );
}
