import type { ReactNode } from 'react';
import { useScrollOverflow } from '@/hooks/useScrollOverflow';
import { AppText, BottomBar, ScrollBody } from '../common';

interface SheetContentProps {
  title?: string;
  /** Actions pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The layout of whatever is passed to `openSheet`. */
export function SheetContent({ title, footer, children }: SheetContentProps): ReactNode {
  const { isOverflowing, scrollProps } = useScrollOverflow();
  return (
    <>
      <ScrollBody
        {...scrollProps}
        hasBottomInset={!footer}
        alwaysBounceVertical={false}
        contentContainerStyle={footer ? { paddingBottom: 8 } : null}
      >
        {title !== undefined && (
          <AppText role="heading" variant="section">
            {title}
          </AppText>
        )}
        {children}
      </ScrollBody>
      {footer ? <BottomBar isRaised={isOverflowing}>{footer}</BottomBar> : null}
    </>
  );
}
