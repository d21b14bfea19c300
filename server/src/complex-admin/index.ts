export { complexAdminFeature } from './routes';
export { keepWallClockTimes } from './zone';
