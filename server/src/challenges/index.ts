import type { Feature } from '../http/feature';

export const challengesFeature: Feature = { name: 'challenges' };
