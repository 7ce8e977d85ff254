import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { BUTTON_HEIGHT, createStylesHook, MAX_FONT_SCALE, RADII, TEXT_STYLES, useTheme } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** The keyboard must not correct the English that the learner is practising. */
const PRACTICE_PROPS = { autoCorrect: false, spellCheck: false, autoComplete: 'off' } as const;

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where the context already names the field. */
  isLabelHidden?: boolean;
  /** A field for the learner's own English: set in the serif, with no autocorrection. */
  isPractice?: boolean;
  icon?: IconName;
  /** A control at the end of the field, such as a clear button. */
  accessory?: ReactNode;
  error?: string;
  /** Shows a character count. Longer text is not cut off, so that nothing pasted is lost. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  isPractice = false,
  icon,
  accessory,
  error,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = props.value?.length ?? 0;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, error !== undefined && styles.invalidBox]}>
        {icon && <Icon name={icon} size={22} color="textSecondary" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            isPractice ? TEXT_STYLES.reading : TEXT_STYLES.body,
            styles.input,
            props.multiline ? styles.multilineInput : styles.singleLineInput,
            style,
          ]}
          {...(isPractice && PRACTICE_PROPS)}
          {...props}
        />
        {accessory}
      </View>
      {(error !== undefined || characterLimit !== undefined) && (
        <View style={styles.footer}>
          <AppText variant="caption" color="error" style={styles.error}>
            {error}
          </AppText>
          {characterLimit !== undefined && (
            <AppText variant="caption" color={characterCount > characterLimit ? 'error' : 'textSecondary'}>
              {`${characterCount} / ${characterLimit}`}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: BUTTON_HEIGHT,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary, backgroundColor: colors.card },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 12,
    paddingLeft: 0,
    paddingRight: 12,
    color: colors.textPrimary,
  },
  multilineInput: { minHeight: 120, textAlignVertical: 'top' },
  // iOS draws a single line off-centre when it has a line height.
  singleLineInput: { lineHeight: undefined },
  footer: { flexDirection: 'row', gap: 12 },
  error: { flex: 1 },
}));
