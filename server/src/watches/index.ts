import type { Feature } from '../http/feature';

export const watchesFeature: Feature = { name: 'watches' };
