import { defineRoutes } from './route';

export const memberRoutes = defineRoutes({});
