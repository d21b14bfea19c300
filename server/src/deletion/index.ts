import type { Feature } from '../http/feature';

export const deletionFeature: Feature = { name: 'deletion' };
