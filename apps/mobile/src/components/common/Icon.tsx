import { MaterialIcons } from '@react-native-vector-icons/material-icons';
import type { ComponentProps, ReactNode } from 'react';
import { type ColorName, useTheme } from '@/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control around it carries the accessible label. */
export function Icon({ name, size = 24, color = 'textPrimary' }: IconProps): ReactNode {
  return <MaterialIcons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}
