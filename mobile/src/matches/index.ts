export { DisputesScreen } from './components/DisputesScreen';
export { MatchScreen } from './components/MatchScreen';
export { RecentMatches } from './components/RecentMatches';
export { RecordResultScreen } from './components/RecordResultScreen';
export { ResultsToConfirm } from './components/ResultsToConfirm';
export { useDisputeCount, useDisputes } from './hooks';
