export { gridQuery } from './api';
export { type CellView, MAX_GRID_FONT_SCALE } from './cell-view';
export { DateStrip } from './components/DateStrip';
export type { ColumnView } from './components/GridColumn';
export { GridScroller } from './components/GridScroller';
export { GridSkeleton } from './components/GridSkeleton';
export { OfferRow } from './components/OfferRow';
export type { GridScrollerHandle } from './components/scroller-props';
export { SlotGrid } from './components/SlotGrid';
export { END_PADDING, TIME_COLUMN_WIDTH } from './grid-window';
export { useCourtGrid, useFreshOffers, useGrid, useKioskGrid, useNearbyOffers, useShownDate } from './hooks';
export { blockReasonAt, placeAt, sharesSlot } from './slot-state';
export {
  type DayPart,
  type TimeRange,
  formatHour,
  formatRange,
  partsOfDay,
  partsOn,
  slotsInRange,
  widestRange,
} from './time-range';
