import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { IconButton, TextField } from '../common';

interface SearchFieldProps extends Pick<TextInputProps, 'placeholder' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  error?: string;
  /** Shows a spinner on the clear button. */
  isBusy?: boolean;
}

export function SearchField({ isBusy, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      icon="search"
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      accessory={
        props.value !== '' && (
          <IconButton
            icon="close"
            label={t('dictionary.search.clear')}
            color="textSecondary"
            isBusy={isBusy}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
