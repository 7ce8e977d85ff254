import { createContext, type ReactNode, useContext } from 'react';

export interface SheetControls {
  /** Shows `content` in the app's one bottom sheet, replacing what it holds. */
  openSheet(content: ReactNode): void;
  closeSheet(): void;
}

export const SheetContext = createContext<SheetControls | null>(null);

export function useSheet(): SheetControls {
  const controls = useContext(SheetContext);
  if (!controls) throw new Error('useSheet must be called inside SheetHost');
  return controls;
}
