import type { Feature } from '../http/feature';

export const matchesFeature: Feature = { name: 'matches' };

export { forgetMatchesOf } from './forget';
