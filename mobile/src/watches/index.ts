export { WatchChoice } from './components/WatchChoice';
export { WatchList } from './components/WatchList';
export { WatchScreen } from './components/WatchScreen';
export { WatchSheet } from './components/WatchSheet';
export { useWatches } from './hooks';
