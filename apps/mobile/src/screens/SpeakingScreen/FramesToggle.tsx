import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import { styles } from './styles';

interface FramesToggleProps {
  action: 'show' | 'hide';
  onPress(): void;
}

export function FramesToggle({ action, onPress }: FramesToggleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t(`speaking.frames.${action}`)}
      icon={action === 'show' ? 'lightbulb-outline' : 'chat-bubble-outline'}
      variant="text"
      size="small"
      onPress={onPress}
      style={styles.framesToggle}
    />
  );
}
