import type { Slot } from '@sports-complex/contract';
import { useFocusEffect } from 'expo-router';
import { type RefObject, useCallback, useLayoutEffect, useRef } from 'react';
import type { GridScrollerHandle } from './components/scroller-props';
import type { Offset } from './grid-window';

/**
 * Scrolls back to `openingY` when the rows in view no longer serve: they are other hours, they are past on
 * the day just picked, or time moved on while the screen was covered. Otherwise they stay, to compare days.
 */
export function useOpeningScroll(
  slots: Slot[],
  openingY: number,
  offset: RefObject<Offset>,
): RefObject<GridScrollerHandle | null> {
  const scroller = useRef<GridScrollerHandle>(null);
  const firstStart = slots[0]?.starts_at;
  const rowTimes = slots.map(({ time }) => time).join();
  const shown = useRef({ firstStart, rowTimes, openingY });
  useLayoutEffect(() => {
    const isPast = shown.current.firstStart !== firstStart && offset.current.y < openingY;
    if (isPast || shown.current.rowTimes !== rowTimes) scroller.current?.scrollToY(openingY);
    shown.current = { firstStart, rowTimes, openingY };
  }, [firstStart, rowTimes, openingY, offset]);

  const openingWhenCovered = useRef(openingY);
  useFocusEffect(
    useCallback(() => {
      if (openingWhenCovered.current !== shown.current.openingY)
        scroller.current?.scrollToY(shown.current.openingY);
      return () => {
        openingWhenCovered.current = shown.current.openingY;
      };
    }, []),
  );
  return scroller;
}
