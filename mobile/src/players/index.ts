export { findFirstPlayer } from './api';
export { PlayerPicker } from './components/PlayerPicker';
export { PlayerRow } from './components/PlayerRow';
export { PlayerSearch } from './components/PlayerSearch';
export { useFriends, useMayTakePart, usePlayerSearch, useWhyNotTakingPart } from './hooks';
