export { forgetChallengesOf } from './forget';
export { findChallengeOfBooking, readChallenge } from './queries';
export { challengesFeature } from './routes';
export { sendChallenge } from './send';
