import type { ComponentProps, ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/components/common';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { useSheet } from '@/hooks/useSheet';

type ChoiceRowProps<T> = ComponentProps<typeof OptionSheet<T>> & Pick<ListRowProps, 'icon' | 'tone'>;

/** A setting that shows its value, and opens its options in a sheet. */
export function ChoiceRow<T>({ icon, tone, ...sheetProps }: ChoiceRowProps<T>): ReactNode {
  const { openSheet } = useSheet();
  const { title, options, value } = sheetProps;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={options.find((option) => option.value === value)?.title}
      onPress={() => openSheet(<OptionSheet {...sheetProps} />)}
    />
  );
}
