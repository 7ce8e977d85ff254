import { MAX_WRITING_LENGTH, type MistakeCard } from '@mynah/shared';
import { useState } from 'react';
import { useController, type UseControllerReturn, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { checkRetype } from '@/domain/review/checkRetype';
import type { MistakeResult } from '@/domain/review/scheduleMistake';
import { useRunAction } from '@/hooks/useRunAction';
import { playHaptic } from '@/interaction/haptics';
import type { ReviewSession } from '@/stores/reviewSession';

export interface Retype extends Pick<UseControllerReturn<{ text: string }>, 'field' | 'fieldState'> {
  /** True from the first inconclusive check. */
  isMistakeMarked: boolean;
  /** True while the field holds the text of the last inconclusive check. */
  isInconclusive: boolean;
  /** Null until a result is stored. */
  result: MistakeResult | null;
  /** Fills the field with the wrong sentence, and focuses it. */
  copySentence(): void;
  submitRetype(): void;
  revealAnswer(): void;
}

export function useRetype(session: ReviewSession, card: MistakeCard): Retype {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [inconclusiveText, setInconclusiveText] = useState<string | null>(null);
  const [result, setResult] = useState<MistakeResult | null>(null);
  const { control, handleSubmit, setFocus } = useForm({ defaultValues: { text: '' } });
  const limit = Math.max(MAX_WRITING_LENGTH, 2 * card.correct.length);
  const { field, fieldState } = useController({
    control,
    name: 'text',
    rules: {
      validate: (text) => text.trim() !== '' || t('review.mistake.empty'),
      maxLength: { value: limit, message: t('feedback.violations.tooLong', { limit }) },
    },
  });

  async function storeResult(newResult: MistakeResult): Promise<void> {
    if (!(await session.answerMistake(newResult))) return;
    Keyboard.dismiss();
    playHaptic();
    setResult(newResult);
  }

  async function checkText({ text }: { text: string }): Promise<void> {
    const verdict = checkRetype(card, text);
    if (verdict !== 'inconclusive') return storeResult(verdict);
    // On a small phone the sentence, the field and the notice do not fit above the keyboard.
    Keyboard.dismiss();
    setInconclusiveText(text);
  }

  function copySentence(): void {
    field.onChange(card.wrong);
    setFocus('text');
  }

  return {
    field,
    fieldState,
    isMistakeMarked: inconclusiveText !== null,
    isInconclusive: inconclusiveText === field.value,
    result,
    copySentence,
    submitRetype: () => runAction(handleSubmit(checkText)),
    revealAnswer: () => runAction(() => storeResult('revealed')),
  };
}
