import type { Feature } from '../http/feature';

export const membersFeature: Feature = { name: 'members' };
