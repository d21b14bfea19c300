import type { Feature } from '../http/feature';

export const deskFeature: Feature = { name: 'desk' };
