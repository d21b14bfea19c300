import type { Feature } from '../http/feature';

export const rankingFeature: Feature = { name: 'ranking' };
