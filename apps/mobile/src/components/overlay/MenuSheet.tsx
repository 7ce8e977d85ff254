import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSheet } from '@/hooks/useSheet';
import { ListRow, type ListRowProps } from '../common';
import { SheetContent } from './SheetContent';

export interface MenuItem extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
}

/** A list of actions. Choosing one closes the sheet, unless the action opens another. */
export function MenuSheet({ title, items }: MenuSheetProps): ReactNode {
  const { closeSheet } = useSheet();
  return (
    <SheetContent title={title}>
      <View>
        {items.map((item) => (
          <ListRow
            key={item.title}
            {...item}
            accessory={null}
            onPress={() => {
              closeSheet();
              item.onPress();
            }}
          />
        ))}
      </View>
    </SheetContent>
  );
}
