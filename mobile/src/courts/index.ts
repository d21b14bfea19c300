export { CourtFilters } from './components/CourtFilters';
export { CourtsScreen } from './components/CourtsScreen';
export { MoveScreen } from './components/MoveScreen';
export { OpenDay } from './components/OpenDay';
export { SuspendedNotice } from './components/SuspendedNotice';
export { TimeList } from './components/TimeList';
export { type Filters, settleFilters } from './filters';
export { priceText } from './price-text';
