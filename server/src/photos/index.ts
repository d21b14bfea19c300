import type { Feature } from '../http/feature';

export const photosFeature: Feature = { name: 'photos' };
