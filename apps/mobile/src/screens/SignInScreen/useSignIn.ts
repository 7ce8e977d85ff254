import { SIGN_IN_RESEND_SECONDS } from '@mynah/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { requestSignInCode } from '@/api/auth';
import { hasErrorCode } from '@/api/RequestError';
import { selectInterfaceLanguage } from '@/domain/languages';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useProfile } from '@/hooks/useProfile';
import { useRuntime } from '@/hooks/useRuntime';
import type { CardChoice } from '@/stores/accountStore';

export interface PendingSignIn {
  email: string;
  cardChoice?: CardChoice;
  /** False if the API refused to send yet another code. The previous one may still be valid. */
  isCodeNew: boolean;
  resendAtMs: number;
}

export interface SignIn {
  /** Null until a code was requested. */
  pendingSignIn: PendingSignIn | null;
  lastEmail: string;
  /** Resolves with null, or with a message that says why no code was sent. */
  sendCode(email: string, cardChoice?: CardChoice): Promise<string | null>;
  changeEmail(): void;
}

export function useSignIn(): SignIn {
  const { t } = useTranslation();
  const { accountStore, api, preferenceStore, services } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const { nativeLang } = useProfile();
  const language = selectInterfaceLanguage(nativeLang, useStore(preferenceStore).isInterfaceEnglish);
  const [pendingSignIn, setPendingSignIn] = useState<PendingSignIn | null>(null);
  const [lastEmail, setLastEmail] = useState(() => {
    const account = accountStore.getState();
    return account?.status === 'revoked' ? account.email : '';
  });

  async function sendCode(email: string, cardChoice?: CardChoice): Promise<string | null> {
    let isCodeNew = true;
    try {
      await requestSignInCode(api, { email, language });
    } catch (error) {
      if (hasErrorCode(error, 'code_locked')) return t('account.email.locked');
      if (!hasErrorCode(error, 'rate_limited')) return getErrorMessage(error);
      isCodeNew = false;
    }
    const resendAtMs = services.clock.getNow().getTime() + SIGN_IN_RESEND_SECONDS * 1000;
    setLastEmail(email);
    setPendingSignIn({ email, cardChoice, isCodeNew, resendAtMs });
    return null;
  }

  return { pendingSignIn, lastEmail, sendCode, changeEmail: () => setPendingSignIn(null) };
}
