import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/common';
import { useTheme } from '@/theme';

/** A row that runs an action, with a spinner while it runs. */
export function BusyRow({ isBusy, ...props }: ListRowProps & { isBusy: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      aria-busy={isBusy}
      accessory={isBusy ? <ActivityIndicator color={colors.primary} /> : null}
      {...props}
    />
  );
}
