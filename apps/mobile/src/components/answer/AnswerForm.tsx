import { type AnswerKind, findAnswerViolation, MAX_ANSWER_LENGTHS } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import type { AnswerControls } from '@/hooks/useAnswer';
import { BottomBar, Button, type ButtonProps, ScrollBody, TextField } from '../common';
import { useFeedbackConsent } from './useFeedbackConsent';
import { useFieldScroll } from './useFieldScroll';

/** The return key closes the keyboard, instead of adding a line. */
const SINGLE_SENTENCE_PROPS = { returnKeyType: 'done', submitBehavior: 'blurAndSubmit' } as const;

interface AnswerFormProps extends Pick<TextInputProps, 'placeholder' | 'autoFocus'> {
  answer: AnswerControls;
  kind: AnswerKind;
  label: string;
  submitLabel: string;
  /** Scrolls above the field. */
  header: ReactNode;
  /** Scrolls below the field. */
  footer: ReactNode;
  /** A round button beside the submit button. */
  leadingButton?: ReactNode;
  /** Replaces the submit button. */
  mainAction?: ButtonProps;
}

/** Edits the draft's text, storing each change, and sends it for feedback. */
export function AnswerForm({
  answer,
  kind,
  submitLabel,
  header,
  footer,
  leadingButton,
  mainAction,
  ...fieldProps
}: AnswerFormProps): ReactNode {
  const { t } = useTranslation();
  const runWithConsent = useFeedbackConsent();
  const { scrollRef, onViewportLayout, onFieldLayout, setIsFocused } = useFieldScroll();
  const limit = MAX_ANSWER_LENGTHS[kind];

  function validateText(text: string): string | true {
    const violation = findAnswerViolation(text, kind);
    return violation ? t(`feedback.violations.${violation}`, { limit }) : true;
  }

  const { control, handleSubmit } = useForm({ defaultValues: { text: answer.draft.text } });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'text', rules: { validate: validateText } });
  const submitAnswer = (): void => void handleSubmit(() => runWithConsent(answer.checkAnswer))();

  function changeText(text: string): void {
    onChange(text);
    answer.updateDraft({ text });
  }

  return (
    <>
      <ScrollBody ref={scrollRef} keyboardDismissMode="on-drag" onLayout={onViewportLayout}>
        {header}
        <View onLayout={onFieldLayout}>
          <TextField
            {...fieldProps}
            ref={ref}
            {...(kind === 'write' && SINGLE_SENTENCE_PROPS)}
            multiline
            isPractice
            characterLimit={limit}
            error={error?.message}
            value={value}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, kind !== 'write' && styles.tallInput]}
          />
        </View>
        {footer}
      </ScrollBody>
      <BottomBar isRaised style={styles.buttons}>
        {leadingButton}
        <Button label={submitLabel} onPress={submitAnswer} {...mainAction} style={styles.mainButton} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  // A long transcript scrolls inside the field, which keeps the caret above the keyboard.
  input: { maxHeight: 234 },
  tallInput: { minHeight: 174 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  mainButton: { flex: 1 },
});
