import type { ReactNode } from 'react';

export type SheetPanelProps = {
  tall: boolean;
  /** Left out while a drag must not close the sheet. */
  onDragAway?: () => void;
  heading: ReactNode;
  footer: ReactNode;
  children: ReactNode;
};
