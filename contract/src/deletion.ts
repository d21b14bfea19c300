import { defineRoutes } from './route';

export const deletionRoutes = defineRoutes({});
