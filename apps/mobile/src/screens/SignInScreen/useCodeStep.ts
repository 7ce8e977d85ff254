import { SIGN_IN_CODE_LENGTH } from '@mynah/shared';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { hasErrorCode } from '@/api/RequestError';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { playHaptic } from '@/interaction/haptics';
import type { PendingSignIn, SignIn } from './useSignIn';

interface CodeStepState {
  code: string;
  errorMessage?: string;
  isVerifying: boolean;
  isResending: boolean;
  hasResent: boolean;
  /** Submits the code once it is complete. */
  editCode(code: string): void;
  submitCode(): void;
  resendCode(): void;
}

export function useCodeStep(
  { email, cardChoice }: PendingSignIn,
  sendCode: SignIn['sendCode'],
): CodeStepState {
  const { accountStore } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const verification = useBusyAction();
  const resending = useBusyAction();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [hasResent, setHasResent] = useState(false);

  function showError(message: string): void {
    setErrorMessage(message);
    setHasResent(false);
    AccessibilityInfo.announceForAccessibility(message);
  }

  async function verifyCode(completeCode: string): Promise<void> {
    setErrorMessage(undefined);
    try {
      await accountStore.signIn({ email, code: completeCode }, cardChoice);
      playHaptic();
    } catch (error) {
      // After any other failure the code may be right, so it stays for another try.
      if (hasErrorCode(error, 'code_invalid', 'code_expired', 'code_locked')) setCode('');
      showError(getErrorMessage(error));
    }
  }

  async function resendCode(): Promise<void> {
    const failureMessage = await sendCode(email, cardChoice);
    if (failureMessage !== null) return showError(failureMessage);
    setCode('');
    setErrorMessage(undefined);
    setHasResent(true);
  }

  return {
    code,
    errorMessage,
    hasResent,
    isVerifying: verification.isBusy,
    isResending: resending.isBusy,
    submitCode: () => verification.startAction(() => verifyCode(code)),
    resendCode: () => resending.startAction(resendCode),

    editCode(nextCode) {
      if (verification.isBusy || nextCode === code) return;
      setCode(nextCode);
      setErrorMessage(undefined);
      if (nextCode.length === SIGN_IN_CODE_LENGTH) verification.startAction(() => verifyCode(nextCode));
    },
  };
}
