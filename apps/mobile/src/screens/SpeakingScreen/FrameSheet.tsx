import { MAX_TYPED_ANSWER_LENGTH } from '@mynah/shared';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { Button, TextField } from '@/components/common';
import { SheetContent } from '@/components/overlay/SheetContent';
import { countBlanks } from '@/domain/feedback/frames';
import { useSheet } from '@/hooks/useSheet';
import { FrameText } from './FrameText';

interface FrameSheetProps {
  frame: string;
  initialValues: readonly string[];
  /** Called on each keystroke, so that closing the sheet loses nothing. */
  onChange(blankValues: string[]): void;
}

export function FrameSheet({ frame, initialValues, onChange }: FrameSheetProps): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const blankCount = countBlanks(frame);
  const [values, setValues] = useState(
    Array.from({ length: blankCount }, (_, index) => initialValues[index] ?? ''),
  );

  function changeValue(changedIndex: number, text: string): void {
    const nextValues = values.map((value, index) => (index === changedIndex ? text : value));
    setValues(nextValues);
    onChange(nextValues);
  }

  function finishFrame(): void {
    Keyboard.dismiss();
    closeSheet();
  }

  return (
    <SheetContent
      title={t('speaking.frames.sheetTitle')}
      footer={<Button label={t('common.done')} onPress={finishFrame} />}
    >
      <FrameText frame={frame} blankValues={values} />
      {values.map((value, index) => {
        const isLast = index === blankCount - 1;
        return (
          <TextField
            key={index}
            ref={(input) => void (inputsRef.current[index] = input)}
            isPractice
            autoFocus={index === 0}
            autoCapitalize="none"
            maxLength={MAX_TYPED_ANSWER_LENGTH}
            label={
              blankCount > 1
                ? t('speaking.frames.blankLabel', { number: index + 1 })
                : t('speaking.frames.onlyBlankLabel')
            }
            returnKeyType={isLast ? 'done' : 'next'}
            submitBehavior="submit"
            value={value}
            onChangeText={(text) => changeValue(index, text)}
            onSubmitEditing={isLast ? finishFrame : () => inputsRef.current[index + 1]?.focus()}
          />
        );
      })}
    </SheetContent>
  );
}
