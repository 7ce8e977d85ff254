import type { ReactNode } from 'react';
import { AppText, Icon, Touchable } from '@/components/common';
import { BUTTON_HEIGHT, createStylesHook, RADII } from '@/theme';

interface OptionButtonProps {
  text: string;
  isAnswer: boolean;
  disabled: boolean;
  onPress(): void;
}

export function OptionButton({ text, isAnswer, disabled, onPress }: OptionButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      disabled={disabled}
      onPress={isAnswer ? undefined : onPress}
      style={[styles.option, isAnswer && styles.answer]}
    >
      <AppText variant="reading" style={styles.text}>
        {text}
      </AppText>
      {isAnswer && <Icon name="check-circle" size={22} color="success" />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  answer: { borderColor: colors.success, backgroundColor: colors.successContainer },
  text: { flex: 1 },
}));
