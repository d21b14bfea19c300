import { defineRoutes } from './route';

export const challengeRoutes = defineRoutes({});
