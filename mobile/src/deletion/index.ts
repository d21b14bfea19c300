export { DeletionsScreen } from './components/DeletionsScreen';
export { useDeletionQueue } from './hooks';
