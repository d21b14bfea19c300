export { payForRegistration } from './fees';
export { forgetEventsOf } from './forgetting';
export { listUpcomingEvents } from './listing';
export { createEvent } from './organising';
export { type EventOutline, readEventOutlines } from './outlines';
export { acceptInvite } from './partners';
export { register } from './registering';
export { eventsFeature } from './routes';
