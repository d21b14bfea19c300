export { forgetChallengesOf } from './forget';
export { findChallengeOfBooking, listOpenChallenges, readChallenge } from './queries';
export { challengesFeature } from './routes';
export { sendChallenge } from './send';
