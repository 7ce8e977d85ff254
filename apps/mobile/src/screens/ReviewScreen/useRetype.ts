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
  /** True after an inconclusive retype. */
  isMistakeMarked: boolean;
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
  const [isMistakeMarked, setIsMistakeMarked] = useState(false);
  const [result, setResult] = useState<MistakeResult | null>(null);
  const { control, handleSubmit, setError, setFocus } = useForm({ defaultValues: { text: '' } });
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
    setIsMistakeMarked(true);
    setError('text', { message: t('review.mistake.inconclusive') });
  }

  function copySentence(): void {
    field.onChange(card.wrong);
    setFocus('text');
  }

  return {
    field,
    fieldState,
    isMistakeMarked,
    result,
    copySentence,
    submitRetype: () => runAction(handleSubmit(checkText)),
    revealAnswer: () => runAction(() => storeResult('revealed')),
  };
}
