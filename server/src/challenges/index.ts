export { forgetChallengesOf, mergeChallengesOf, takeOutOfChallenges } from './members';
export { listOpenChallenges, readChallenge } from './queries';
export { challengesFeature } from './routes';
export { sendChallenge, whyNotChallenge } from './send';
