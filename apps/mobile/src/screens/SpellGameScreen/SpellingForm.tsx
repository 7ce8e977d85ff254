import { MAX_HEADWORD_LENGTH } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, TextField } from '@/components/common';
import { normalizeSpelling } from '@/domain/games/spell';
import { useStyles } from './styles';

interface SpellingFormProps {
  wrongAnswer: string | undefined;
  onSubmit(input: string): void;
}

export function SpellingForm({ wrongAnswer, onSubmit }: SpellingFormProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, handleSubmit } = useForm({ defaultValues: { input: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'input',
    rules: { validate: (input) => normalizeSpelling(input) !== '' || t('games.spell.empty') },
  });
  const submitForm = (): void => void handleSubmit(({ input }) => onSubmit(input))();

  return (
    <TextField
      label={t('games.spell.fieldLabel')}
      placeholder={t('games.spell.placeholder')}
      isLabelHidden
      isPractice
      autoFocus
      autoCapitalize="none"
      returnKeyType="done"
      submitBehavior="submit"
      maxLength={MAX_HEADWORD_LENGTH}
      value={field.value}
      // The keyboard can cover the hint, so the field also says that this text was checked.
      error={field.value === wrongAnswer ? t('games.spell.wrong') : fieldState.error?.message}
      onChangeText={field.onChange}
      onSubmitEditing={submitForm}
      accessory={
        <Button label={t('games.spell.check')} size="small" onPress={submitForm} style={styles.checkButton} />
      }
    />
  );
}
