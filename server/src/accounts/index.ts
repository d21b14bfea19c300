import type { Feature } from '../http/feature';

export const accountsFeature: Feature = { name: 'accounts' };
