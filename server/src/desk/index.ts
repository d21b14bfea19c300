export { moveBlocksOfEvent } from './blocks/follow-event';
export { liftBlocksOfEvent } from './blocks/lift';
export { type Consent, consentOf, reshape } from './reshape';
export { deskFeature } from './routes';
export { startStanding } from './standing/book';
