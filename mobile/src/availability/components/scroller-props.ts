import type { ReactNode } from 'react';
import type { Offset, Size } from '../grid-window';

export type GridScrollerProps = {
  label: string;
  /** The size of the cells' area, without the heading and the times. */
  content: Size;
  /** Stays at the top. */
  heading: ReactNode;
  /** Stays at the left. */
  times: ReactNode;
  footer: ReactNode;
  /** Scrolls to `y` at first, and again each time that `key` changes. */
  opening: { key: string; y: number };
  onScroll: (offset: Partial<Offset>) => void;
  children: ReactNode;
};
