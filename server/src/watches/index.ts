export { watchesFeature } from './routes';
export { fireWatches, removeWatchesOf } from './watches';
