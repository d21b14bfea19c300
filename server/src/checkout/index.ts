import type { Feature } from '../http/feature';

export const checkoutFeature: Feature = { name: 'checkout' };
