export { forgetMatchesOf } from './forget';
export { matchesFeature } from './routes';
