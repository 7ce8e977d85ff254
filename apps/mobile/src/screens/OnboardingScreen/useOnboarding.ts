import type { Level, NativeLanguage } from '@mynah/shared';
import { useState } from 'react';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { getPhoneLanguage, i18n } from '@/locales/i18n';

const LEVEL_WHEN_UNSURE = 'A2';

type Step = 'language' | 'level' | 'translations';

interface Answers {
  nativeLang: NativeLanguage;
  /** Null stands for "Not sure". */
  level: Level | null;
  englishOnly: boolean;
}

interface Onboarding {
  steps: readonly Step[];
  step: Step;
  answers: Answers;
  updateAnswers(changes: Partial<Answers>): void;
  goBack(): void;
  /** Opens the next step, or creates the profile after the last. */
  goForward(): void;
}

export function useOnboarding(): Onboarding {
  const { profileStore } = useRuntime();
  const runAction = useRunAction();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState<Answers>({
    nativeLang: getPhoneLanguage(),
    level: null,
    englishOnly: false,
  });
  // "English or another language" has no translations to switch.
  const steps: Step[] =
    answers.nativeLang === 'en' ? ['language', 'level'] : ['language', 'level', 'translations'];

  const goBack = (): void => setStepIndex(stepIndex - 1);
  useHardwareBack(stepIndex > 0, goBack);

  return {
    steps,
    step: steps[stepIndex] ?? 'language',
    answers,
    updateAnswers(changes) {
      setAnswers({ ...answers, ...changes });
      if (changes.nativeLang) void i18n.changeLanguage(changes.nativeLang);
    },
    goBack,
    goForward() {
      if (stepIndex < steps.length - 1) setStepIndex(stepIndex + 1);
      else
        runAction(() =>
          profileStore.createProfile({ ...answers, level: answers.level ?? LEVEL_WHEN_UNSURE }),
        );
    },
  };
}
