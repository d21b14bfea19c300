export { ChallengeComposeScreen } from './components/ChallengeComposeScreen';
export { ChallengeScreen } from './components/ChallengeScreen';
export { OpenChallenges } from './components/OpenChallenges';
export { useChallenge, useOpenChallenges } from './hooks';
