import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '@/hooks/useSheet';
import { AppText, Button } from '../common';
import { SheetContent } from './SheetContent';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Details below the message. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const handleConfirm = (): void => {
    closeSheet();
    onConfirm();
  };
  return (
    <SheetContent
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={handleConfirm}
          />
          <Button label={t('common.cancel')} variant="plain" onPress={closeSheet} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </SheetContent>
  );
}
