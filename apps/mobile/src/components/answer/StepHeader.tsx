import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Header } from '../common';

interface StepHeaderProps {
  title: string;
  /** Opens the lesson's next step. */
  onSkip(): void;
}

export function StepHeader({ title, onSkip }: StepHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Header title={title} dismissal="close">
      <Button
        label={t('feedback.skip')}
        variant="text"
        size="small"
        onPress={onSkip}
        style={{ paddingHorizontal: 10 }}
      />
    </Header>
  );
}
