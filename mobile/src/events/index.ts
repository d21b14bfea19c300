export { EditEventScreen, NewEventScreen } from './components/EventFormScreen';
export { EventScreen } from './components/EventScreen';
export { EventsScreen } from './components/EventsScreen';
export { LatestEvents } from './components/LatestEvents';
export { ManageEventScreen } from './components/ManageEventScreen';
export { ManageEventsScreen } from './components/ManageEventsScreen';
export { useEvent, useEvents } from './hooks';
export { STATUS_HEADLINES, formatAvailability } from './wording';
