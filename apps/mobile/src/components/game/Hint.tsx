import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '@/theme';
import { AppText, Touchable } from '../common';
import { TurnNote } from './TurnNote';

interface HintProps {
  message: string;
  onReveal(): void;
  children?: ReactNode;
}

export function Hint({ message, onReveal, children }: HintProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TurnNote
      status="open"
      announcement={message}
      action={
        <Touchable onPress={() => onReveal()} style={styles.action}>
          <AppText variant="label" color="primary" align="right">
            {t('games.showAnswer')}
          </AppText>
        </Touchable>
      }
    >
      <AppText>{message}</AppText>
      {children}
    </TurnNote>
  );
}

const styles = StyleSheet.create({
  action: { justifyContent: 'center', maxWidth: '50%', minHeight: MIN_TARGET_SIZE, paddingHorizontal: 12 },
});
