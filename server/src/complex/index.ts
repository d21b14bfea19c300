export { calendarOf } from './calendar';
export { type Catalog, type Resource, catalogChanged, catalogIn, readCatalog } from './catalog';
export { checkDetails } from './details';
export { openComplex } from './open';
export { complexFeature } from './routes';
