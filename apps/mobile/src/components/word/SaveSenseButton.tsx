import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../common';

export function SaveSenseButton({ onPress }: Pick<ButtonProps, 'onPress'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('dictionary.save.meaning')}
      icon="bookmark-border"
      variant="text"
      size="small"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
