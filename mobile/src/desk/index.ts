export { BlocksScreen } from './components/BlocksScreen';
export { DeskScreen } from './components/DeskScreen';
