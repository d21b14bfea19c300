import type { Feature } from '../http/feature';

export const eventsFeature: Feature = { name: 'events' };
