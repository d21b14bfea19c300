import { defineRoutes } from './route';

export const matchRoutes = defineRoutes({});
