export { forgetMatchesOf, mergeMatchesOf } from './members';
export { whyNotRecordable } from './record';
export { matchesFeature } from './routes';
export { listMatches } from './view';
