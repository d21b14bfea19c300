import type { Feature } from '../http/feature';

export const availabilityFeature: Feature = { name: 'availability' };
