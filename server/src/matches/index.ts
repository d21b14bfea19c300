import type { Feature } from '../http/feature';

export const matchesFeature: Feature = { name: 'matches' };
