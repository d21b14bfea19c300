export { BlockSheet } from './components/BlockSheet';
export { BlocksScreen } from './components/BlocksScreen';
export { LiftBlockSheet } from './components/LiftBlockSheet';
