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
