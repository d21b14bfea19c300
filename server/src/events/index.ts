export { checkFeePayable, feeBillOf, feesChanged, payForRegistration } from './fees';
export { forgetEventsOf, mergeEventsOf, takeOutOfEvents } from './leaving';
export { listUpcomingEvents, readEvent } from './listing';
export { createEvent } from './organising';
export { type EventOutline, readEventOutlines } from './outlines';
export { acceptInvite } from './partners';
export { requireEntry, requireOwnEntry } from './records';
export { register } from './registering';
export { eventsFeature } from './routes';
