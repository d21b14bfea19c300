export { FriendsScreen } from './components/FriendsScreen';
export { PlayerPicker } from './components/PlayerPicker';
export { PlayerProfileScreen } from './components/PlayerProfileScreen';
export { PlayerRow } from './components/PlayerRow';
export { PlayerSearchScreen } from './components/PlayerSearchScreen';
export { RankingScreen } from './components/RankingScreen';
export { SeasonsScreen } from './components/SeasonsScreen';
export { useProfile } from './hooks';
