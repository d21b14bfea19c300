export { type Consent, consentOf, reshape } from './reshape';
export { deskFeature } from './routes';
