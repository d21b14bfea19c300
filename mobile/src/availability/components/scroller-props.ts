import type { ReactNode, Ref } from 'react';
import type { Offset, Size } from '../grid-window';

export type GridScrollerHandle = { scrollToY(y: number): void };

export type GridScrollerProps = {
  label: string;
  /** The size of the cells' area, without the heading and the times. */
  content: Size;
  /** Stays at the top. */
  heading: ReactNode;
  /** Stays at the left. */
  times: ReactNode;
  footer?: ReactNode;
  /** Where it is scrolled to at first. */
  openingY: number;
  ref: Ref<GridScrollerHandle>;
  onScroll: (offset: Partial<Offset>) => void;
  children: ReactNode;
};
