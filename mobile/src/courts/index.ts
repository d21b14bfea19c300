export { CourtsScreen } from './components/CourtsScreen';
export { playerCell } from './player-cell';
