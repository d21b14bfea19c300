export { FriendsScreen } from './components/FriendsScreen';
export { PlayerProfileScreen } from './components/PlayerProfileScreen';
export { PlayerSearchScreen } from './components/PlayerSearchScreen';
export { RankingScreen } from './components/RankingScreen';
export { SeasonsScreen } from './components/SeasonsScreen';
export { useProfile, useProfiles } from './hooks';
