export { DateStrip } from './components/DateStrip';
export { GridSkeleton } from './components/GridSkeleton';
export { OfferRow } from './components/OfferRow';
export type { CellView } from './cell-view';
export { SlotGrid } from './components/SlotGrid';
export {
  useCourtGrid,
  useFreshOffers,
  useGrid,
  useKioskGrid,
  useNearbyOffers,
  useShownDate,
  useTimetable,
} from './hooks';
export { type PlaceState, blockReasonAt, freeLengths, placeAt, sharesSlot, stateOfPlace } from './slot-state';
export { MAX_GRID_FONT_SCALE } from './cell-view';
export { GridScroller } from './components/GridScroller';
export type { GridScrollerHandle } from './components/scroller-props';
export { END_PADDING, TIME_COLUMN_WIDTH } from './grid-window';
