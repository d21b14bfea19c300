export { DeletionsScreen } from './components/DeletionsScreen';
export { useDeletionCount, useDeletionQueue } from './hooks';
