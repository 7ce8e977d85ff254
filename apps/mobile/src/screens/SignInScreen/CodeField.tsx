import { SIGN_IN_CODE_LENGTH } from '@mynah/shared';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { AppText } from '@/components/common';
import { parseCodeInput } from '@/domain/account/parseCodeInput';
import { useTheme } from '@/theme';
import { useStyles } from './styles';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange(code: string): void;
  onFocusChange(isFocused: boolean): void;
}

/** One invisible text field lies over the cells, so that paste, autofill and screen readers work as usual. */
export function CodeField({ code, error, onChange, onFocusChange }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  return (
    <View style={styles.codeField}>
      <AppText variant="label" color="textSecondary">
        {t('account.code.label')}
      </AppText>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => {
            const isActive = isFocused && index === code.length;
            return (
              <View
                key={index}
                style={[
                  styles.cell,
                  isActive && styles.activeCell,
                  error !== undefined && styles.invalidCell,
                ]}
              >
                {isActive ? <View style={styles.caret} /> : <AppText variant="title">{code[index]}</AppText>}
              </View>
            );
          })}
        </View>
        <TextInput
          autoFocus
          aria-label={t('account.code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          selection={{ start: code.length, end: code.length }}
          value={code}
          onChangeText={(text) => onChange(parseCodeInput(text, code))}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          style={styles.codeInput}
        />
      </View>
      {error !== undefined && (
        <AppText role="alert" variant="caption" color="error">
          {error}
        </AppText>
      )}
    </View>
  );
}
