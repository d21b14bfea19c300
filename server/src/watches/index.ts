export { type GivenUp, fireWatches } from './fire';
export { watchesFeature } from './routes';
export { listWatches, removeWatchesOf } from './watches';
